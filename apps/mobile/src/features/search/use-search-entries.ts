import { useEffect, useState } from 'react';
import { useJournalState, useToday } from '../../shared/journal/use-journal';
import { useServices } from '../../shared/services';
import { readEntries } from './read-entries';
import type { SearchEntry } from './search-entries';

export type ReadingStatus = 'reading' | 'done' | 'failed';

interface Progress {
  entries: readonly SearchEntry[];
  status: ReadingStatus;
}

const STARTING: Progress = { entries: [], status: 'reading' };

/** Everything that can be found, growing as the journal is read. It lives as long as the screen. */
export function useSearchEntries(): Progress & { retry(): void } {
  const services = useServices();
  const region = useJournalState((state) => state.prefs.regionCode);
  const today = useToday();
  const [progress, setProgress] = useState(STARTING);
  const failed = progress.status === 'failed';

  useEffect(() => {
    if (failed) return;
    const reading = new AbortController();
    const { signal } = reading;
    function report(status: ReadingStatus, entries: SearchEntry[]): void {
      if (!signal.aborted) setProgress({ status, entries });
    }
    readEntries(services, {
      today,
      region,
      signal,
      onProgress: (soFar) => report('reading', soFar),
    }).then(
      (entries) => report('done', entries),
      () => report('failed', []),
    );
    return () => reading.abort();
  }, [services, today, region, failed]);

  return { ...progress, retry: () => setProgress(STARTING) };
}
