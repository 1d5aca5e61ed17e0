import { EVENT_NAMES, type Analytics, type JournalStore } from '@stickleaf/types';

/** Keeps counters on the phone, and sends nothing anywhere. */
export function createLocalAnalytics(store: Pick<JournalStore, 'addToCounters'>): Analytics {
  // A lost count is not worth troubling the user with.
  const add = (counter: string, count: number): Promise<void> =>
    store.addToCounters({ [counter]: count }).catch(() => undefined);

  return {
    track(name, count) {
      if (EVENT_NAMES.includes(name)) void add(name, count);
    },
    trackError: (errorName) => add(`error.${errorName}`, 1),
  };
}
