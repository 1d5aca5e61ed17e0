import { formatDay, type DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { futureMonthNotice } from '../../shared/calendar/future-month';
import { useToday } from '../../shared/journal/use-journal';
import { EmptyState } from '../../shared/layout/empty-state';

interface Props {
  day: DayKey;
  onOpenDay(day: DayKey): void;
}

export function EmptyPile({ day, onOpenDay }: Props): ReactNode {
  const today = useToday();
  const toCome = futureMonthNotice(day, today);
  const writable = day < today ? day : today;
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {toCome ? (
        <EmptyState {...toCome} />
      ) : (
        <EmptyState
          icon="library"
          title={`No stickers in ${formatDay(day, 'MMMM')} yet`}
          message="Each photo sticker you place lands here, to tilt and shake."
          action={{
            label: `Open ${formatDay(writable, 'D MMMM')}`,
            onPress: () => onOpenDay(writable),
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
