import { colors, radius } from '@stickleaf/tokens';
import { formatDay, type DayKey } from '@stickleaf/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app-text';
import { Tappable } from '../controls/tappable';
import { describeDay, hasContent, type CalendarDay } from './calendar-day';
import { smallLeafCorners } from './calendar-metrics';

interface Props extends CalendarDay {
  isOpen: boolean;
  onPick(day: DayKey): void;
}

function numeralColor(date: CalendarDay, isOpen: boolean): keyof typeof colors {
  if (isOpen) return 'card';
  if (date.holiday) return 'holiday';
  return hasContent(date) || date.isToday ? 'accent' : 'text';
}

export const DateCell = memo(function DateCell({ isOpen, onPick, ...date }: Props): ReactNode {
  const color = numeralColor(date, isOpen);
  return (
    <Tappable
      aria-label={describeDay(date, 'dddd D MMMM YYYY') + (isOpen ? ', open' : '')}
      onPress={() => onPick(date.day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.leaf,
          hasContent(date) && styles.written,
          date.isToday && styles.today,
          isOpen && styles.open,
        ]}
      >
        <AppText
          variant={color === 'text' ? 'serif' : 'heading'}
          color={color}
          fitted
          style={styles.numeral}
        >
          {formatDay(date.day, 'D')}
        </AppText>
        {date.holiday !== undefined && (
          <View style={[styles.holidayDot, { backgroundColor: colors[color] }]} />
        )}
      </View>
    </Tappable>
  );
});

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  cell: { ...centred, flex: 1 },
  leaf: {
    ...centred,
    ...smallLeafCorners,
    width: 38,
    height: 38,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  written: { backgroundColor: colors.wash },
  today: { borderColor: colors.accent },
  open: { backgroundColor: colors.accent },
  numeral: { fontSize: 16, lineHeight: 22 },
  holidayDot: { position: 'absolute', bottom: 2, width: 4, height: 4, borderRadius: radius.pill },
});
