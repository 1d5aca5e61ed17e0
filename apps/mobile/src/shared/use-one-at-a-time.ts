import { useCallback, useRef, useState } from 'react';

/** Gives `undefined`, without starting the task, while an earlier one is under way. */
type RunAlone = <T>(task: () => Promise<T>) => Promise<T | undefined>;

/** Makes a double tap act once, even when the second tap lands before the next render. */
export function useOneAtATime(): [runAlone: RunAlone, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const runAlone = useCallback<RunAlone>(async (task) => {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    try {
      return await task();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  return [runAlone, busy];
}
