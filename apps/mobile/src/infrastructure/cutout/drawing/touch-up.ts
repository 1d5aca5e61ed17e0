import type { SkImage } from '@shopify/react-native-skia';
import type { Box, BrushTouch, Mask, Point, Ring, Size, TapTouch } from '@stickleaf/types';
import {
  boundsOf,
  intersection,
  longSide,
  overlaps,
  padded,
  wholeOf,
  withLongSide,
} from '../shapes/boxes';
import { areaOf, contains, withoutCrumbs, withoutRings } from '../shapes/rings';
import { spreadTap } from '../shapes/spread-tap';
import { trace, type Raster } from '../shapes/trace';
import type { Painter } from './painter';
import { rgbaOf, sizeOf, traceDrawing } from './pixels';
import { ClipOp } from './skia-api';

const EDIT_SIDE = 768;
/** A tap works on a grid, with this many cells along the photo at no zoom. */
const CELLS_PER_PHOTO = 160;
/** The rest are in cells. */
const TAP_RANGE = 100;
const PART_OVERLAP = 0.75;
const SEAM_BLUR = 1.2;
const SEAM_WIDTH = 5;

/** Fine enough that redrawing and tracing the shape leaves the untouched parts where they were. */
function rasterAround(rings: Ring[], change: Box, photo: Size): Raster {
  const farCorner = { x: change.x + change.width, y: change.y + change.height };
  const bounds = boundsOf([...rings.flat(), change, farCorner]);
  const frame = intersection(padded(bounds, longSide(bounds) / 100), wholeOf(photo));
  return { ...withLongSide(frame, EDIT_SIDE), frame };
}

export function applyBrush(
  painter: Painter,
  photo: Size,
  rings: Ring[],
  { tool, points, width }: BrushTouch,
): Ring[] {
  const change = padded(boundsOf(points), width);
  if (!overlaps(change, wholeOf(photo))) return rings;
  // The first point is doubled, so that a touch that never moved still leaves a dot.
  const stroke = painter.path([[...points.slice(0, 1), ...points]], false);
  const painted = traceDrawing(painter, rasterAround(rings, change, photo), (canvas) => {
    painter.fill(canvas, rings);
    canvas.drawPath(stroke, painter.white({ strokeWidth: width, erase: tool === 'erase' }));
  });
  // A speck missed between two strokes is hard to see here, and a blot once it is outlined.
  return withoutRings(
    painted,
    (ring) => Math.abs(areaOf(ring)) < width ** 2 / 4 && overlaps(boundsOf(ring), change),
  );
}

function partUnder(
  painter: Painter,
  image: SkImage,
  { rings, pass }: Mask,
  point: Point,
  grid: Raster,
): Ring[] {
  const whole = wholeOf(sizeOf(image));
  const photo = painter.render(grid, (canvas) => painter.stretch(canvas, image, whole));
  const subject = painter.render(grid, (canvas) => painter.fill(canvas, rings));
  const scene = { grid, photo: rgbaOf(photo), subject: rgbaOf(subject), pass };
  return trace(spreadTap(scene, point, !contains(rings, point)), grid);
}

export function applyTap(
  painter: Painter,
  image: SkImage,
  mask: Mask,
  { point, zoom }: TapTouch,
): Ring[] {
  const { rings } = mask;
  const photo = wholeOf(sizeOf(image));
  const cell = longSide(photo) / CELLS_PER_PHOTO / zoom;
  const gridOver = (frame: Box, step = cell): Raster => ({
    ...withLongSide(frame, longSide(frame) / step),
    frame,
  });
  const range = intersection(padded(boundsOf([point]), TAP_RANGE * cell), photo);
  const part = partUnder(painter, image, mask, point, gridOver(range));
  if (part.length === 0) return rings;

  const erase = contains(rings, point);
  // The join is smoothed only near the part, so that brush strokes elsewhere stay exact.
  const change = padded(boundsOf(part.flat()), SEAM_WIDTH * cell);
  const nearPart = traceDrawing(painter, gridOver(change), (canvas) =>
    painter.fill(canvas, part, { margin: SEAM_WIDTH * cell }),
  );
  const smoothed = traceDrawing(
    painter,
    gridOver(padded(change, SEAM_WIDTH * cell), cell / 2),
    (canvas) => {
      canvas.saveLayer(painter.blur(SEAM_BLUR * cell));
      painter.fill(canvas, rings);
      painter.fill(canvas, part, { margin: PART_OVERLAP * cell, erase });
      canvas.restore();
    },
  );
  const joined = traceDrawing(painter, rasterAround(rings, change, photo), (canvas) => {
    painter.fill(canvas, rings);
    canvas.clipPath(painter.path(nearPart), ClipOp.Intersect, false);
    canvas.drawPaint(painter.white({ erase: true }));
    painter.fill(canvas, smoothed);
  });
  // Adding can leave small holes behind, and taking away small islands.
  const isLeftBehind = (ring: Ring): boolean =>
    areaOf(ring) > 0 === erase && overlaps(boundsOf(ring), change);
  return withoutCrumbs(joined, isLeftBehind);
}
