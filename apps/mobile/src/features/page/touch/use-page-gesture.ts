import type { Pose } from '@stickleaf/types';
import { useEffect } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Scene } from '../use-scene';
import type { PageScroll } from '../use-page-scroll';
import { itemAt } from './hit-test.worklet';
import { travelOf } from './intent.worklet';
import { turnDirection } from './page-turn.worklet';
import { withinReach } from './poses.worklet';
import type { Stroke, Surface } from './stroke';
import { addFinger, beginStroke, heldItem, keepFinger, moveFingers } from './stroke.worklet';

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
function createGesture(options: Options, stroke: SharedValue<Stroke | null>): ManualGesture {
  const { stage, handleArea, browsing, selectedId, writable, onTap, onGrab, onDrop } = options;
  const { drawn, held } = options.scene;
  const { isLeaving, dragBy, release } = options.scroll;

  const readSurface = (): Surface => {
    'worklet';
    const items = writable && !isLeaving() ? drawn.get() : [];
    const selected = items.find(({ id }) => id === selectedId);
    return { stage, items, selected, handleArea, browsing };
  };

  const show = (next: Stroke): void => {
    'worklet';
    if (next.intent === 'turnPage') dragBy(travelOf(next).x / stage.width);
    else if (stroke.get()?.intent === 'turnPage') release(0);
    stroke.set(next);
    const item = heldItem(next, stage);
    if (!item) return;
    if (!held.get()) scheduleOnRN(onGrab, item.id);
    held.set({ ...item, handle: next.grip === 'handle' ? next.fingers[0] : undefined });
  };

  /** A stroke that the system took away keeps its move, but neither taps nor turns the page. */
  const finish = (ending: 'lifted' | 'cancelled'): void => {
    'worklet';
    const last = stroke.get();
    if (!last) return;
    stroke.set(null);
    const item = heldItem(last, stage);
    const [spot] = last.anchors;
    if (item) {
      const pose = withinReach(item, stage);
      drawn.set(drawn.get().map((other) => (other.id === item.id ? { ...other, pose } : other)));
      held.set(null);
      scheduleOnRN(onDrop, item.id, pose);
    } else if (last.intent !== 'tap') {
      release(ending === 'lifted' ? turnDirection(last, performance.now(), stage.width) : 0);
    } else if (spot && ending === 'lifted') {
      scheduleOnRN(onTap, itemAt(readSurface().items, spot, stage)?.id ?? null);
    }
  };

  return (
    Gesture.Manual()
      .withTestId('page')
      .onTouchesDown(({ changedTouches, numberOfTouches }, manager) => {
        if (numberOfTouches === changedTouches.length) {
          finish('cancelled');
          manager.begin();
        }
        for (const finger of changedTouches) {
          const current = stroke.get();
          if (current) show(addFinger(current, finger, readSurface()));
          else show(beginStroke(finger, readSurface(), performance.now()));
        }
      })
      .onTouchesMove(({ changedTouches }, manager) => {
        const current = stroke.get();
        if (!current) return;
        const next = moveFingers(current, changedTouches, readSurface(), performance.now());
        show(next);
        // A tap never activates the gesture, so that the date under it can still be pressed.
        if (next.intent !== 'tap') manager.activate();
      })
      .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
        const current = stroke.get();
        const [kept, alsoKept] =
          current?.fingers.filter(({ id }) => changedTouches.every((up) => up.id !== id)) ?? [];
        if (!kept) finish('lifted');
        else if (!alsoKept && current?.fingers.length === 2) show(keepFinger(current, kept, stage));
        if (numberOfTouches === 0) manager.fail();
      })
      // iOS doesn't finalize a manual gesture whose touches it takes, as for the home swipe.
      .onTouchesCancelled((_, manager) => {
        if (!stroke.get()) return;
        finish('cancelled');
        manager.fail();
      })
      .onFinalize(() => finish('cancelled'))
  );
}

export function usePageGesture(options: Options): ManualGesture {
  const { day, held } = options.scene;
  const stroke = useSharedValue<Stroke | null>(null);

  // If the page is changed by other means in the middle of a drag, the item goes back.
  useEffect(
    () => () => {
      if (stroke.get()?.item) stroke.set(null);
      held.set(null);
    },
    [day, stroke, held],
  );

  return createGesture(options, stroke);
}
