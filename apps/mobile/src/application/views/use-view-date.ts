import { isDayKey, type DayKey } from '@stickleaf/types';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useToday } from '../../shared/journal/use-journal';
import { viewPath } from './views';

/** The date in this view's route, and its setter. A bad date means today. */
export function useViewDate(): [DayKey, (day: DayKey) => void] {
  const { date } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams(params: { date: DayKey }): void }>();
  const today = useToday();
  // Changing params keeps the screen and its canvases; navigating would stack one per date.
  const setDate = useCallback((day: DayKey) => navigation.setParams({ date: day }), [navigation]);
  const day = isDayKey(date) ? date : today;
  useEffect(() => {
    if (day !== date) setDate(day);
  }, [day, date, setDate]);
  return [day, setDate];
}

export function openDay(day: DayKey): void {
  router.navigate(viewPath('day', day));
}
