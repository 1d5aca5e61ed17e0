import { leafCorners, space } from '@stickleaf/tokens';
import { formatDay, type DayKey } from '@stickleaf/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Tappable } from '../../shared/controls/tappable';
import { surfaces } from '../../shared/layout/surfaces';
import { TimelineItem } from './timeline-item';
import { CARD_GAP } from './timeline-layout';
import type { TimelineRow } from './timeline-rows';

/** Long enough that a card doesn't dim under a finger that has come to scroll. */
const PRESS_DELAY_MS = 90;

interface Props {
  row: TimelineRow;
  onOpen(day: DayKey): void;
}

/** A day's row. The stretches of a long day join into what looks like one card. */
export const DayCard = memo(function DayCard({ row, onOpen }: Props): ReactNode {
  const { day, holiday } = row.date;
  return (
    <Tappable
      testID={row.opensDay ? `timeline-row-${day}` : undefined}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => onOpen(day)}
      style={[
        surfaces.card,
        styles.stretch,
        row.opensDay && styles.top,
        row.closesDay && styles.bottom,
      ]}
    >
      {row.opensDay && (
        <View style={styles.heading}>
          <AppText variant="heading">{formatDay(day, 'dddd D')}</AppText>
          {holiday !== undefined && (
            <AppText variant="smallStrong" color="holiday">
              {holiday}
            </AppText>
          )}
        </View>
      )}
      {row.items.map((item, index) => (
        // Keyed by place, so that a recycled card keeps its views.
        <TimelineItem key={index} item={item} />
      ))}
    </Tappable>
  );
});

const { borderTopLeftRadius, borderTopRightRadius, ...bottomCorners } = leafCorners;

const styles = StyleSheet.create({
  stretch: { paddingHorizontal: 16, borderTopWidth: 0, borderBottomWidth: 0 },
  top: { borderTopLeftRadius, borderTopRightRadius, borderTopWidth: 1, paddingTop: space.md },
  bottom: {
    ...bottomCorners,
    borderBottomWidth: 1,
    paddingBottom: space.sm,
    marginBottom: CARD_GAP,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
    marginBottom: 2,
  },
});
