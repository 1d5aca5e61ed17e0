import { shiftDay, type DayKey } from '@stickleaf/types';
import { holidaysOn } from '../../shared/holidays/create-holiday-calendar';
import type { AppServices } from '../../shared/services';
import { entriesOfDay, type SearchEntry } from './search-entries';

/** These are read by date, so the first results never wait for a long journal to be listed. */
const RECENT_DAYS = 31;
/** Few enough that a key press never waits long behind one read. */
const DAYS_PER_READ = 10;
/** Each report redraws the results. */
const READS_PER_REPORT = 20;

interface Reading {
  today: DayKey;
  region: string | null;
  signal: AbortSignal;
  onProgress(entriesSoFar: SearchEntry[]): void;
}

/** Reads the whole journal, newest day first. Nothing of it is written anywhere. */
export async function readEntries(
  { store, holidays }: Pick<AppServices, 'store' | 'holidays'>,
  { today, region, signal, onProgress }: Reading,
): Promise<SearchEntry[]> {
  async function entriesOf(days: DayKey[]): Promise<SearchEntry[]> {
    const [pages] = await Promise.all([store.readPages(days), holidays.load(region, days)]);
    const years = holidays.years.getState();
    return days.flatMap((day, index) =>
      entriesOfDay(day, pages[index] ?? [], holidaysOn(years, region, day)),
    );
  }

  const recent = await entriesOf(
    Array.from({ length: RECENT_DAYS }, (_, ago) => shiftDay(today, -ago)),
  );
  onProgress(recent);

  const allDays = await store.listDays();
  const lastOlderDay = shiftDay(today, -RECENT_DAYS);
  const older = allDays.filter((day) => day <= lastOlderDay);
  // After a flight west, a page can be later than today.
  const entries = [...(await entriesOf(allDays.filter((day) => day > today))), ...recent];

  for (let read = 0; read * DAYS_PER_READ < older.length && !signal.aborted; read++) {
    entries.push(
      ...(await entriesOf(older.slice(read * DAYS_PER_READ, (read + 1) * DAYS_PER_READ))),
    );
    if (read % READS_PER_REPORT === 0) onProgress([...entries]);
  }
  return entries;
}
