import { formatDay, type DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { futureMonthNotice } from '../../shared/calendar/future-month';
import { AppText } from '../../shared/controls/app-text';
import { useToday } from '../../shared/journal/use-journal';
import { EmptyState, type EmptyStateProps } from '../../shared/layout/empty-state';

/** A small phone has less than this between the calendar and the tabs, and gets the words alone. */
const ROOM_FOR_BADGE = 170;

export function EmptyMonth({ day, room }: { day: DayKey; room: number }): ReactNode {
  const notice: EmptyStateProps = futureMonthNotice(day, useToday()) ?? {
    icon: 'calendar',
    title: `Nothing in ${formatDay(day, 'MMMM')} yet`,
    message: 'Tap a date to open its page.',
  };
  return (
    <View style={[styles.centre, { minHeight: room }]}>
      {room >= ROOM_FOR_BADGE ? (
        <EmptyState {...notice} />
      ) : (
        <AppText color="quiet" centered>{`${notice.title}.\n${notice.message}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ centre: { justifyContent: 'center' } });
