import { useRef } from 'react';
import { DOUBLE_TAP_MS } from '../../shared/controls/tap-shield';

/** Gives a function that notes each tap, and says whether it repeats the one just before. */
export function useDoubleTap(): (id: string | null) => boolean {
  const last = useRef<{ id: string | null; at: number }>(null);
  return (id) => {
    const at = performance.now();
    const repeats = last.current?.id === id && at - last.current.at <= DOUBLE_TAP_MS;
    last.current = repeats ? null : { id, at };
    return repeats;
  };
}
