import { formatDay } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { Timeline } from '../../features/timeline/timeline';
import { useCountVisits } from '../../shared/navigation/use-count-visits';
import { openDay, useViewDate } from './use-view-date';
import { ViewFrame } from './view-frame';

export function TimelineScreen(): ReactNode {
  const [day, setDay] = useViewDate();
  useCountVisits('timelineOpened');
  return (
    <ViewFrame view="timeline" label={formatDay(day, 'YYYY')} title={formatDay(day, 'MMMM')}>
      <Timeline day={day} onDayChange={setDay} onOpenDay={openDay} />
    </ViewFrame>
  );
}
