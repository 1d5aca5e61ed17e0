'worklet';

import type { Point, Pose } from '@stickleaf/types';
import {
  clamp,
  difference,
  distance,
  midpointOf,
  nearestInShape,
  turnAndScale,
} from '../../../shared/stickers/plane.worklet';
import { centreOnPage, clampToArea, toArtwork, toPage } from './geometry.worklet';
import type { Area, PosedShape, Stage } from './stage';

type Span = readonly [Point, Point];

export function movedBy(pose: Pose, shift: Point, stage: Stage): Pose {
  return { ...pose, x: pose.x + shift.x / stage.width, y: pose.y + shift.y / stage.height };
}

export function scaledAndTurned(pose: Pose, factor: number, angle: number, stage: Stage): Pose {
  const rotation = pose.rotation + angle;
  return {
    ...pose,
    scale: clamp(pose.scale * factor, stage.minScale, stage.maxScale),
    rotation: Math.atan2(Math.sin(rotation), Math.cos(rotation)),
  };
}

function directionOf([from, to]: Span): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Scales and turns an item where it lies, as much as the span has grown and turned. */
export function stretchedLike(pose: Pose, before: Span, now: Span, stage: Stage): Pose {
  const factor = distance(now[0], now[1]) / Math.max(1, distance(before[0], before[1]));
  return scaledAndTurned(pose, factor, directionOf(now) - directionOf(before), stage);
}

/** Keeps the two points of the item that the fingers took hold of under those fingers. */
export function followPinch(pose: Pose, before: Span, now: Span, stage: Stage): Pose {
  const stretched = stretchedLike(pose, before, now, stage);
  const arm = turnAndScale(
    difference(midpointOf(before), centreOnPage(pose, stage)),
    stretched.rotation - pose.rotation,
    stretched.scale / pose.scale,
  );
  const pivot = midpointOf(now);
  return { ...stretched, x: (pivot.x + arm.x) / stage.width, y: (pivot.y + arm.y) / stage.height };
}

/** The corner handle scales and turns an item about its centre. */
export function followHandle(pose: Pose, before: Point, now: Point, stage: Stage): Pose {
  const centre = centreOnPage(pose, stage);
  return stretchedLike(pose, [centre, before], [centre, now], stage);
}

function shiftToTouch(area: Area, { shape, pose }: PosedShape, stage: Stage): Point {
  const target = toArtwork(clampToArea(centreOnPage(pose, stage), area), pose, stage);
  const nearest = nearestInShape(shape.rings, target);
  if (nearest === target) return { x: 0, y: 0 };
  const onPage = toPage(nearest, pose, stage);
  return difference(onPage, clampToArea(onPage, area));
}

/** Where a dropped item rests: its centre on the page, and part of it clear of every button. */
export function withinReach(item: PosedShape, stage: Stage): Pose {
  const pose = { ...item.pose, x: clamp(item.pose.x, 0, 1), y: clamp(item.pose.y, 0, 1) };
  const shortest = stage.clearAreas
    .map((area) => shiftToTouch(area, { ...item, pose }, stage))
    .reduce((best, shift) =>
      Math.hypot(shift.x, shift.y) < Math.hypot(best.x, best.y) ? shift : best,
    );
  return movedBy(pose, shortest, stage);
}
