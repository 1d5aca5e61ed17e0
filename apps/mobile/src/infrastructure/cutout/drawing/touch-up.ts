import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Box, BrushTouch, Mask, Ring, Size, TapTouch } from '@stickleaf/types';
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
import { spreadTap, T } from '../shapes/spread-tap';
import { trace, type Raster } from '../shapes/trace';
import type { Painter } from './painter';
import { rgbaOf, sizeOf, traceDrawing } from './pixels';
import { ClipOp } from './skia-api';

const EDIT_SIDE = 768;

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
    canvas.drawPath(painter.path(rings), painter.white());
    canvas.drawPath(stroke, painter.white({ strokeWidth: width, erase: tool === 'erase' }));
  });
  // A speck missed between two strokes is hard to see here, and a blot once it is outlined.
  return withoutRings(
    painted,
    (ring) => Math.abs(areaOf(ring)) < width ** 2 / 4 && overlaps(boundsOf(ring), change),
  );
}

export function applyTap(
  painter: Painter,
  image: SkImage,
  { rings, pass }: Mask,
  { point, zoom }: TapTouch,
): Ring[] {
  const photo = wholeOf(sizeOf(image));
  const cell = longSide(photo) / T.cells / zoom;
  const frame = intersection(padded(boundsOf([point]), cell / T.step), photo);
  const grid = { ...withLongSide(frame, longSide(frame) / cell), frame };
  const subject = painter.path(rings);
  const drawSubject = (canvas: SkCanvas): void => canvas.drawPath(subject, painter.white());

  const adding = !contains(rings, point);
  const rgba = rgbaOf(painter.render(grid, (canvas) => painter.stretch(canvas, image, photo)));
  const coverage = rgbaOf(painter.render(grid, drawSubject));
  const part = trace(spreadTap({ raster: grid, rgba, coverage, pass }, point, adding), grid);
  if (part.length === 0) return rings;

  const partPath = painter.path(part);
  const change = padded(boundsOf(part.flat()), 5 * cell);
  const raster = rasterAround(rings, change, photo);
  const coarse = {
    ...withLongSide(raster.frame, Math.min(400, (2 * longSide(raster.frame)) / cell)),
    frame: raster.frame,
  };
  const smooth = traceDrawing(painter, coarse, (canvas) => {
    canvas.saveLayer(painter.blur(T.blur * cell));
    drawSubject(canvas);
    painter.fillGrown(canvas, partPath, T.grow * cell, !adding);
    canvas.restore();
  });
  const surroundings = traceDrawing(painter, grid, (canvas) =>
    painter.fillGrown(canvas, partPath, 5 * cell),
  );
  const joined = traceDrawing(painter, raster, (canvas) => {
    drawSubject(canvas);
    canvas.clipPath(painter.path(surroundings), ClipOp.Intersect, false);
    canvas.drawPaint(painter.white({ erase: true }));
    canvas.drawPath(painter.path(smooth), painter.white());
  });
  return withoutCrumbs(
    joined,
    (ring) => contains([ring], point) || !overlaps(boundsOf(ring), change),
  );
}
