import { useCallback, useEffect, useReducer, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { useJournalState } from '../../shared/journal/use-journal';
import { checkOwner } from '../../shared/lock/check-owner';
import { openSystemFlows } from '../../shared/navigation/system-flows';
import { watchAppState } from '../../shared/navigation/watch-app-state';
import { useServices } from '../../shared/services';
import { isLocked, nextLockState, type LockEvent } from './lock-rules';

interface Lock {
  /** The owner has to pass the phone's check. */
  locked: boolean;
  /** Nothing of the journal may show: it is locked, or the app is not in front. */
  concealed: boolean;
  unlock(): Promise<void>;
}

function leftNow(inSystemFlow: boolean): LockEvent {
  // No system screen puts an app in the background on iOS, so there it is the owner who left.
  return { type: 'left', at: Date.now(), inSystemFlow: inSystemFlow && Platform.OS !== 'ios' };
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
    dispatch({ type: failed ? 'failed' : 'passed' });
    // A pass that the owner walked away from must not leave the journal open for good.
    if (!failed && AppState.currentState === 'background') dispatch(leftNow(true));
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
        if (status === 'active') dispatch({ type: 'returned', at: Date.now() });
        if (status === 'background' && enabled) dispatch(leftNow(openSystemFlows.getState() > 0));
      }),
    [enabled],
  );

  return {
    locked: isLocked(state),
    concealed: state.phase !== 'open' || (enabled && !active),
    unlock,
  };
}
