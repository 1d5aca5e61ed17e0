import type { Point, Size, TouchUp } from '@stickleaf/types';
import { fitting } from '../viewport.worklet';

/** Both in points, so zooming in makes the brush finer. */
export const BRUSH_WIDTH = 26;
const TAP_SLOP = 16;

/** What a finger's trail means with this tool. A tap that slid, or missed the photo, means nothing. */
export function readTouch(
  tool: TouchUp['tool'],
  points: Point[],
  scale: number,
  photo: Size,
  stage: Size,
): TouchUp | null {
  if (tool !== 'tap') return { tool, points, width: BRUSH_WIDTH / scale };
  const point = points[0] as Point;
  const slid = points.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) * scale > TAP_SLOP);
  const missed = point.x < 0 || point.y < 0 || point.x >= photo.width || point.y >= photo.height;
  return slid || missed ? null : { tool, point, zoom: scale / fitting(photo, stage, 0).scale };
}
