import type { DayKey } from '@stickleaf/types';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useJournalState } from '../../shared/journal/use-journal';
import { watchAppState } from '../../shared/navigation/watch-app-state';

/** The selected item's id. Turning the page, or leaving the view or the app, deselects. */
export function useSelection(day: DayKey): [string | null, (id: string | null) => void] {
  const [id, setId] = useState<string | null>(null);
  const focused = useIsFocused();
  const onPage = useJournalState(({ pages }) => pages[day]?.some((item) => item.id === id));
  if (id !== null && !(focused && onPage)) setId(null);

  useEffect(() => watchAppState((status) => status === 'background' && setId(null)), []);

  return [id, setId];
}
