import { isDayKey, type DayKey } from '@stickleaf/types';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useServices } from '../../shared/services';
import { viewPath } from './views';

/** The date in this view's route, and its setter. A bad date means today. */
export function useViewDate(): [DayKey, (day: DayKey) => void] {
  const { date } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams(params: { date: DayKey }): void }>();
  const { state } = useServices().journal;
  // Changing params keeps the screen and its canvases; navigating would stack one per date.
  const setDate = useCallback((day: DayKey) => navigation.setParams({ date: day }), [navigation]);
  // Today is read once, so that midnight can't turn the page under an edit.
  const day = useMemo(() => (isDayKey(date) ? date : state.getState().today), [date, state]);
  return [day, setDate];
}

export function openDay(day: DayKey): void {
  router.navigate(viewPath('day', day));
}
