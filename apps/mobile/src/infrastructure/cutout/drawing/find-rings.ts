import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Box, ModelPass, Ring, Size } from '@stickleaf/types';
import { longSide, wholeOf } from '../shapes/boxes';
import { MODEL_SIDE, toAlphaPixels, toModelInput } from '../shapes/model-tensors';
import { areaOf, withoutCrumbs } from '../shapes/rings';
import { trace } from '../shapes/trace';
import type { Painter } from './painter';
import { rgbaOf, sizeOf } from './pixels';
import { AlphaType, BlendMode } from './skia-api';

const EDGE_PROBABILITY = 0.5;
/** In the model's pixels. */
const SMOOTHING = 1.5;
const SQUARE = { width: MODEL_SIDE, height: MODEL_SIDE };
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
  const square = painter.render({ ...SQUARE, frame }, (canvas) => {
    if (mirrored) mirror(canvas, frame);
    painter.stretch(canvas, image, wholeOf(photo));
  });
  return toModelInput(rgbaOf(square));
}

/** The subject by one pass, or mixed with a closer, mirrored one. The surer counts for more. */
export function ringsFromModel(painter: Painter, pass: ModelPass, mirrored?: ModelPass): Ring[] {
  const { frame } = mirrored ?? pass;
  const raster = { ...SQUARE, frame };
  const imageOf = ({ probabilities }: ModelPass): SkImage =>
    painter.fromPixels(toAlphaPixels(probabilities), SQUARE);

  const belief = !mirrored
    ? imageOf(pass)
    : painter.render(raster, (canvas) => {
        const [first, second] = [pass.confidence ** 2, mirrored.confidence ** 2];
        const share = painter.white();
        share.setBlendMode(BlendMode.Plus);
        share.setAlphaf(first / (first + second));
        painter.stretch(canvas, imageOf(pass), pass.frame, share);
        mirror(canvas, frame);
        share.setAlphaf(second / (first + second));
        painter.stretch(canvas, imageOf(mirrored), frame, share);
      });
  // The model's square stretches the frame, so the blur is stretched alike.
  const sigma = SMOOTHING * longSide(frame);
  const blur = painter.blur(sigma / frame.width, sigma / frame.height);
  const smooth = painter.render({ ...SQUARE, frame: wholeOf(SQUARE) }, (canvas) =>
    canvas.drawImage(belief, 0, 0, blur),
  );
  return withoutCrumbs(trace(rgbaOf(smooth), raster, 255 * EDGE_PROBABILITY));
}

/** The area that two shapes share within a frame, over the area of either. */
export function agreementOf(painter: Painter, shapes: [Ring[], Ring[]], frame: Box): number {
  const half = painter.white();
  half.setAlphaf(0.5);
  half.setAntiAlias(false);
  const overlaid = painter.render({ width: 48, height: 48, frame }, (canvas) => {
    for (const rings of shapes) canvas.drawPath(painter.path(rings), half);
  });
  const either = rgbaOf(overlaid).filter((level) => level > 0);
  return either.filter((level) => level > 160).length / either.length;
}

/** The edge of a picture that has a clear background, or `null` for any other. */
export function ringsFromAlpha(image: SkImage): Ring[] | null {
  if (image.getImageInfo().alphaType === (AlphaType.Opaque as number)) return null;
  const size = sizeOf(image);
  const rings = trace(rgbaOf(image), { ...size, frame: wholeOf(size) });
  const area = rings.reduce((sum, ring) => sum + areaOf(ring), 0);
  return area < (1 - LEAST_CLEAR_SHARE) * size.width * size.height ? rings : null;
}
