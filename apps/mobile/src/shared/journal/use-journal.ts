import type { DayKey } from '@stickleaf/types';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../services';
import type { JournalState, Page } from './journal';

export function useJournalState<T>(select: (state: JournalState) => T): T {
  return useStore(useServices().journal.state, select);
}

export function useToday(): DayKey {
  return useJournalState((state) => state.today);
}

/** One page for each day, `undefined` while it is being read. `days` must be memoised. */
export function usePages(days: readonly DayKey[]): (Page | undefined)[] {
  const { journal } = useServices();
  useEffect(() => journal.watchDays(days), [journal, days]);
  return useJournalState(useShallow((state) => days.map((day) => state.pages[day])));
}
