'worklet';

import type { Point, Size } from '@stickleaf/types';
import { distance } from '../../../shared/stickers/plane.worklet';
import { clampToArea, toArtwork, toPage } from './geometry.worklet';
import type { Area, PosedShape, Stage } from './stage';

const FRAME_PADDING = 6;

/** The selection frame's size, in points. It keeps the handle clear of even the smallest item. */
export function frameSize({ shape, pose }: PosedShape, stage: Stage): Size {
  const scale = pose.scale * stage.pointsPerUnit;
  return {
    width: Math.max(stage.touchTarget, shape.width * scale) + 2 * FRAME_PADDING,
    height: Math.max(stage.touchTarget, shape.height * scale) + 2 * FRAME_PADDING,
  };
}

function halfFrameInUnits(item: PosedShape, stage: Stage): Point {
  const { width, height } = frameSize(item, stage);
  const scale = item.pose.scale * stage.pointsPerUnit;
  return { x: width / scale / 2, y: height / scale / 2 };
}

export function isInFrame(item: PosedShape, point: Point, stage: Stage): boolean {
  const half = halfFrameInUnits(item, stage);
  const local = toArtwork(point, item.pose, stage);
  return Math.abs(local.x) <= half.x && Math.abs(local.y) <= half.y;
}

/** Clockwise from the top right. */
export function frameCorners(item: PosedShape, stage: Stage): Point[] {
  const { x, y } = halfFrameInUnits(item, stage);
  const corners = [
    { x, y: -y },
    { x, y },
    { x: -x, y },
    { x: -x, y: -y },
  ];
  return corners.map((corner) => toPage(corner, item.pose, stage));
}

/** The handle takes the first corner that lies in the area, or else comes as near one as it can. */
export function handlePoint(item: PosedShape, stage: Stage, area: Area): Point {
  const overshoot = (corner: Point): number => distance(corner, clampToArea(corner, area));
  const best = frameCorners(item, stage).reduce((first, second) =>
    overshoot(second) < overshoot(first) ? second : first,
  );
  return clampToArea(best, area);
}
