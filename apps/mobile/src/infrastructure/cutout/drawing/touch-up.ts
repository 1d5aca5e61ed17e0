import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Box, BrushTouch, Mask, Point, Ring, Size, TapTouch } from '@stickleaf/types';
import {
  boundsOf,
  intersection,
  isAlike,
  longSide,
  overlaps,
  padded,
  wholeOf,
  withLongSide,
} from '../shapes/boxes';
import { areaOf, contains, withoutCrumbs } from '../shapes/rings';
import { spreadTap } from '../shapes/spread-tap';
import { trace, type Raster } from '../shapes/trace';
import type { Painter } from './painter';
import { rgbaOf, sizeOf, traceDrawing } from './pixels';
import { ClipOp } from './skia-api';

const EDIT_SIDE = 768;
const CELLS_PER_BRUSH = 16;
/** A tap works on a grid, with this many cells along the photo at no zoom. */
const CELLS_PER_PHOTO = 160;
/** The rest are in cells. */
const TAP_RANGE = 100;
const PART_OVERLAP = 0.75;
const SEAM_BLUR = 1.2;
const SEAM_WIDTH = 5;

/** Draws over a shape and traces it anew, finely enough to leave the rest where it was. */
function redraw(
  painter: Painter,
  photo: Size,
  rings: Ring[],
  change: Box,
  drawChange: (canvas: SkCanvas) => void,
): Ring[] {
  const farCorner = { x: change.x + change.width, y: change.y + change.height };
  const bounds = boundsOf([...rings.flat(), change, farCorner]);
  const frame = intersection(padded(bounds, longSide(bounds) / 100), wholeOf(photo));
  const draw = (canvas: SkCanvas): void => {
    painter.fill(canvas, rings);
    drawChange(canvas);
  };
  return traceDrawing(painter, { ...withLongSide(frame, EDIT_SIDE), frame }, draw, { step: 1 });
}

function gridOver(frame: Box, cell: number): Raster {
  return { ...withLongSide(frame, longSide(frame) / cell), frame };
}

export function applyBrush(
  painter: Painter,
  photo: Size,
  mask: Mask,
  { tool, points, width }: BrushTouch,
): Mask {
  const change = padded(boundsOf(points), width);
  if (!overlaps(change, wholeOf(photo))) return mask;
  // The first point is doubled, so that a touch that never moved still leaves a dot.
  const stroke = painter.path([[...points.slice(0, 1), ...points]], false);
  const rings = redraw(painter, photo, mask.rings, change, (canvas) =>
    canvas.drawPath(stroke, painter.white({ strokeWidth: width, erase: tool === 'erase' })),
  );
  if (tool === 'add') return { ...mask, rings };
  const area = traceDrawing(painter, gridOver(change, width / CELLS_PER_BRUSH), (canvas) =>
    canvas.drawPath(stroke, painter.white({ strokeWidth: width })),
  );
  return { ...mask, rings, erased: [...(mask.erased ?? []), area] };
}

function partUnder(
  painter: Painter,
  image: SkImage,
  { rings, pass }: Mask,
  barred: Ring[][],
  point: Point,
  grid: Raster,
): Ring[] {
  const whole = wholeOf(sizeOf(image));
  const photo = painter.render(grid, (canvas) => painter.stretch(canvas, image, whole));
  // A part that is being added stops at the subject, so what is barred is drawn as subject.
  const subject = painter.render(grid, (canvas) => {
    for (const shape of [rings, ...barred]) painter.fill(canvas, shape);
  });
  const scene = { grid, photo: rgbaOf(photo), subject: rgbaOf(subject), pass };
  return trace(spreadTap(scene, point, !contains(rings, point)), grid);
}

export function applyTap(
  painter: Painter,
  image: SkImage,
  mask: Mask,
  { point, zoom }: TapTouch,
): Mask {
  const { rings, erased = [] } = mask;
  const erase = contains(rings, point);
  const barred = erase ? [] : erased.filter((area) => !contains(area, point));
  const photo = wholeOf(sizeOf(image));
  const cell = longSide(photo) / CELLS_PER_PHOTO / zoom;
  const range = intersection(padded(boundsOf([point]), TAP_RANGE * cell), photo);
  const part = partUnder(painter, image, mask, barred, point, gridOver(range, cell));
  if (part.length === 0) return mask;

  // The join is smoothed only near the part, so that brush strokes elsewhere stay exact.
  const change = padded(boundsOf(part.flat()), SEAM_WIDTH * cell);
  const nearPart = traceDrawing(painter, gridOver(change, cell), (canvas) =>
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
  const joined = redraw(painter, photo, rings, change, (canvas) => {
    canvas.clipPath(painter.path(nearPart), ClipOp.Intersect, false);
    for (const area of barred) canvas.clipPath(painter.path(area), ClipOp.Difference, false);
    canvas.drawPaint(painter.white({ erase: true }));
    painter.fill(canvas, smoothed);
  });

  // Adding can leave small holes behind, and taking away small islands.
  const earlier = rings.map(boundsOf);
  const barredBoxes = barred.flat().map(boundsOf);
  function isLeftBehind(ring: Ring): boolean {
    const bounds = boundsOf(ring);
    return (
      areaOf(ring) > 0 === erase &&
      overlaps(bounds, change) &&
      !earlier.some((box) => isAlike(box, bounds, SEAM_BLUR * cell)) &&
      !barredBoxes.some((box) => overlaps(box, bounds))
    );
  }
  return {
    ...mask,
    rings: withoutCrumbs(joined, isLeftBehind),
    erased: erase ? [...erased, part] : barred,
  };
}
