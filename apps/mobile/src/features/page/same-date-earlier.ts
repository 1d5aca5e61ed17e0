import { formatDay, shiftDay, type DayKey } from '@stickleaf/types';

const YEARS_BACK = 40;

/** The same date in earlier years, the latest first. 29 February comes back only in leap years. */
export function sameDateEarlier(day: DayKey): DayKey[] {
  return Array.from({ length: YEARS_BACK }, (_, index) => shiftDay(day, -1 - index, 'year')).filter(
    (earlier) => formatDay(earlier, 'D') === formatDay(day, 'D'),
  );
}
