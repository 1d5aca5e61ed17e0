import { duration, radius } from '@stickleaf/tokens';
import type { DayKey } from '@stickleaf/types';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CalendarDay } from '../../shared/calendar/calendar-day';
import { WEEK_HEIGHT } from '../../shared/calendar/calendar-metrics';
import { MonthCalendar } from '../../shared/calendar/month-calendar';
import type { Week } from '../../shared/calendar/month-grid';
import { surfaces } from '../../shared/layout/surfaces';
import { foldProgress } from './fold.worklet';
import { CALENDAR_PADDING, calendarCardHeight } from './timeline-layout';
import { useCalendarDrag } from './use-calendar-drag';
import type { ListPosition } from './use-list-position';

/** A scroll offset is rounded to whole pixels, so it can stop just short of the fold's end. */
const FOLDED_FROM = 0.99;

interface Props {
  weeks: readonly Week<CalendarDay>[];
  openDay: DayKey;
  position: ListPosition;
  isDragging: SharedValue<boolean>;
  onPick(day: DayKey): void;
}

/** The month, which folds to the week of the list's top row as the list scrolls. */
export function FoldingCalendar({
  weeks,
  openDay,
  position,
  isDragging,
  onPick,
}: Props): ReactNode {
  const { scrolled, topDay } = position;
  const openHeight = calendarCardHeight(weeks.length);
  const foldDistance = openHeight - calendarCardHeight(1);
  const topWeek = Math.max(
    0,
    weeks.findIndex((week) => week.some((date) => date && date.day === topDay)),
  );

  const keptRow = useDerivedValue(() => withTiming(topWeek, { duration: duration.usual }));
  const shrink = useAnimatedStyle(() => ({
    height: openHeight - foldProgress(scrolled.get(), foldDistance) * foldDistance,
  }));
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateY: -foldProgress(scrolled.get(), foldDistance) * keptRow.get() * WEEK_HEIGHT },
    ],
  }));

  const [folded, setFolded] = useState(false);
  useAnimatedReaction(
    () => foldProgress(scrolled.get(), foldDistance) >= FOLDED_FROM,
    (now, before) => {
      if (now !== before) scheduleOnRN(setFolded, now);
    },
  );

  const { gesture, onWheel } = useCalendarDrag(position, foldDistance, isDragging);
  const pickUnlessDragging = useCallback(
    (day: DayKey) => {
      if (!isDragging.get()) onPick(day);
    },
    [isDragging, onPick],
  );

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID="timeline-calendar"
        {...{ onWheel }}
        style={[folded ? surfaces.floating : surfaces.card, styles.card, shrink]}
      >
        <MonthCalendar
          weeks={weeks}
          openDay={openDay}
          onPick={pickUnlessDragging}
          slide={slide}
          foldedTo={folded ? topWeek : undefined}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: CALENDAR_PADDING, borderRadius: radius.soft },
});
