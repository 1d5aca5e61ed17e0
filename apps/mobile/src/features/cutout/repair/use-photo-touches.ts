import type { Point, Size } from '@stickleaf/types';
import { useCallback, type WheelEvent } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type ManualGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { distance } from '../../../shared/stickers/plane.worklet';
import { moved, pinchOf, toPhoto, windowOf, type Move, type Viewport } from '../viewport.worklet';

/** In points. A finger that strays further is dragging. */
const TAP_SLOP = 16;
const WHEEL_TURN_TO_DOUBLE = 300;

interface Options {
  photo: Size;
  stage: Size;
  /** Read once, so that a stage that changes size keeps the user's zoom. */
  opening: Viewport;
  /** What dragging one finger does. With "pan", only a tap leaves a trail. */
  drag: 'box' | 'paint' | 'pan';
  enabled: boolean;
  onTrail(points: Point[], scale: number): void;
}

export interface PhotoTouches {
  gesture: ManualGesture;
  viewport: SharedValue<Viewport>;
  /** The last finger's path, in the photo's pixels. It stays until it is cleared. */
  trail: SharedValue<Point[]>;
  /** Spares a trail that is still being drawn. */
  clearTrail(): void;
  onWheel(event: WheelEvent): void;
}

/** One finger leaves a trail on the photo. Two zoom and move it, and call the trail off. */
export function usePhotoTouches({
  photo: { width, height },
  stage,
  opening,
  drag,
  enabled,
  onTrail,
}: Options): PhotoTouches {
  const viewport = useSharedValue(opening);
  const trail = useSharedValue<Point[]>([]);
  const fingers = useSharedValue<TouchData[]>([]);

  function moveView(move: Move): void {
    'worklet';
    viewport.set(moved(viewport.get(), move, { width, height }, stage));
  }

  function startTrail(finger: Point): void {
    'worklet';
    const inMargin = Math.abs(finger.x - stage.width / 2) > windowOf(stage).width / 2;
    // A box may begin beside the photo, but nothing should change a part that is out of sight.
    if (drag === 'box' || !inMargin) trail.set([toPhoto(viewport.get(), finger)]);
  }

  function follow(from: Point, to: Point): void {
    'worklet';
    const start = trail.get()[0];
    const point = toPhoto(viewport.get(), to);
    if (drag !== 'pan') {
      if (start) trail.set([...trail.get(), point]);
    } else if (!start || distance(start, point) * viewport.get().scale > TAP_SLOP) {
      trail.set([]);
      moveView({ from, to, zoom: 1 });
    }
  }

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
      trail.set([]);
      if (down[0] && !down[1]) startTrail(down[0]);
      manager.activate();
    })
    .onTouchesMove(({ changedTouches }) => {
      const before = fingers.get();
      const after = before.map((last) => changedTouches.find(({ id }) => id === last.id) ?? last);
      fingers.set(after);
      if (before[0] && before[1] && after[0] && after[1]) {
        moveView(pinchOf([before[0], before[1]], [after[0], after[1]]));
      } else if (before[0] && after[0]) {
        follow(before[0], after[0]);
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

  function onWheel({ deltaY, nativeEvent }: WheelEvent): void {
    const pointer = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
    moveView({ from: pointer, to: pointer, zoom: 2 ** (-deltaY / WHEEL_TURN_TO_DOUBLE) });
  }

  return { gesture, viewport, trail, clearTrail, onWheel };
}
