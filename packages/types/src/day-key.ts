import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(isoWeek);

/** A calendar date, `YYYY-MM-DD`, in no time zone. Keys sort as text in date order. */
export type DayKey = `${number}-${number}-${number}`;

/** `YYYY-MM`. */
export type MonthKey = `${number}-${number}`;

/** ISO 8601 with the UTC offset where it was taken: `2026-05-27T09:14:00.000+12:00`. */
export type Timestamp = string;

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

const DAY_FORMAT = 'YYYY-MM-DD';

// UTC has no daylight saving, so arithmetic there never skips or repeats a date.
const dateOf = (day: string): Dayjs => dayjs.utc(day);
const keyOf = (date: Dayjs): DayKey => date.format(DAY_FORMAT) as DayKey;

export function isDayKey(value: unknown): value is DayKey {
  return (
    typeof value === 'string' &&
    /^[1-9]\d{3}-\d\d-\d\d$/.test(value) &&
    keyOf(dateOf(value)) === value
  );
}

/** Moving by months or years stops at the end of a shorter month. */
export function shiftDay(day: DayKey, amount: number, unit: CalendarUnit = 'day'): DayKey {
  return keyOf(dateOf(day).add(amount, unit));
}

/** Whole units from one day to another; negative when `to` is earlier. */
export function unitsBetween(from: DayKey, to: DayKey, unit: CalendarUnit = 'day'): number {
  return dateOf(to).diff(dateOf(from), unit);
}

/** Takes a dayjs format pattern. */
export function formatDay(day: DayKey, pattern: string): string {
  return dateOf(day).format(pattern);
}

export function monthOf(day: DayKey): MonthKey {
  return day.slice(0, 7) as MonthKey;
}

export function weekNumberOf(day: DayKey): number {
  return dateOf(day).isoWeek();
}

function runOfDays(first: Dayjs, length: number): DayKey[] {
  return Array.from({ length }, (_, offset) => keyOf(first.add(offset, 'day')));
}

/** Monday to Sunday. */
export function daysOfWeek(day: DayKey): DayKey[] {
  return runOfDays(dateOf(day).startOf('isoWeek'), 7);
}

export function daysOfMonth(day: DayKey): DayKey[] {
  const date = dateOf(day);
  return runOfDays(date.startOf('month'), date.daysInMonth());
}

/** The date on the wall where the timestamp was taken. */
export function dayOfTimestamp(timestamp: Timestamp): DayKey {
  return timestamp.slice(0, 10) as DayKey;
}

/** `HH:mm` on the wall where the timestamp was taken. */
export function timeOfTimestamp(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}
