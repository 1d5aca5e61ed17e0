import { dayOfTimestamp, formatDay, type DayKey, type Placement } from '@stickleaf/types';
import type { CalendarDay } from '../../shared/calendar/calendar-day';

/** A page can hold 500 items. A fuller day than this is cut up, so that the list can recycle it. */
export const MOST_ITEMS_IN_ROW = 16;

/** A day's card, or one stretch of a long one. */
export interface TimelineRow {
  date: CalendarDay;
  items: Placement[];
  opensDay: boolean;
  closesDay: boolean;
}

function rowsOfDay(date: CalendarDay): TimelineRow[] {
  // As text, two times that were taken in different zones would sort wrongly.
  const items = [...(date.page ?? [])].sort(
    (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt),
  );
  const count = Math.ceil(items.length / MOST_ITEMS_IN_ROW);
  return Array.from({ length: count }, (_, index) => ({
    date,
    items: items.slice(index * MOST_ITEMS_IN_ROW, (index + 1) * MOST_ITEMS_IN_ROW),
    opensDay: index === 0,
    closesDay: index === count - 1,
  }));
}

/** The days with content, each with its items in time order. None until the whole month is read. */
export function timelineRows(month: readonly CalendarDay[]): TimelineRow[] {
  return month.every(({ page }) => page) ? month.flatMap(rowsOfDay) : [];
}

/** The run of rows that shows a day, or else the nearest day of its month that has any. */
export function rowsNearest(
  rows: readonly TimelineRow[],
  day: DayKey,
): { first: number; count: number } {
  const dateOf = (key: DayKey): number => Number(formatDay(key, 'D'));
  const gaps = rows.map(({ date }) => Math.abs(dateOf(date.day) - dateOf(day)));
  const first = gaps.indexOf(Math.min(...gaps));
  return { first, count: rows.filter(({ date }) => date === rows[first]?.date).length };
}

/** "Added 9 Jul" for an item that came to its page on another day. */
export function addedOnLabel({ createdAt, dayKey }: Placement): string | null {
  const added = dayOfTimestamp(createdAt);
  if (added === dayKey) return null;
  const sameYear = formatDay(added, 'YYYY') === formatDay(dayKey, 'YYYY');
  return `Added ${formatDay(added, sameYear ? 'D MMM' : 'D MMM YYYY')}`;
}
