'worklet';

import type { Point } from '@stickleaf/types';
import { distance, nearestInShape, thicknessOf } from '../../../shared/stickers/plane.worklet';
import { isInFrame } from './frame.worklet';
import { toArtwork } from './geometry.worklet';
import type { PosedShape, Stage } from './stage';

/** By the item's real shape, widened where that is too small or thin for a finger. */
function isHit(item: PosedShape, point: Point, stage: Stage): boolean {
  if (!isInFrame(item, point, stage)) return false;
  const { shape, pose } = item;
  const scale = pose.scale * stage.pointsPerUnit;
  const local = toArtwork(point, pose, stage);
  const slack = Math.max(0, stage.touchTarget - thicknessOf(shape.rings) * scale) / 2;
  return distance(local, nearestInShape(shape.rings, local)) * scale <= slack;
}

/** The item that shows at this point. `items` run from the bottom up. */
export function itemAt(
  items: readonly PosedShape[],
  point: Point,
  stage: Stage,
): PosedShape | undefined {
  return items.findLast((item) => isHit(item, point, stage));
}

/** Like `itemAt`, but the selected item counts as topmost, and owns the paper in its frame. */
export function itemToDrag(
  items: readonly PosedShape[],
  selected: PosedShape | undefined,
  point: Point,
  stage: Stage,
): PosedShape | undefined {
  if (selected && isHit(selected, point, stage)) return selected;
  const inFrame = selected && isInFrame(selected, point, stage);
  return itemAt(items, point, stage) ?? (inFrame ? selected : undefined);
}
