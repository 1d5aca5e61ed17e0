import { monthOf, type DayKey } from '@stickleaf/types';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useToday } from '../../shared/journal/use-journal';

/** Unlike focus, this stays true under Settings and Search. */
function useIsOpenTab(): boolean {
  const navigation = useNavigation();
  const [ownTab] = useState(() => navigation.getState()?.index);
  const [openTab, setOpenTab] = useState(ownTab);
  useEffect(
    () => navigation.addListener('state', ({ data }) => setOpenTab(data.state.index)),
    [navigation],
  );
  return openTab === ownTab;
}

/** Reports a return from another view, or to today from another month, once the list is `ready`. */
export function useDateArrival(day: DayKey, ready: boolean, onArrival: () => void): void {
  const today = useToday();
  const isOpenTab = useIsOpenTab();
  const lastDay = useRef(day);
  const awaited = useRef(false);
  const arrive = useEffectEvent(onArrival);

  useEffect(() => {
    if (monthOf(day) !== monthOf(lastDay.current)) awaited.current = day === today;
    lastDay.current = day;
    if (!isOpenTab) awaited.current = true;
    else if (awaited.current && ready) {
      awaited.current = false;
      arrive();
    }
  }, [day, today, isOpenTab, ready]);
}
