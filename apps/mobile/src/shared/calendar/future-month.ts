import { formatDay, monthOf, type DayKey } from '@stickleaf/types';
import type { EmptyStateProps } from '../layout/empty-state';

/** What a view says of a month that has not begun, or null once it has. */
export function futureMonthNotice(day: DayKey, today: DayKey): EmptyStateProps | null {
  if (monthOf(day) <= monthOf(today)) return null;
  return {
    icon: 'future',
    title: `${formatDay(day, 'MMMM')} is still to come`,
    message: 'Its pages can’t be written yet.',
  };
}
