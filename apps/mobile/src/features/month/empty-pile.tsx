import { formatDay, monthOf, type DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useToday } from '../../shared/journal/use-journal';
import { EmptyState } from '../../shared/layout/empty-state';

interface Props {
  day: DayKey;
  onOpenDay(day: DayKey): void;
}

export function EmptyPile({ day, onOpenDay }: Props): ReactNode {
  const today = useToday();
  const name = formatDay(day, 'MMMM');
  const writable = day < today ? day : today;
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {monthOf(day) > monthOf(today) ? (
        <EmptyState
          icon="future"
          title={`${name} is still to come`}
          message="Its stickers will pile up here."
        />
      ) : (
        <EmptyState
          icon="library"
          title={`No stickers in ${name} yet`}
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
