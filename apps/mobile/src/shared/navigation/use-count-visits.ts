import type { EventName } from '@stickleaf/types';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../services';

/** Counts an event each time the screen comes to the front. */
export function useCountVisits(event: EventName): void {
  const { analytics } = useServices();
  useFocusEffect(useCallback(() => analytics.track(event, 1), [analytics, event]));
}
