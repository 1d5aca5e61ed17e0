/** How long the picker or a permission prompt may keep the app away before it locks after all. */
export const SPARED_FOR_MS = 2 * 60_000;

export type LockState =
  | { phase: 'open' }
  /** Behind a system screen that the app itself opened. */
  | { phase: 'spared'; since: number }
  /** Locked, and asks by itself once the app is in front. */
  | { phase: 'due' }
  | { phase: 'asking' }
  /** Locked after a failed check. It waits for a tap, so that cancelling can't loop. */
  | { phase: 'refused' };

export type LockEvent =
  | { type: 'left'; at: number; inSystemFlow: boolean }
  | { type: 'returned'; at: number }
  | { type: 'asked' }
  | { type: 'passed' }
  | { type: 'failed' };

export function isLocked({ phase }: LockState): boolean {
  return phase !== 'open' && phase !== 'spared';
}

export function nextLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'left':
      // Android's PIN screen puts the app in the background while it asks.
      if (state.phase === 'asking' || state.phase === 'spared') return state;
      return state.phase === 'open' && event.inSystemFlow
        ? { phase: 'spared', since: event.at }
        : { phase: 'due' };
    case 'returned': {
      if (state.phase !== 'spared') return state;
      const away = event.at - state.since;
      // A negative time means that the clock was set back.
      return { phase: away >= 0 && away <= SPARED_FOR_MS ? 'open' : 'due' };
    }
    case 'asked':
      return { phase: 'asking' };
    case 'passed':
      return { phase: 'open' };
    case 'failed':
      // A double tap starts a second check, which the phone refuses, perhaps after the first passed.
      return state.phase === 'asking' ? { phase: 'refused' } : state;
  }
}
