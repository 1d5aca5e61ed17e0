import { useEffect } from 'react';
import { announce } from '../../shared/feedback/announce';
import { MATCHES_PER_STRETCH } from './search-entries';

/** Spoken at once, the count would cut off the echo of each key. */
const TYPING_PAUSE_MS = 700;

function describeCount(count: number): string {
  if (count === 0) return 'Nothing found';
  if (count === 1) return '1 result';
  return count < MATCHES_PER_STRETCH
    ? `${count} results`
    : `${MATCHES_PER_STRETCH} or more results`;
}

/** Tells a screen reader how much these words found. The count is `null` until it is known. */
export function useAnnouncedCount(words: readonly string[], count: number | null): void {
  const message = count === null ? null : describeCount(count);
  useEffect(() => {
    if (!message || words.length === 0) return;
    const timer = setTimeout(() => announce(message), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [message, words]);
}
