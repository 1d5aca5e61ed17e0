import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  scrollTo,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { restingOffset } from './fold.worklet';
import type { ListPosition } from './use-list-position';

const DRAG_STARTS_AFTER = 8;

interface CalendarDrag {
  gesture: PanGesture;
  onWheel(event: { deltaY: number }): void;
}

/** The calendar lies over the list, so it passes its drags and wheel turns on to it. */
export function useCalendarDrag(
  { list, scrolled }: ListPosition,
  foldDistance: number,
  isDragging: SharedValue<boolean>,
): CalendarDrag {
  const animated = !useReducedMotion();
  const startedAt = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-DRAG_STARTS_AFTER, DRAG_STARTS_AFTER])
        .onStart(() => {
          startedAt.set(scrolled.get());
          isDragging.set(true);
        })
        .onUpdate(({ translationY }) => {
          scrollTo(list, 0, Math.max(0, startedAt.get() - translationY), false);
        })
        .onEnd(({ translationY, velocityY }) => {
          const offset = restingOffset(startedAt.get() - translationY, -velocityY, foldDistance);
          scrollTo(list, 0, offset, animated);
          // A mouse ends its drag with a click on the date under it, in this same frame.
          requestAnimationFrame(() => isDragging.set(false));
        }),
    [list, scrolled, foldDistance, animated, startedAt, isDragging],
  );

  const onWheel: CalendarDrag['onWheel'] = ({ deltaY }) =>
    list.current?.scrollToOffset({ offset: scrolled.get() + deltaY, animated: false });

  return { gesture, onWheel };
}
