import type { DayKey } from '@stickleaf/types';
import { useEffect, useRef } from 'react';
import { useToday } from '../../shared/journal/use-journal';

/** When midnight passes on today's page, turns to the new day, unless that would disturb an edit. */
export function useFollowToday(day: DayKey, setDay: (day: DayKey) => void, editing: boolean): void {
  const today = useToday();
  const lastToday = useRef(today);
  useEffect(() => {
    const wasOnToday = day === lastToday.current;
    lastToday.current = today;
    if (wasOnToday && day !== today && !editing) setDay(today);
  }, [today, day, setDay, editing]);
}
