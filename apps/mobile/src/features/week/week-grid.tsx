import { space } from '@stickleaf/tokens';
import type { DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { areAllBlank } from '../../shared/calendar/calendar-day';
import { useCalendarDays } from '../../shared/calendar/use-calendar-days';
import { AppText } from '../../shared/controls/app-text';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import { WeekCell } from './week-cell';

const GAP = 10;

interface Props {
  day: DayKey;
  onOpenDay(day: DayKey): void;
}

/** Monday to Sunday. It fills the screen, and scrolls only where large text needs more room. */
export function WeekGrid({ day, onOpenDay }: Props): ReactNode {
  const week = useCalendarDays('week', day);
  const { aboveTabs } = useScreenEdges();
  const rows = [week.slice(0, 3), week.slice(3, 5), week.slice(5)];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.grid, { paddingBottom: aboveTabs }]}
    >
      {rows.map((dates, row) => (
        <View key={row} style={[styles.row, row === 0 && styles.rowOfThree]}>
          {dates.map((date, column) => (
            <WeekCell key={column} {...date} onOpen={onOpenDay} />
          ))}
        </View>
      ))}
      {areAllBlank(week) && (
        <AppText variant="small" color="quiet" centered>
          {week[0]?.isFuture
            ? 'This week is still to come.'
            : 'Nothing this week yet. Tap a day to begin.'}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: GAP, paddingHorizontal: space.lg },
  row: { flexGrow: 4, flexDirection: 'row', gap: GAP },
  rowOfThree: { flexGrow: 3 },
});
