'worklet';

import type { Point, Pose } from '@stickleaf/types';
import { clamp, difference, turnAndScale } from '../../../shared/stickers/plane.worklet';
import type { Area, Stage } from './stage';

export function clampToArea({ x, y }: Point, area: Area): Point {
  return { x: clamp(x, area.left, area.right), y: clamp(y, area.top, area.bottom) };
}

export function centreOnPage(pose: Pose, stage: Stage): Point {
  return { x: pose.x * stage.width, y: pose.y * stage.height };
}

/** From a point of an item's own artwork to where it lies on the page. */
export function toPage(local: Point, pose: Pose, stage: Stage): Point {
  const centre = centreOnPage(pose, stage);
  const arm = turnAndScale(local, pose.rotation, pose.scale * stage.pointsPerUnit);
  return { x: centre.x + arm.x, y: centre.y + arm.y };
}

export function toArtwork(point: Point, pose: Pose, stage: Stage): Point {
  const arm = difference(centreOnPage(pose, stage), point);
  return turnAndScale(arm, -pose.rotation, 1 / (pose.scale * stage.pointsPerUnit));
}
