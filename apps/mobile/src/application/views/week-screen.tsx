import type { ReactNode } from 'react';
import { WeekGrid } from '../../features/week/week-grid';
import { weekHeading } from '../../features/week/week-heading';
import { useCountVisits } from '../../shared/navigation/use-count-visits';
import { openDay, useViewDate } from './use-view-date';
import { ViewFrame } from './view-frame';

export function WeekScreen(): ReactNode {
  const [day] = useViewDate();
  useCountVisits('weekOpened');
  return (
    <ViewFrame view="week" {...weekHeading(day)}>
      <WeekGrid day={day} onOpenDay={openDay} />
    </ViewFrame>
  );
}
