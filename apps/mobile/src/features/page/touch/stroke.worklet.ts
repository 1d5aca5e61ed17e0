'worklet';

import type { Point, Pose } from '@stickleaf/types';
import { difference, distance } from '../../../shared/stickers/plane.worklet';
import { handlePoint } from './frame.worklet';
import { itemToDrag } from './hit-test.worklet';
import { followHandle, followPinch, midpointOf, movedBy } from './poses.worklet';
import type { Area, PosedShape, Stage } from './stage';

const TAP_SLOP = 6;
/** A flick covers this many points sideways within this long of landing. */
const FLICK_DISTANCE = 44;
const FLICK_MS = 200;

export interface Finger extends Point {
  id: number;
}

/** What the fingers land on. */
export interface Surface {
  stage: Stage;
  items: readonly PosedShape[];
  selected: PosedShape | undefined;
  handleArea: Area;
  /** On an earlier page a flick turns the page even over an item, so browsing moves nothing. */
  browsing: boolean;
}

/** One touch of the page, from the first finger down to the last one up. */
export interface Stroke {
  /** `maybeFlick` has left its spot, but it is too early to tell a flick from a drag. */
  intent: 'tap' | 'maybeFlick' | 'turnPage' | 'moveItem' | 'nothing';
  startedAt: number;
  /** The item under the fingers, in the pose it had when they were at `anchors`. */
  item: PosedShape | undefined;
  byHandle: boolean;
  anchors: Finger[];
  fingers: Finger[];
}

export function beginStroke(finger: Finger, surface: Surface, now: number): Stroke {
  const { stage, items, selected, handleArea } = surface;
  const byHandle =
    selected !== undefined &&
    distance(finger, handlePoint(selected, stage, handleArea)) <= stage.touchTarget / 2;
  const item = byHandle ? selected : itemToDrag(items, selected, finger, stage);
  return { intent: 'tap', startedAt: now, item, byHandle, anchors: [finger], fingers: [finger] };
}

function poseUnderFingers({ anchors, fingers, byHandle }: Stroke, pose: Pose, stage: Stage): Pose {
  const [firstAnchor, secondAnchor] = anchors;
  const [first, second] = fingers;
  if (!firstAnchor || !first) return pose;
  if (secondAnchor && second) {
    return followPinch(pose, [firstAnchor, secondAnchor], [first, second], stage);
  }
  return byHandle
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
  return { ...stroke, intent, item, byHandle: false, anchors: fingers, fingers };
}

/** A second finger may land anywhere. Further fingers are ignored. */
export function addFinger(stroke: Stroke, finger: Finger, surface: Surface): Stroke {
  const [first, second] = stroke.fingers;
  if (!first || second || stroke.intent === 'turnPage') return stroke;
  const { stage, items, selected } = surface;
  const item =
    heldItem(stroke, stage) ??
    stroke.item ??
    itemToDrag(items, selected, finger, stage) ??
    itemToDrag(items, selected, midpointOf([first, finger]), stage) ??
    selected;
  return regrip(stroke, [first, finger], item);
}

/** For when one of two fingers lifts. */
export function keepFinger(stroke: Stroke, finger: Finger, stage: Stage): Stroke {
  return regrip(stroke, [finger], heldItem(stroke, stage));
}

export function travelOf({ anchors: [anchor], fingers: [finger] }: Stroke): Point {
  return anchor && finger ? difference(anchor, finger) : { x: 0, y: 0 };
}

function intentOf(stroke: Stroke, surface: Surface, now: number): Stroke['intent'] {
  if (stroke.intent !== 'tap' && stroke.intent !== 'maybeFlick') return stroke.intent;
  const { x, y } = travelOf(stroke);
  if (Math.hypot(x, y) <= TAP_SLOP) return stroke.intent;
  if (!stroke.item) return 'turnPage';
  const mayBeFlick =
    surface.browsing &&
    stroke.item.id !== surface.selected?.id &&
    now - stroke.startedAt <= FLICK_MS &&
    Math.abs(x) > 1.5 * Math.abs(y);
  if (!mayBeFlick) return 'moveItem';
  return Math.abs(x) >= FLICK_DISTANCE ? 'turnPage' : 'maybeFlick';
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
  const next = { ...stroke, fingers };
  return { ...next, intent: intentOf(next, surface, now) };
}
