import type { DayKey } from '@stickleaf/types';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useToday } from '../../shared/journal/use-journal';
import { useIsAppInFront } from '../../shared/navigation/use-is-app-in-front';

/** Moves a view that is on today along at midnight. An edit puts that off until the next resume. */
export function useFollowToday(day: DayKey, setDay: (day: DayKey) => void, editing = false): void {
  const today = useToday();
  const inFront = useIsAppInFront();
  const lastToday = useRef(today);
  const catchUp = useEffectEvent(() => {
    if (editing) return;
    if (day === lastToday.current && day !== today) setDay(today);
    lastToday.current = today;
  });
  useEffect(() => {
    if (inFront) catchUp();
  }, [today, inFront]);
}
