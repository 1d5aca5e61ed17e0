import { daysOfWeek, type DayKey } from '@stickleaf/types';

export const DAYS_IN_WEEK = 7;
export const MOST_WEEKS_IN_MONTH = 6;

/** Monday to Sunday, with `null` where a day belongs to another month. */
export type Week<Day> = (Day | null)[];

/** Lays a month's days out in rows. */
export function intoWeeks<Day extends { day: DayKey }>(month: readonly Day[]): Week<Day>[] {
  const blanks = month[0] ? daysOfWeek(month[0].day).indexOf(month[0].day) : 0;
  return Array.from({ length: Math.ceil((blanks + month.length) / DAYS_IN_WEEK) }, (_, row) =>
    Array.from(
      { length: DAYS_IN_WEEK },
      (_, column) => month[row * DAYS_IN_WEEK + column - blanks] ?? null,
    ),
  );
}
