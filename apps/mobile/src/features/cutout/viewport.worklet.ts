'worklet';

import type { Box, Point, Size } from '@stickleaf/types';
import { clamp, distance, midpointOf } from '../../shared/stickers/plane.worklet';

const MOST_ZOOM = 8;
const MOST_OPENING_ZOOM = 4;
/** Of the subject's long side. A part that the cutout lost lies there. */
const SUBJECT_PADDING = 0.4;
/** In points. Nearer the screen's sides, Android takes a drag for its back swipe. */
const SIDE_MARGIN = 28;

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

/** The part of the stage that shows the photo while it is repaired. */
export function windowOf(stage: Size): Box {
  return { x: SIDE_MARGIN, y: 0, width: stage.width - 2 * SIDE_MARGIN, height: stage.height };
}

export function wholeView(photo: Size, stage: Size): Viewport {
  return fitting(photo, stage, SIDE_MARGIN);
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

/** The subject and its surroundings, with as much of the window filled as the photo allows. */
export function subjectView(subject: Box, photo: Size, stage: Size): Viewport {
  const padding = SUBJECT_PADDING * Math.max(subject.width, subject.height);
  const corners = [
    { x: subject.x - padding, y: subject.y - padding },
    { x: subject.x + subject.width + padding, y: subject.y + subject.height + padding },
  ];
  const part = boxOfDrag(corners, photo);
  const scale = Math.min(
    fitting(part, stage, SIDE_MARGIN).scale,
    wholeView(photo, stage).scale * MOST_OPENING_ZOOM,
  );
  const place = (middle: number, side: number, room: number): number => {
    const spare = room - side * scale;
    return spare > 0 ? spare / 2 : clamp(room / 2 - middle * scale, spare, 0);
  };
  return {
    x: SIDE_MARGIN + place(part.x + part.width / 2, photo.width, windowOf(stage).width),
    y: place(part.y + part.height / 2, photo.height, stage.height),
    scale,
  };
}

/** What a drag, a pinch or a wheel asks for: to bring one point to another, and zoom about it. */
export interface Move {
  from: Point;
  to: Point;
  zoom: number;
}

export function pinchOf(from: [Point, Point], to: [Point, Point]): Move {
  const spread = (pair: [Point, Point]): number => Math.max(1, distance(pair[0], pair[1]));
  return { from: midpointOf(from), to: midpointOf(to), zoom: spread(to) / spread(from) };
}

/** Zooms out no further than the whole photo, and keeps the photo over the stage's centre. */
export function moved(viewport: Viewport, move: Move, photo: Size, stage: Size): Viewport {
  const whole = wholeView(photo, stage);
  const scale = Math.min(viewport.scale * move.zoom, whole.scale * MOST_ZOOM);
  if (scale < whole.scale) return whole;
  const held = toPhoto(viewport, move.from);
  const place = (finger: number, pixel: number, side: number, room: number): number =>
    clamp(finger - pixel * scale, room / 2 - side * scale, room / 2);
  return {
    x: place(move.to.x, held.x, photo.width, stage.width),
    y: place(move.to.y, held.y, photo.height, stage.height),
    scale,
  };
}
