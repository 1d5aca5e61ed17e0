import type { FlashListRef } from '@shopify/flash-list';
import type { DayKey } from '@stickleaf/types';
import { useCallback, useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FOLDED_EDGE } from './timeline-layout';
import type { TimelineRow } from './timeline-rows';

/** A row with less than this left in sight no longer counts as the one being read. */
const SLIVER = 40;

export interface ListPosition {
  list: AnimatedRef<FlashListRef<TimelineRow>>;
  scrolled: SharedValue<number>;
  /** The day whose row lies just under the calendar. */
  topDay: DayKey | undefined;
  scrollToRow(index: number): void;
}

/** Follows how far the list has scrolled, and moves it. */
export function useListPosition(rows: readonly TimelineRow[]): ListPosition {
  const list = useAnimatedRef<FlashListRef<TimelineRow>>();
  const scrolled = useScrollOffset(list);
  const animated = !useReducedMotion();
  const [topDay, setTopDay] = useState<DayKey>();

  const findTopDay = useCallback(
    (offset: number) => {
      const line = offset + FOLDED_EDGE + SLIVER - (list.current?.getFirstItemOffset() ?? 0);
      const top = rows.find(
        (_, index) => (list.current?.getLayout(index + 1)?.y ?? Infinity) > line,
      );
      setTopDay(top?.date.day);
    },
    [list, rows],
  );
  useAnimatedReaction(
    () => scrolled.get(),
    (offset) => scheduleOnRN(findTopDay, offset),
  );

  const scrollToRow = useCallback(
    (index: number) =>
      void list.current?.scrollToIndex({ index, animated, viewOffset: -FOLDED_EDGE }),
    [list, animated],
  );

  return { list, scrolled, topDay, scrollToRow };
}
