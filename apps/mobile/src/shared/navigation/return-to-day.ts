import type { DayKey } from '@stickleaf/types';
import { router } from 'expo-router';

/** Closes the screens stacked over the views, and shows this day in the views that are there. */
export function returnToDay(day: DayKey): void {
  router.dismissTo(`/day/${day}`);
}
