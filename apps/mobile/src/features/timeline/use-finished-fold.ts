import { useEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { finishedFold } from './fold.worklet';
import type { ListPosition } from './use-list-position';

/** No one event ends a drag, a flick and a wheel's turn alike, so a pause does. */
const PAUSE_MS = 120;

/** Props for the list, by which it finishes a fold that it has stopped in the middle of. */
export function useFinishedFold(
  { list, scrolled }: ListPosition,
  foldDistance: number,
  isCalendarDragged: SharedValue<boolean>,
): Pick<
  ScrollViewProps,
  `onScroll${'' | 'BeginDrag' | 'EndDrag'}` | `onTouch${'Start' | 'End' | 'Cancel'}`
> {
  const animated = !useReducedMotion();
  // A phone cancels the touch as it begins a drag. A browser reports only the touch.
  const held = useRef({ touch: false, drag: false });
  const motion = useRef({ offset: 0, folding: false });
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function finishIfStillAt(offset: number): void {
    const { touch, drag } = held.current;
    if (touch || drag || isCalendarDragged.get() || Math.abs(scrolled.get() - offset) >= 1) return;
    const finished = finishedFold(offset, motion.current.folding, foldDistance);
    if (finished !== offset) list.current?.scrollToOffset({ offset: finished, animated });
  }

  function awaitPause(): void {
    const { offset } = motion.current;
    clearTimeout(pause.current);
    // A stalled frame is no pause, so the next one gets its chance to scroll.
    pause.current = setTimeout(
      () => requestAnimationFrame(() => finishIfStillAt(offset)),
      PAUSE_MS,
    );
  }

  function hold(by: 'touch' | 'drag', isHeld: boolean): void {
    held.current[by] = isHeld;
    awaitPause();
  }

  return {
    onTouchStart: () => hold('touch', true),
    onTouchEnd: () => hold('touch', false),
    onTouchCancel: () => hold('touch', false),
    onScrollBeginDrag: () => hold('drag', true),
    onScrollEndDrag: () => hold('drag', false),
    onScroll({ nativeEvent }) {
      const [offset, before] = [nativeEvent.contentOffset.y, motion.current.offset];
      if (offset !== before) motion.current = { offset, folding: offset > before };
      awaitPause();
    },
  };
}
