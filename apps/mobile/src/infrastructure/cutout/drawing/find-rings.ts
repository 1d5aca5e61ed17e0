import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Box, ModelPass, Ring, Size } from '@stickleaf/types';
import { longSide, wholeOf } from '../shapes/boxes';
import { MODEL_SIDE, toAlphaPixels, toModelInput } from '../shapes/model-tensors';
import { withoutCrumbs } from '../shapes/rings';
import { trace } from '../shapes/trace';
import type { Painter } from './painter';
import { rgbaOf, sizeOf, traceDrawing } from './pixels';
import { AlphaType, BlendMode, ClipOp } from './skia-api';

const EDGE_PROBABILITY = 0.5;
/** In the model's pixels. */
const SMOOTHING = 1.5;
const SQUARE = { width: MODEL_SIDE, height: MODEL_SIDE };
/** Less than this is a photo with clear corners, not a picture with a clear background. */
const LEAST_CLEAR_SHARE = 0.05;
/** Along each side. */
const CLEAR_SAMPLES = 100;
/** A hairline can lie on any row, and is faint where it lies across two. */
const OWN_EDGE = { level: 31.5, step: 1 };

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
  blur.setBlendMode(BlendMode.Src);
  const smooth = painter.render({ ...SQUARE, frame: wholeOf(SQUARE) }, (canvas) =>
    canvas.drawImage(belief, 0, 0, blur),
  );
  return withoutCrumbs(trace(rgbaOf(smooth), raster, { level: 255 * EDGE_PROBABILITY }));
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

/** Whether the picture has a clear background, and the box takes in some of it. */
export function hasClearBackground(image: SkImage, photo: Size, box: Box): boolean {
  if (image.getImageInfo().alphaType === (AlphaType.Opaque as number)) return false;
  const rgba = rgbaOf(image);
  const size = sizeOf(image);
  const spread = (start: number, span: number, scale: number): number[] =>
    Array.from({ length: CLEAR_SAMPLES }, (_, index) =>
      Math.floor((start + (span * (index + 0.5)) / CLEAR_SAMPLES) * scale),
    );
  return [wholeOf(photo), box].every(({ x, y, width, height }) => {
    const columns = spread(x, width, size.width / photo.width);
    const clear = spread(y, height, size.height / photo.height).flatMap((row) =>
      columns.filter(
        (column) => (rgba[(row * size.width + column) * 4 + 3] as number) < OWN_EDGE.level,
      ),
    );
    return clear.length >= LEAST_CLEAR_SHARE * CLEAR_SAMPLES ** 2;
  });
}

/** A picture's own edge, within a box. */
export function ringsFromAlpha(painter: Painter, image: SkImage, photo: Size, box: Box): Ring[] {
  const frame = wholeOf(photo);
  const draw = (canvas: SkCanvas): void => {
    canvas.clipRect(box, ClipOp.Intersect, false);
    painter.stretch(canvas, image, frame);
  };
  return traceDrawing(painter, { ...frame, frame }, draw, OWN_EDGE);
}
