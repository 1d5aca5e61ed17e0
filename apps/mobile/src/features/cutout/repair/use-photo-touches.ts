import type { Point, Size } from '@stickleaf/types';
import { useCallback, useEffect } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type ManualGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { fitting, pinched, toPhoto, type Viewport } from '../viewport.worklet';

export interface PhotoTouches {
  gesture: ManualGesture;
  viewport: SharedValue<Viewport>;
  /** The last finger's path, in the photo's pixels. It stays until it is cleared. */
  trail: SharedValue<Point[]>;
  /** Spares a trail that is still being drawn. */
  clearTrail(): void;
}

/** One finger leaves a trail on the photo. Two zoom and move it, and call the trail off. */
export function usePhotoTouches(
  { width, height }: Size,
  stage: Size,
  onTrail: (points: Point[], scale: number) => void,
  enabled = true,
): PhotoTouches {
  const viewport = useSharedValue(fitting({ width, height }, stage, 0));
  const trail = useSharedValue<Point[]>([]);
  const fingers = useSharedValue<TouchData[]>([]);
  useEffect(
    () => viewport.set(fitting({ width, height }, stage, 0)),
    [height, stage, viewport, width],
  );

  function forget({ changedTouches }: GestureTouchEvent): void {
    'worklet';
    fingers.set(fingers.get().filter(({ id }) => !changedTouches.some((touch) => touch.id === id)));
  }

  const gesture = Gesture.Manual()
    .enabled(enabled)
    .onTouchesDown((event, manager) => {
      forget(event);
      const down = [...fingers.get(), ...event.changedTouches];
      fingers.set(down);
      trail.set(down.length === 1 ? down.map((finger) => toPhoto(viewport.get(), finger)) : []);
      manager.activate();
    })
    .onTouchesMove(({ changedTouches }) => {
      const before = fingers.get();
      const after = before.map((last) => changedTouches.find(({ id }) => id === last.id) ?? last);
      fingers.set(after);
      if (before[0] && before[1] && after[0] && after[1]) {
        viewport.set(
          pinched(
            viewport.get(),
            [before[0], before[1]],
            [after[0], after[1]],
            { width, height },
            stage,
          ),
        );
      } else if (after[0] && trail.get().length > 0) {
        trail.set([...trail.get(), toPhoto(viewport.get(), after[0])]);
      }
    })
    .onTouchesUp((event, manager) => {
      forget(event);
      if (fingers.get().length > 0) return;
      if (trail.get().length > 0) scheduleOnRN(onTrail, trail.get(), viewport.get().scale);
      manager.end();
    })
    .onTouchesCancelled((_, manager) => {
      if (fingers.get().length === 0) return;
      fingers.set([]);
      trail.set([]);
      manager.fail();
    })
    .onFinalize(() => {
      fingers.set([]);
    });

  const clearTrail = useCallback(() => {
    scheduleOnUI(() => {
      'worklet';
      if (fingers.get().length === 0) trail.set([]);
    });
  }, [fingers, trail]);

  return { gesture, viewport, trail, clearTrail };
}
