import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Ring, Size } from '@stickleaf/types';
import { trace, type Raster, type Tracing } from '../shapes/trace';
import type { Painter } from './painter';
import { AlphaType, ColorType } from './skia-api';

export function sizeOf(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function rgbaOf(image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, {
    ...sizeOf(image),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  if (!pixels) throw new Error('Skia could not read an image');
  return pixels as Uint8Array;
}

/** The rings round whatever is drawn. */
export function traceDrawing(
  painter: Painter,
  raster: Raster,
  draw: (canvas: SkCanvas) => void,
  tracing?: Tracing,
): Ring[] {
  return trace(rgbaOf(painter.render(raster, draw)), raster, tracing);
}

/** Going through bare premultiplied pixels leaves no metadata, and no colour under a clear pixel. */
export function toCleanPng(painter: Painter, image: SkImage): Uint8Array {
  return painter.fromPixels(rgbaOf(image), sizeOf(image)).encodeToBytes();
}
