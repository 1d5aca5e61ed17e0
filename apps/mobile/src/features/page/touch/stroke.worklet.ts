'worklet';

import type { Pose } from '@stickleaf/types';
import { difference, distance, midpointOf } from '../../../shared/stickers/plane.worklet';
import { handlePoint, isInFrame } from './frame.worklet';
import { itemAt, itemToDrag } from './hit-test.worklet';
import { DECISIVE_TRAVEL, intentOf, travelOf } from './intent.worklet';
import { TRAIL_MS } from './page-turn.worklet';
import { followHandle, followPinch, movedBy, stretchedLike } from './poses.worklet';
import type { PosedShape, Stage } from './stage';
import type { Finger, Stroke, Surface } from './stroke';

export function beginStroke(finger: Finger, surface: Surface, now: number): Stroke {
  const { stage, items, selected, handleArea } = surface;
  const byHandle =
    selected !== undefined &&
    distance(finger, handlePoint(selected, stage, handleArea)) <= stage.touchTarget / 2;
  return {
    intent: 'tap',
    item: byHandle ? selected : itemToDrag(items, selected, finger, stage),
    grip: byHandle ? 'handle' : 'direct',
    anchors: [finger],
    fingers: [finger],
    startedAt: now,
    trail: [{ x: finger.x, at: now }],
  };
}

function poseUnderFingers({ anchors, fingers, grip }: Stroke, pose: Pose, stage: Stage): Pose {
  const [firstAnchor, secondAnchor] = anchors;
  const [first, second] = fingers;
  if (!firstAnchor || !first) return pose;
  if (secondAnchor && second) {
    const follow = grip === 'afar' ? stretchedLike : followPinch;
    return follow(pose, [firstAnchor, secondAnchor], [first, second], stage);
  }
  return grip === 'handle'
    ? followHandle(pose, firstAnchor, first, stage)
    : movedBy(pose, difference(firstAnchor, first), stage);
}

/** The item that the stroke is moving, where the fingers have it now. */
export function heldItem(stroke: Stroke, stage: Stage): PosedShape | undefined {
  const { intent, item } = stroke;
  if (intent !== 'moveItem' || !item) return undefined;
  return { ...item, pose: poseUnderFingers(stroke, item.pose, stage) };
}

/** Measures afresh from here, so that nothing jumps when a finger lands or lifts. */
function regrip(stroke: Stroke, fingers: Finger[], item: PosedShape | undefined): Stroke {
  const intent = item ? 'moveItem' : 'nothing';
  return { ...stroke, intent, item, grip: 'direct', anchors: fingers, fingers };
}

/** The item under or between two fingers, the selected one first. */
function itemToPinch(first: Finger, second: Finger, surface: Surface): PosedShape | undefined {
  const { stage, items, selected } = surface;
  const spots = [first, second, midpointOf([first, second])];
  if (selected && spots.some((spot) => isInFrame(selected, spot, stage))) return selected;
  return spots.map((spot) => itemAt(items, spot, stage)).find((item) => item !== undefined);
}

/** A second finger may land anywhere, unless the page is well on its way. A third is ignored. */
export function addFinger(stroke: Stroke, finger: Finger, surface: Surface): Stroke {
  const [first, second] = stroke.fingers;
  const turning = stroke.intent === 'turnPage' && Math.abs(travelOf(stroke).x) >= DECISIVE_TRAVEL;
  if (!first || second || turning) return stroke;
  const item = heldItem(stroke, surface.stage) ?? itemToPinch(first, finger, surface);
  const pinch = regrip(stroke, [first, finger], item ?? surface.selected);
  return item ? pinch : { ...pinch, grip: 'afar' };
}

/** For when one of two fingers lifts. */
export function keepFinger(stroke: Stroke, finger: Finger, stage: Stage): Stroke {
  return regrip(stroke, [finger], heldItem(stroke, stage));
}

export function moveFingers(
  stroke: Stroke,
  moved: readonly Finger[],
  surface: Surface,
  now: number,
): Stroke {
  const fingers = stroke.fingers.map(
    (finger) => moved.find(({ id }) => id === finger.id) ?? finger,
  );
  const trail = stroke.trail.filter(({ at }) => now - at <= TRAIL_MS);
  if (fingers[0]) trail.push({ x: fingers[0].x, at: now });
  const next = { ...stroke, fingers, trail };
  return { ...next, intent: intentOf(next, surface, now) };
}
