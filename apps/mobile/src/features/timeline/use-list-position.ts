import type { FlashListRef } from '@shopify/flash-list';
import type { DayKey } from '@stickleaf/types';
import { useCallback, useEffect, useRef, useState } from 'react';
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
import { rowsNearest, type TimelineRow } from './timeline-rows';

/** A row with less than this in sight does not count as seen. */
const SLIVER = 40;

export interface ListPosition {
  list: AnimatedRef<FlashListRef<TimelineRow>>;
  scrolled: SharedValue<number>;
  /** The day whose row lies just under the calendar. */
  topDay: DayKey | undefined;
  /** Whether the list has measured its first rows, which it reports to `onLoad`. */
  loaded: boolean;
  onLoad(): void;
  scrollToRow(index: number): void;
  /** Jumps to a day's row, or the nearest, unless it shows between the calendar and `bottom`. */
  bringIntoSight(day: DayKey, bottom: number): void;
}

/**
 * Follows how far the list has scrolled, and moves it. A new `listKey` starts at the top, but a
 * list that is rebuilt after being `hidden` returns to its place.
 */
export function useListPosition(
  rows: readonly TimelineRow[],
  listKey: string,
  hidden: boolean,
): ListPosition {
  const list = useAnimatedRef<FlashListRef<TimelineRow>>();
  const scrolled = useScrollOffset(list);
  const animated = !useReducedMotion();
  const [topDay, setTopDay] = useState<DayKey>();
  const place = useRef<{ index: number; viewOffset: number }>(null);
  const [loadedKey, setLoadedKey] = useState<string>();
  const loaded = loadedKey === listKey && !hidden;
  if (loadedKey !== undefined && !loaded) setLoadedKey(undefined);

  useEffect(() => {
    place.current = null;
    scrolled.set(0);
  }, [scrolled, listKey]);

  const topOfRow = useCallback(
    (index: number) =>
      (list.current?.getLayout(index)?.y ?? Infinity) + (list.current?.getFirstItemOffset() ?? 0),
    [list],
  );

  const notePlace = useCallback(
    (offset: number) => {
      if (!loaded) return;
      const index = rows.findIndex((_, at) => topOfRow(at + 1) > offset + FOLDED_EDGE + SLIVER);
      place.current = { index, viewOffset: offset - topOfRow(index) };
      setTopDay(rows[index]?.date.day);
    },
    [loaded, rows, topOfRow],
  );
  useAnimatedReaction(
    () => scrolled.get(),
    (offset) => scheduleOnRN(notePlace, offset),
  );

  async function onLoad(): Promise<void> {
    if (place.current) await list.current?.scrollToIndex({ ...place.current, animated: false });
    setLoadedKey(listKey);
  }

  const scrollToRow = useCallback(
    (index: number) =>
      void list.current?.scrollToIndex({ index, animated, viewOffset: -FOLDED_EDGE }),
    [list, animated],
  );

  function bringIntoSight(day: DayKey, bottom: number): void {
    const { first, count } = rowsNearest(rows, day);
    const offset = scrolled.get();
    const seen =
      topOfRow(first) < offset + bottom - SLIVER &&
      topOfRow(first + count) > offset + FOLDED_EDGE + SLIVER;
    if (!seen)
      void list.current?.scrollToIndex({ index: first, animated: false, viewOffset: -FOLDED_EDGE });
  }

  return { list, scrolled, topDay, loaded, onLoad, scrollToRow, bringIntoSight };
}
