import type { DayKey } from '@stickleaf/types';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useJournalState } from '../journal/use-journal';
import { useServices } from '../services';
import { holidayLine, holidaysOn } from './create-holiday-calendar';

/** The holiday names of those days that have any. The object changes only when the names do. */
export function useHolidays(days: readonly DayKey[]): Partial<Record<DayKey, string>> {
  const { holidays } = useServices();
  const region = useJournalState((state) => state.prefs.regionCode);

  useEffect(() => {
    void holidays.load(region, days);
  }, [holidays, region, days]);

  return useStore(
    holidays.years,
    useShallow((years) => {
      const lines: Partial<Record<DayKey, string>> = {};
      for (const day of days) {
        const line = holidayLine(holidaysOn(years, region, day));
        if (line) lines[day] = line;
      }
      return lines;
    }),
  );
}
