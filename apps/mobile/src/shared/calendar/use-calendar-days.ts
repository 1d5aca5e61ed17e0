import { daysOfMonth, daysOfWeek, type DayKey } from '@stickleaf/types';
import { useMemo } from 'react';
import { useHolidays } from '../holidays/use-holidays';
import { usePages, useToday } from '../journal/use-journal';
import type { CalendarDay } from './calendar-day';

const DAYS_OF = { week: daysOfWeek, month: daysOfMonth };

/** Each day of the week or month round a date, kept up to date with the journal. */
export function useCalendarDays(span: keyof typeof DAYS_OF, date: DayKey): CalendarDay[] {
  // Moving within the span keeps the same list, so nothing is read again.
  const [first = date] = useMemo(() => DAYS_OF[span](date), [span, date]);
  const days = useMemo(() => DAYS_OF[span](first), [span, first]);
  const pages = usePages(days);
  const holidays = useHolidays(days);
  const today = useToday();
  return useMemo(
    () =>
      days.map((day, index) => ({
        day,
        page: pages[index],
        holiday: holidays[day],
        isToday: day === today,
        isFuture: day > today,
      })),
    [days, pages, holidays, today],
  );
}
