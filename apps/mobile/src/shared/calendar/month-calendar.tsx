import type { DayKey } from '@stickleaf/types';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../controls/app-text';
import { Covered } from '../layout/covered';
import type { CalendarDay } from './calendar-day';
import { WEEK_HEIGHT, WEEKDAYS_HEIGHT } from './calendar-metrics';
import { DateCell } from './date-cell';
import type { Week } from './month-grid';

const WEEKDAY_LETTERS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface Props {
  weeks: readonly Week<CalendarDay>[];
  openDay: DayKey;
  onPick(day: DayKey): void;
  /** Slides the weeks under the weekday letters, in a parent too short for them all. */
  slide?: ComponentProps<typeof Animated.View>['style'];
  /** The one row that is left in sight. Screen readers and the keyboard skip the others. */
  foldedTo?: number;
}

/** A month's dates, with content, today, the open day and holidays marked. It fills its parent. */
export function MonthCalendar({ weeks, openDay, onPick, slide, foldedTo }: Props): ReactNode {
  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_LETTERS.map((letter, column) => (
          <AppText key={column} variant="label" color="quiet" centered fitted style={styles.fill}>
            {letter}
          </AppText>
        ))}
      </View>
      <View style={styles.window}>
        <Animated.View style={[{ height: weeks.length * WEEK_HEIGHT }, slide]}>
          {weeks.map((week, row) => (
            <Covered key={row} when={foldedTo !== undefined && foldedTo !== row}>
              <View style={styles.week}>
                {week.map((date, column) =>
                  date ? (
                    <DateCell
                      key={column}
                      {...date}
                      isOpen={date.day === openDay}
                      onPick={onPick}
                    />
                  ) : (
                    <View key={column} style={styles.fill} />
                  ),
                )}
              </View>
            </Covered>
          ))}
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  weekdays: { height: WEEKDAYS_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  window: { flex: 1, overflow: 'hidden' },
  week: { height: WEEK_HEIGHT, flexDirection: 'row' },
});
