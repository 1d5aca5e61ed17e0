import {
  BlendMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import { colors } from '@stickleaf/tokens';
import type { Outline, Size } from '@stickleaf/types';
import { bytesOf, centredRect, drawImageInto, rasterise, type Drawing } from './raster';

/** Artwork is measured in units, this many to a page's width, so that it fits any phone. */
export const UNITS_PER_PAGE = 390;

const SHADOW_BLUR = 3;
const SHADOW_DROP = 2;
const SHADOW_MARGIN = 9;
const SHADOW_PIXELS_PER_UNIT = 0.28;

/** A sticker's size and outline at scale 1, centred on the origin. */
export interface Shape extends Size {
  rings: Outline;
}

/** A photo or text sticker with its shadow, ready to draw. Its owner disposes it. */
export interface Artwork {
  shape: Shape;
  picture: SkPicture;
  /** The shadow alone. */
  shadow: SkPicture;
  /** The decoded pixels that the picture keeps alive. */
  bytes: number;
  dispose(): void;
}

export function sizeWithShadow({ width, height }: Size): Size {
  return { width: width + 2 * SHADOW_MARGIN, height: height + 2 * SHADOW_MARGIN };
}

function drawShadow(canvas: SkCanvas, drawBody: Drawing): void {
  const paint = Skia.Paint();
  const blur = Skia.ImageFilter.MakeBlur(SHADOW_BLUR, SHADOW_BLUR, TileMode.Decal, null);
  paint.setImageFilter(blur);
  canvas.translate(0, SHADOW_DROP);
  canvas.saveLayer(paint);
  drawBody(canvas);
  canvas.restore();
  canvas.drawColor(Skia.Color(colors.shadow), BlendMode.SrcIn);
  blur.dispose();
  paint.dispose();
}

function record(size: Size, draw: Drawing): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(centredRect(size)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** The shadow is blurred here, once, so that no frame has to. */
export function composeArtwork(shape: Shape, drawBody: Drawing, bodyBytes = 0): Artwork {
  const size = sizeWithShadow(shape);
  const blurred = rasterise(size, SHADOW_PIXELS_PER_UNIT, (canvas) => drawShadow(canvas, drawBody));
  const bytes = bodyBytes + bytesOf(blurred);
  const shadow = record(size, (canvas) => drawImageInto(canvas, blurred, centredRect(size)));
  blurred.dispose();
  const picture = record(size, (canvas) => {
    canvas.drawPicture(shadow);
    drawBody(canvas);
  });
  const dispose = (): void => [picture, shadow].forEach((each) => each.dispose());
  return { shape, picture, shadow, bytes, dispose };
}
