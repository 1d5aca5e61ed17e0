import type { Pose } from '@stickleaf/types';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Scene } from '../use-scene';
import type { PageScroll } from '../use-page-scroll';
import { itemAt } from './hit-test.worklet';
import { turnDirection } from './page-turn.worklet';
import { withinReach } from './poses.worklet';
import {
  addFinger,
  beginStroke,
  heldItem,
  keepFinger,
  moveFingers,
  travelOf,
  type Stroke,
  type Surface,
} from './stroke.worklet';

interface Options extends Omit<Surface, 'items' | 'selected'> {
  scene: Scene;
  scroll: PageScroll;
  selectedId: string | null;
  writable: boolean;
  onTap(id: string | null): void;
  onGrab(id: string): void;
  onDrop(id: string, pose: Pose): void;
}

/**
 * The page's one gesture, on the UI thread. It reads the touch points themselves, because the
 * stock pan and pinch swallow the first part of each finger's travel.
 */
export function usePageGesture(options: Options): ManualGesture {
  const { stage, handleArea, browsing, selectedId, writable, onTap, onGrab, onDrop } = options;
  const { drawn, held } = options.scene;
  const { isLeaving, dragBy, release } = options.scroll;
  const stroke = useSharedValue<Stroke | null>(null);

  const readSurface = (): Surface => {
    'worklet';
    const items = writable && !isLeaving() ? drawn.get() : [];
    const selected = items.find(({ id }) => id === selectedId);
    return { stage, items, selected, handleArea, browsing };
  };

  const show = (next: Stroke): void => {
    'worklet';
    stroke.set(next);
    const item = heldItem(next, stage);
    if (item) {
      if (!held.get()) scheduleOnRN(onGrab, item.id);
      held.set({ ...item, handle: next.byHandle ? next.fingers[0] : undefined });
    } else if (next.intent === 'turnPage') {
      dragBy(travelOf(next).x / stage.width);
    }
  };

  const finish = (last: Stroke, cancelled: boolean): void => {
    'worklet';
    stroke.set(null);
    const item = heldItem(last, stage);
    const [spot] = last.anchors;
    if (item) {
      const pose = withinReach(item, stage);
      drawn.set(drawn.get().map((other) => (other.id === item.id ? { ...other, pose } : other)));
      held.set(null);
      scheduleOnRN(onDrop, item.id, pose);
    } else if (last.intent !== 'tap') {
      const travel = cancelled || last.intent === 'nothing' ? 0 : travelOf(last).x;
      release(turnDirection(travel, Date.now() - last.startedAt, stage.width));
    } else if (spot && !cancelled) {
      scheduleOnRN(onTap, itemAt(readSurface().items, spot, stage)?.id ?? null);
    }
  };

  return Gesture.Manual()
    .onTouchesDown(({ changedTouches }, manager) => {
      if (!stroke.get()) manager.begin();
      for (const finger of changedTouches) {
        const current = stroke.get();
        const surface = readSurface();
        show(
          current ? addFinger(current, finger, surface) : beginStroke(finger, surface, Date.now()),
        );
      }
    })
    .onTouchesMove(({ changedTouches }, manager) => {
      const current = stroke.get();
      if (!current) return;
      const next = moveFingers(current, changedTouches, readSurface(), Date.now());
      show(next);
      // A tap never activates the gesture, so that the date under it can still be pressed.
      if (next.intent !== 'tap') manager.activate();
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
      const current = stroke.get();
      if (current) {
        const staying = current.fingers.filter(({ id }) =>
          changedTouches.every((up) => up.id !== id),
        );
        if (!staying[0]) finish(current, false);
        else if (staying.length < current.fingers.length)
          show(keepFinger(current, staying[0], stage));
      }
      if (numberOfTouches === 0) manager.fail();
    })
    .onFinalize(() => {
      const interrupted = stroke.get();
      if (interrupted) finish(interrupted, true);
    });
}
