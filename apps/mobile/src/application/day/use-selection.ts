import type { DayKey } from '@stickleaf/types';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useJournalState } from '../../shared/journal/use-journal';

/** The selected item's id. Turning the page, or leaving the view or the app, deselects. */
export function useSelection(day: DayKey): [string | null, (id: string | null) => void] {
  const [id, setId] = useState<string | null>(null);
  const focused = useIsFocused();
  const onPage = useJournalState(({ pages }) => pages[day]?.some((item) => item.id === id));
  if (id !== null && !(focused && onPage)) setId(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setId(null);
    });
    return () => subscription.remove();
  }, []);

  return [id, setId];
}
