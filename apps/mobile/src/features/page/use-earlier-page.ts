import type { DayKey } from '@stickleaf/types';
import { useMemo } from 'react';
import type { Page } from '../../shared/journal/journal';
import { usePages, useToday } from '../../shared/journal/use-journal';
import { sameDateEarlier } from './same-date-earlier';

/** From today, or from its date in an earlier year, the next page back that has content. */
export function useEarlierPage(day: DayKey): Page | undefined {
  const today = useToday();
  const years = useMemo(() => [today, ...sameDateEarlier(today)], [today]);
  const next = years.indexOf(day) + 1 || years.length;
  const [yearBefore] = usePages(useMemo(() => years.slice(next, next + 1), [years, next]));
  // Reading on only past a blank year keeps a long journal's launch to one page.
  const blank = yearBefore?.length === 0;
  const older = usePages(useMemo(() => (blank ? years.slice(next + 1) : []), [years, next, blank]));
  return [yearBefore, ...older].find((page) => page?.length);
}
