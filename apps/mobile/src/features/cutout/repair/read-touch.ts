import type { Point, Size, TouchUp } from '@stickleaf/types';

/** In points, so zooming in makes the brush finer. */
export const BRUSH_WIDTH = 26;

/** What a finger's trail means with this tool. A tap that missed the photo means nothing. */
export function readTouch(
  tool: TouchUp['tool'],
  points: Point[],
  scale: number,
  openingScale: number,
  photo: Size,
): TouchUp | null {
  if (tool !== 'tap') return { tool, points, width: BRUSH_WIDTH / scale };
  const point = points[0] as Point;
  const missed = point.x < 0 || point.y < 0 || point.x >= photo.width || point.y >= photo.height;
  // Only the user's own zooming asks for a finer tap.
  return missed ? null : { tool, point, zoom: Math.max(1, scale / openingScale) };
}
