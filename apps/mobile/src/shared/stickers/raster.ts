import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia';
import type { Size } from '@stickleaf/types';

const BYTES_PER_PIXEL = 4;

export type Drawing = (canvas: SkCanvas) => void;

export function centredRect({ width, height }: Size): SkRect {
  return { x: -width / 2, y: -height / 2, width, height };
}

export function bytesOf(image: SkImage): number {
  return image.width() * image.height() * BYTES_PER_PIXEL;
}

/** Scales the canvas, because on phones `drawImageRect` ignores mipmaps. */
export function drawImageInto(canvas: SkCanvas, image: SkImage, target: SkRect): void {
  canvas.save();
  canvas.translate(target.x, target.y);
  canvas.scale(target.width / image.width(), target.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, null);
  canvas.restore();
}

/** Turns a drawing of this size, centred on the origin, into pixels. The caller disposes them. */
export function rasterise(size: Size, pixelsPerUnit: number, draw: Drawing): SkImage {
  const width = Math.ceil(size.width * pixelsPerUnit);
  const height = Math.ceil(size.height * pixelsPerUnit);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('Skia could not make a surface');
  const canvas = surface.getCanvas();
  canvas.translate(width / 2, height / 2);
  canvas.scale(width / size.width, height / size.height);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/**
 * Swaps an image for its premultiplied pixels, or `null` if it is damaged. Skia would otherwise
 * decode it in the middle of a frame, and unpremultiplied pixels scale with a dark fringe.
 */
export function intoPixels(image: SkImage): SkImage | null {
  const info = {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  };
  const pixels = image.readPixels(0, 0, info);
  image.dispose();
  if (!pixels) return null;
  const data = Skia.Data.fromBytes(pixels as Uint8Array);
  const decoded = Skia.Image.MakeImage(info, data, info.width * BYTES_PER_PIXEL);
  data.dispose();
  return decoded;
}
