import { formatDay, type DayKey } from '@stickleaf/types';
import type { Page } from '../journal/journal';

/** A date, with what the calendars mark on it. */
export interface CalendarDay {
  day: DayKey;
  /** `undefined` while it is being read. */
  page: Page | undefined;
  holiday: string | undefined;
  isToday: boolean;
  isFuture: boolean;
}

export function hasContent({ page }: CalendarDay): boolean {
  return page !== undefined && page.length > 0;
}

/** False until every page has been read, so that an empty state never flashes. */
export function areAllBlank(days: readonly CalendarDay[]): boolean {
  return days.every(({ page }) => page?.length === 0);
}

/** A date, in a dayjs format, and its marks in words, for screen readers. */
export function describeDay({ day, page, holiday, isToday }: CalendarDay, format: string): string {
  const count = page?.length ?? 0;
  const items = count > 0 && `${count} ${count === 1 ? 'item' : 'items'}`;
  return [formatDay(day, format), holiday, isToday && 'today', items].filter(Boolean).join(', ');
}
