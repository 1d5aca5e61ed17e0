import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { STICKER_SIDE, type Mask, type Outline, type Ring, type Size } from '@stickleaf/types';
import { boundsOf, longSide, padded, wholeOf, withLongSide } from '../shapes/boxes';
import { areaOf, toOutline, withoutRings } from '../shapes/rings';
import { trace, type Raster } from '../shapes/trace';
import type { Painter } from './painter';
import { rgbaOf, sizeOf, traceDrawing } from './pixels';
import { ClipOp } from './skia-api';

/** A subject with fewer pixels is enlarged, so that its outline at least is crisp. */
const LEAST_STICKER_SIDE = 512;
const OUTLINE_SHARE = 0.03;
/** How far the white reaches over a model's edge, where a fringe of background would show. */
const FRINGE_SHARE = 0.003;

export interface DrawnSticker extends Raster {
  png: Uint8Array;
  outline: Outline;
}

/** `image` shows the whole of `photo`, at any resolution. */
export function drawSticker(
  painter: Painter,
  image: SkImage,
  photo: Size,
  mask: Mask,
): DrawnSticker {
  const bounds = boundsOf(mask.rings.flat());
  const fringeShare = mask.pass ? FRINGE_SHARE : 0;
  const span = longSide(bounds) / (1 - 2 * (OUTLINE_SHARE - fringeShare));
  const [width, fringe] = [span * OUTLINE_SHARE, span * fringeShare];
  const frame = padded(bounds, width - fringe);
  const pixels = (span * longSide(sizeOf(image))) / longSide(photo);
  const size = withLongSide(frame, Math.min(STICKER_SIDE, Math.max(LEAST_STICKER_SIDE, pixels)));

  // Growing by a width too many, then shrinking by one, rounds the notches as a die would.
  const overgrown = painter.path(grow(painter, mask.rings, 2 * width - fringe));
  function drawPaper(canvas: SkCanvas): void {
    canvas.drawPath(overgrown, painter.white());
    canvas.drawPath(overgrown, painter.white({ strokeWidth: 2 * width, erase: true }));
  }

  const subject = painter.path(mask.rings);
  const sticker = painter.render({ ...size, frame }, (canvas) => {
    drawPaper(canvas);
    canvas.save();
    canvas.clipPath(subject, ClipOp.Intersect, true);
    painter.stretch(canvas, image, wholeOf(photo));
    canvas.restore();
    if (fringe > 0) canvas.drawPath(subject, painter.white({ strokeWidth: 2 * fringe }));
  });

  const coarse = withLongSide(size, 128);
  const paper = rgbaOf(painter.render({ ...coarse, frame }, drawPaper));
  const outline = toOutline(trace(paper, { ...coarse, frame: wholeOf(size) }));
  return { ...size, frame, outline, png: sticker.encodeToBytes() };
}

function grow(painter: Painter, rings: Ring[], margin: number): Ring[] {
  const frame = padded(boundsOf(rings.flat()), 1.1 * margin);
  const grown = traceDrawing(painter, { ...withLongSide(frame, 512), frame }, (canvas) =>
    painter.fill(canvas, rings, { margin }),
  );
  // A hole that has nearly closed would come out as a punched dot.
  return withoutRings(grown, (ring) => Math.abs(areaOf(ring)) < margin ** 2);
}
