import { colors, leafCorners, space } from '@stickleaf/tokens';
import { formatDay, type DayKey } from '@stickleaf/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDay, hasContent, type CalendarDay } from '../../shared/calendar/calendar-day';
import { AppText } from '../../shared/controls/app-text';
import { Tappable } from '../../shared/controls/tappable';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { PageCover } from '../../shared/stickers/page-cover';

/** In a narrower cell, "Independence" in bold would break in the middle. */
const WIDTH_FOR_BOLD = 80;

interface Props extends CalendarDay {
  onOpen(day: DayKey): void;
}

/** One day of the week: its date, its cover and any holiday. */
export const WeekCell = memo(function WeekCell({ onOpen, ...date }: Props): ReactNode {
  const { day, page, holiday, isToday } = date;
  const [box, measureBox] = useMeasuredSize();
  const written = hasContent(date);
  const coverText = page?.at(-1)?.text;
  return (
    <Tappable
      testID={`week-cell-${day}`}
      aria-label={describeDay(date, 'D ddd') + (coverText ? `: ${coverText}` : '')}
      onPress={() => onOpen(day)}
      style={[styles.cell, written && styles.written, isToday && styles.today]}
    >
      <View style={styles.date}>
        <AppText variant="heading" color={written || isToday ? 'text' : 'quiet'}>
          {formatDay(day, 'D')}
        </AppText>
        <AppText variant="label" color={isToday ? 'accent' : 'quiet'}>
          {formatDay(day, 'ddd')}
        </AppText>
      </View>
      <View onLayout={measureBox} style={[styles.box, written && styles.filledBox]}>
        <View style={styles.cover}>
          {written && page && box && <PageCover page={page} box={box} />}
        </View>
      </View>
      {holiday !== undefined && (
        <AppText
          variant={box && box.width < WIDTH_FOR_BOLD ? 'small' : 'smallStrong'}
          color="holiday"
          centered
          numberOfLines={written ? 2 : 4}
          style={styles.holiday}
        >
          {holiday}
        </AppText>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: {
    ...leafCorners,
    flex: 1,
    minHeight: 104,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  written: { backgroundColor: colors.sunk },
  today: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  date: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingTop: space.sm,
    paddingLeft: 10,
  },
  box: { flexGrow: 1, minHeight: 1, margin: 6, marginTop: 2 },
  filledBox: { minHeight: 56 },
  // Out of the flow, so that the cover never changes the box that it was fitted to.
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  holiday: { marginBottom: 6, fontSize: 12, lineHeight: 14, letterSpacing: -0.1 },
});
