import { formatDay, monthOf, type DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { useToday } from '../../shared/journal/use-journal';
import { EmptyState } from '../../shared/layout/empty-state';

export function EmptyMonth({ day }: { day: DayKey }): ReactNode {
  const isFuture = monthOf(day) > monthOf(useToday());
  const name = formatDay(day, 'MMMM');
  return isFuture ? (
    <EmptyState
      icon="future"
      title={`${name} is still to come`}
      message="Its pages can’t be written yet."
    />
  ) : (
    <EmptyState
      icon="calendar"
      title={`Nothing in ${name} yet`}
      message="Tap a date to open its page."
    />
  );
}
