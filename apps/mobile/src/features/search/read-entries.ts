import { holidaysOn } from '../../shared/holidays/create-holiday-calendar';
import type { AppServices } from '../../shared/services';
import { entriesOfDay, type SearchEntry } from './search-entries';

/** Few enough that a key press never waits long behind one read. */
const DAYS_PER_READ = 10;
/** Each report redraws the results, so after the first month they come less often. */
const EAGER_READS = 3;
const READS_PER_REPORT = 20;

interface Reading {
  region: string | null;
  signal: AbortSignal;
  onProgress(entriesSoFar: SearchEntry[]): void;
}

/** Reads the whole journal, newest day first. Nothing of it is written anywhere. */
export async function readEntries(
  { store, holidays }: Pick<AppServices, 'store' | 'holidays'>,
  { region, signal, onProgress }: Reading,
): Promise<SearchEntry[]> {
  const allDays = await store.listDays();
  const entries: SearchEntry[] = [];

  for (let read = 0; read * DAYS_PER_READ < allDays.length; read++) {
    const days = allDays.slice(read * DAYS_PER_READ, (read + 1) * DAYS_PER_READ);
    const [pages] = await Promise.all([store.readPages(days), holidays.load(region, days)]);
    if (signal.aborted) break;

    const years = holidays.years.getState();
    days.forEach((day, index) => {
      entries.push(...entriesOfDay(day, pages[index] ?? [], holidaysOn(years, region, day)));
    });
    if (read < EAGER_READS || read % READS_PER_REPORT === 0) onProgress([...entries]);
  }
  return entries;
}
