import {
  useBottomSheet,
  useGestureEventsHandlersDefault,
  type GestureEventsHandlersHookType,
} from '@gorhom/bottom-sheet';
import { useCallback } from 'react';

/** Of the sheet's height. */
const CLOSING_PULL = 0.2;
const CLOSING_VELOCITY = 5000;

/** By itself the sheet springs back from any slow pull that stops short of halfway. */
export function useEasyClosing(): ReturnType<GestureEventsHandlersHookType> {
  const { handleOnEnd: release, ...handlers } = useGestureEventsHandlersDefault();
  const { animatedIndex } = useBottomSheet();
  const handleOnEnd = useCallback<typeof release>(
    (source, event) => {
      'worklet';
      const closing = animatedIndex.get() < -CLOSING_PULL && event.velocityY >= 0;
      release(source, closing ? { ...event, velocityY: CLOSING_VELOCITY } : event);
    },
    [release, animatedIndex],
  );
  return { ...handlers, handleOnEnd };
}
