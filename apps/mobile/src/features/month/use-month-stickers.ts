import { daysOfMonth, type DayKey } from '@stickleaf/types';
import { useMemo } from 'react';
import { useJournalState, usePages } from '../../shared/journal/use-journal';
import { monthStickers, type MonthStickers } from './month-stickers';

export function useMonthStickers(day: DayKey): MonthStickers | null {
  const pages = usePages(useMemo(() => daysOfMonth(day), [day]));
  const stickers = useJournalState((state) => state.stickers);
  return useMemo(() => monthStickers(pages, stickers), [pages, stickers]);
}
