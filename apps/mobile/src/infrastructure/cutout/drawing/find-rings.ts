import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Box, ModelPass, Ring, Size } from '@stickleaf/types';
import { longSide, wholeOf, withLongSide } from '../shapes/boxes';
import { MODEL_SIDE, toModelInput } from '../shapes/model-tensors';
import { areaOf, withoutCrumbs } from '../shapes/rings';
import { trace } from '../shapes/trace';
import type { Painter } from './painter';
import { rgbaOf, sizeOf, traceDrawing } from './pixels';
import { AlphaType, BlendMode, ColorType } from './skia-api';

const EDGE_PROBABILITY = 0.45;
const SMOOTHING = 2 / MODEL_SIDE;
/** Less than this is a photo with clear corners, not a picture with a clear background. */
const LEAST_CLEAR_SHARE = 0.05;

function mirror(canvas: SkCanvas, { x, width }: Box): void {
  canvas.translate(2 * x + width, 0);
  canvas.scale(-1, 1);
}

export function modelInputFor(
  painter: Painter,
  image: SkImage,
  photo: Size,
  frame: Box,
  mirrored: boolean,
): Float32Array {
  const square = painter.render({ width: MODEL_SIDE, height: MODEL_SIDE, frame }, (canvas) => {
    if (mirrored) mirror(canvas, frame);
    painter.stretch(canvas, image, wholeOf(photo));
  });
  return toModelInput(rgbaOf(square));
}

function toAlphaImage(painter: Painter, { probabilities }: ModelPass): SkImage {
  // Skia turns the floats into bytes, taking each four as one pixel.
  const floats = new Uint8Array(probabilities.slice().buffer);
  const fours = painter.fromPixels(
    floats,
    { width: MODEL_SIDE / 4, height: MODEL_SIDE },
    ColorType.RGBA_F32,
  );
  return painter.fromPixels(
    rgbaOf(fours),
    { width: MODEL_SIDE, height: MODEL_SIDE },
    ColorType.Alpha_8,
  );
}

/** The subject by one pass, or by its mean with a closer one that saw the photo mirrored. */
export function ringsFromModel(painter: Painter, pass: ModelPass, mirrored?: ModelPass): Ring[] {
  const { frame } = mirrored ?? pass;
  const share = painter.white();
  share.setAlphaf(mirrored ? 0.5 : 1);
  share.setBlendMode(BlendMode.Plus);

  function draw(canvas: SkCanvas): void {
    canvas.saveLayer(painter.blur(SMOOTHING * longSide(frame)));
    painter.stretch(canvas, toAlphaImage(painter, pass), pass.frame, share);
    if (mirrored) {
      mirror(canvas, frame);
      painter.stretch(canvas, toAlphaImage(painter, mirrored), frame, share);
    }
    canvas.restore();
  }
  const raster = { ...withLongSide(frame, 400), frame };
  return withoutCrumbs(traceDrawing(painter, raster, draw, 255 * EDGE_PROBABILITY));
}

/** The edge of a picture that has a clear background, or `null` for any other. */
export function ringsFromAlpha(image: SkImage): Ring[] | null {
  if (image.getImageInfo().alphaType === (AlphaType.Opaque as number)) return null;
  const size = sizeOf(image);
  const rings = trace(rgbaOf(image), { ...size, frame: wholeOf(size) });
  const area = rings.reduce((sum, ring) => sum + areaOf(ring), 0);
  return area < (1 - LEAST_CLEAR_SHARE) * size.width * size.height ? rings : null;
}
