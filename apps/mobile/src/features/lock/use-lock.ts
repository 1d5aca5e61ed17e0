import { useCallback, useEffect, useReducer, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useJournalState } from '../../shared/journal/use-journal';
import { checkOwner } from '../../shared/lock/check-owner';
import { openSystemFlows } from '../../shared/navigation/system-flows';
import { useServices } from '../../shared/services';
import { isLocked, nextLockState } from './lock-rules';

interface Lock {
  /** The owner has to pass the phone's check. */
  locked: boolean;
  /** Nothing of the journal may show: it is locked, or the app is not in front. */
  concealed: boolean;
  unlock(): Promise<void>;
}

function watchAppState(onChange: (status: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useLock(): Lock {
  const { lock } = useServices();
  const enabled = useJournalState((state) => state.prefs.lockEnabled);
  const [state, dispatch] = useReducer(nextLockState, { phase: enabled ? 'due' : 'open' });
  // iOS shows the app in its switcher while it is still only "inactive".
  const active = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  const unlock = useCallback(async () => {
    dispatch({ type: 'asked' });
    // A phone whose passcode was removed can pass no check, and must not lock its owner out.
    const failed = (await checkOwner(lock, 'Unlock your journal')) === 'failed';
    const inBackground = AppState.currentState === 'background';
    dispatch(failed ? { type: 'failed' } : { type: 'passed', at: Date.now(), inBackground });
  }, [lock]);

  useEffect(() => {
    if (state.phase === 'due' && active) void unlock();
  }, [state.phase, active, unlock]);

  useEffect(() => {
    if (!enabled) return;
    // This fails only while Android has no screen, and the next screen mounts the lock anew.
    const hide = (hidden: boolean): void => void lock.hideFromAppSwitcher(hidden).catch(() => {});
    hide(true);
    return () => hide(false);
  }, [lock, enabled]);

  useEffect(
    () =>
      watchAppState((status) => {
        const at = Date.now();
        if (status === 'active') dispatch({ type: 'returned', at });
        if (status === 'background' && enabled) {
          dispatch({ type: 'left', at, inSystemFlow: openSystemFlows.getState() > 0 });
        }
      }),
    [enabled],
  );

  return {
    locked: isLocked(state),
    concealed: state.phase !== 'open' || (enabled && !active),
    unlock,
  };
}
