'worklet';

import type { Box, Point, Size } from '@stickleaf/types';
import { clamp, distance } from '../../shared/stickers/plane.worklet';

const MOST_ZOOM = 8;

/** Where the photo lies on the stage: its top left corner, and points per pixel. */
export interface Viewport extends Point {
  scale: number;
}

/** Shows this part of the photo as large as it fits, in the stage's centre. */
export function fitting(part: Size & Partial<Point>, stage: Size, sideMargin: number): Viewport {
  const scale = Math.min((stage.width - 2 * sideMargin) / part.width, stage.height / part.height);
  return {
    x: stage.width / 2 - ((part.x ?? 0) + part.width / 2) * scale,
    y: stage.height / 2 - ((part.y ?? 0) + part.height / 2) * scale,
    scale,
  };
}

export function toPhoto(viewport: Viewport, point: Point): Point {
  return { x: (point.x - viewport.x) / viewport.scale, y: (point.y - viewport.y) / viewport.scale };
}

/** The box between a drag's first and last points, as far as it lies on the photo. */
export function boxOfDrag(points: Point[], photo: Size): Box {
  const from = points[0] ?? { x: 0, y: 0 };
  const to = points[points.length - 1] ?? from;
  const x = clamp(Math.min(from.x, to.x), 0, photo.width);
  const y = clamp(Math.min(from.y, to.y), 0, photo.height);
  return {
    x,
    y,
    width: clamp(Math.max(from.x, to.x), 0, photo.width) - x,
    height: clamp(Math.max(from.y, to.y), 0, photo.height) - y,
  };
}

/** Keeps what lay between two fingers between them, and the photo over the stage's centre. */
export function pinched(
  viewport: Viewport,
  from: [Point, Point],
  to: [Point, Point],
  photo: Size,
  stage: Size,
): Viewport {
  const spread = (pair: [Point, Point]): number => Math.max(1, distance(pair[0], pair[1]));
  const middle = (pair: [Point, Point]): Point => ({
    x: (pair[0].x + pair[1].x) / 2,
    y: (pair[0].y + pair[1].y) / 2,
  });
  const whole = fitting(photo, stage, 0);
  const scale = Math.min((viewport.scale * spread(to)) / spread(from), whole.scale * MOST_ZOOM);
  if (scale <= whole.scale) return whole;
  const held = toPhoto(viewport, middle(from));
  const place = (finger: number, pixel: number, side: number, room: number): number =>
    clamp(finger - pixel * scale, room / 2 - side * scale, room / 2);
  return {
    x: place(middle(to).x, held.x, photo.width, stage.width),
    y: place(middle(to).y, held.y, photo.height, stage.height),
    scale,
  };
}
