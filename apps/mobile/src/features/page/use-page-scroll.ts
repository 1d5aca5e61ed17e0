import { duration } from '@stickleaf/tokens';
import { useLayoutEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../shared/stickers/plane.worklet';

const SLIDE = { duration: duration.slow, easing: Easing.bezier(0.2, 0.7, 0.3, 1) };

export interface PageScroll {
  /** The page number at the screen's left edge; fractional during a turn. */
  position: SharedValue<number>;
  /** Whether a swipe has turned to a page that React hasn't opened yet. */
  isLeaving(): boolean;
  dragBy(pageWidths: number): void;
  release(direction: number): void;
}

/** Slides the pages under a finger, and to whichever page is opened. Its functions are worklets. */
export function usePageScroll(openNumber: number, onTurn: (to: number) => void): PageScroll {
  const position = useSharedValue(openNumber);
  const resting = useSharedValue(openNumber);
  const caughtAt = useSharedValue<number | null>(null);

  useLayoutEffect(() => {
    const jump = Math.abs(resting.get() - openNumber);
    if (jump === 0) return;
    resting.set(openNumber);
    position.set(jump === 1 ? withTiming(openNumber, SLIDE) : openNumber);
  }, [openNumber, position, resting]);

  return {
    position,
    isLeaving: () => {
      'worklet';
      return resting.get() !== openNumber;
    },
    dragBy: (pageWidths) => {
      'worklet';
      const from = caughtAt.get() ?? position.get();
      caughtAt.set(from);
      position.set(clamp(from - pageWidths, resting.get() - 1, resting.get() + 1));
    },
    release: (direction) => {
      'worklet';
      const target = resting.get() + direction;
      resting.set(target);
      caughtAt.set(null);
      position.set(withTiming(target, SLIDE));
      if (direction !== 0) scheduleOnRN(onTurn, target);
    },
  };
}
