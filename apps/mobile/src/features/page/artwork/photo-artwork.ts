import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { FileStore, Sticker } from '@stickleaf/types';
import {
  composeArtwork,
  UNITS_PER_PAGE,
  type Artwork,
  type Shape,
} from '../../../shared/stickers/artwork';
import {
  bytesOf,
  centredRect,
  drawImageInto,
  intoPixels,
  rasterise,
} from '../../../shared/stickers/raster';
import { THUMBNAIL_SIDE } from './image-budget';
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

async function decode(files: FileStore, sticker: Sticker, side: number): Promise<SkImage | null> {
  const path = side > THUMBNAIL_SIDE ? sticker.imagePath : sticker.thumbPath;
  const bytes = await files.readBytes(path);
  if (!bytes) return null;
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) return null;
  if (side >= THUMBNAIL_SIDE) return intoPixels(image);

  const shrunk = rasterise(sticker, side / Math.max(sticker.width, sticker.height), (canvas) =>
    drawImageInto(canvas, image, centredRect(sticker)),
  );
  image.dispose();
  return intoPixels(shrunk);
}

export async function loadPhotoArtwork(
  files: FileStore,
  sticker: Sticker | undefined,
  side: number,
): Promise<Artwork> {
  if (!sticker) return placeholderArtwork();
  const shape = shapeOf(sticker);
  const image = await decode(files, sticker, side).catch(() => null);
  if (!image) {
    const thumbnailUntried = side > THUMBNAIL_SIDE;
    if (thumbnailUntried) return loadPhotoArtwork(files, sticker, THUMBNAIL_SIDE);
    return placeholderArtwork(shape);
  }
  const draw = (canvas: SkCanvas): void => drawImageInto(canvas, image, centredRect(shape));
  const artwork = composeArtwork(shape, draw, bytesOf(image));
  image.dispose();
  return artwork;
}
