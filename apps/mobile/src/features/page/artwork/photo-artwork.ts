import type { SkCanvas } from '@shopify/react-native-skia';
import type { FileStore, Sticker } from '@stickleaf/types';
import {
  composeArtwork,
  UNITS_PER_PAGE,
  type Artwork,
  type Shape,
} from '../../../shared/stickers/artwork';
import { bytesOf, centredRect, drawImageInto } from '../../../shared/stickers/raster';
import { decodeSticker } from './decode-sticker';
import { placeholderArtwork } from './placeholder-artwork';

/** A photo sticker's long side at scale 1: 42% of the page's width. */
export const PHOTO_UNITS = 0.42 * UNITS_PER_PAGE;

function shapeOf({ width, height, outline }: Sticker): Shape {
  const scale = PHOTO_UNITS / Math.max(width, height);
  const rings = outline.map((ring) =>
    ring.map((value, index) => (value - (index % 2 ? height : width) / 2) * scale),
  );
  return { width: width * scale, height: height * scale, rings };
}

export async function loadPhotoArtwork(
  files: FileStore,
  sticker: Sticker | undefined,
  side: number,
): Promise<Artwork> {
  if (!sticker) return placeholderArtwork();
  const shape = shapeOf(sticker);
  const image = await decodeSticker(files, sticker, side);
  if (!image) return placeholderArtwork(shape);
  const draw = (canvas: SkCanvas): void => drawImageInto(canvas, image, centredRect(shape));
  const artwork = composeArtwork(shape, draw, bytesOf(image));
  image.dispose();
  return artwork;
}
