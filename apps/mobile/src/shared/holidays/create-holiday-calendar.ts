import type { DayKey, Holiday, Services } from '@stickleaf/types';
import { createStore, type StoreApi } from 'zustand/vanilla';

type HolidayYear = Partial<Record<DayKey, readonly Holiday[]>>;

/** The years read since launch, by keys such as `US-2027`. */
export type HolidayYears = Partial<Record<string, HolidayYear>>;

export interface HolidayCalendar {
  years: StoreApi<HolidayYears>;
  /** Brings the years of these days into `years`. It never rejects: a failed year has no holidays. */
  load(region: string | null, days: readonly DayKey[]): Promise<void>;
}

const yearOf = (day: DayKey): number => Number(day.slice(0, 4));
const yearKey = (region: string | null, year: number): string => `${region}-${year}`;

export function holidaysOn(
  years: HolidayYears,
  region: string | null,
  day: DayKey,
): readonly Holiday[] {
  return years[yearKey(region, yearOf(day))]?.[day] ?? [];
}

/** The line shown under a date. */
export function holidayLine(holidays: readonly Holiday[]): string {
  return holidays.map(({ name }) => name).join(' · ');
}

export function createHolidayCalendar({
  holidaySource,
  store,
  clock,
}: Pick<Services, 'holidaySource' | 'store' | 'clock'>): HolidayCalendar {
  const years = createStore<HolidayYears>(() => ({}));
  // Failed attempts stay here too, which is what holds their retry until the next launch.
  const attempts = new Map<string, Promise<void>>();

  async function readThroughCache(countryCode: string, year: number): Promise<Holiday[]> {
    const sourceVersion = holidaySource.version;
    const cached = await store.readHolidays(countryCode, year).catch(() => null);
    if (cached?.sourceVersion === sourceVersion) return cached.items;
    try {
      const items = await holidaySource.getYear(countryCode, year);
      store
        .saveHolidays({ countryCode, year, fetchedAt: clock.now(), sourceVersion, items })
        .catch(() => undefined);
      return items;
    } catch {
      return cached?.items ?? [];
    }
  }

  function loadYear(region: string, year: number): Promise<void> {
    const key = yearKey(region, year);
    const attempt =
      attempts.get(key) ??
      readThroughCache(region, year).then((items) => {
        const byDay: HolidayYear = {};
        for (const item of items) byDay[item.date] = [...(byDay[item.date] ?? []), item];
        years.setState({ [key]: byDay });
      });
    attempts.set(key, attempt);
    return attempt;
  }

  return {
    years,
    async load(region, days) {
      if (region === null) return;
      await Promise.all(Array.from(new Set(days.map(yearOf)), (year) => loadYear(region, year)));
    },
  };
}
