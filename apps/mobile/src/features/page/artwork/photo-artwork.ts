import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { colors, radius } from '@stickleaf/tokens';
import type { FileStore, Size, Sticker } from '@stickleaf/types';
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

/** A photo sticker's long side at scale 1: 42% of the page's width. */
export const PHOTO_UNITS = 0.42 * UNITS_PER_PAGE;

const PLACEHOLDER_EDGE = 5;
const PLACEHOLDER_HILLS = 'M-30 18L-10 -12L4 8L13 -3L30 18Z';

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

function drawPlaceholder(canvas: SkCanvas, { width, height }: Size): void {
  const paint = Skia.Paint();
  const drawCard = (color: string, inset: number): void => {
    const rect = centredRect({ width: width - 2 * inset, height: height - 2 * inset });
    paint.setColor(Skia.Color(color));
    canvas.drawRRect(Skia.RRectXY(rect, radius.soft - inset, radius.soft - inset), paint);
  };
  drawCard(colors.dieCut, 0);
  drawCard(colors.sunk, PLACEHOLDER_EDGE);
  const hills = Skia.Path.MakeFromSVGString(PLACEHOLDER_HILLS);
  paint.setColor(Skia.Color(colors.control));
  if (hills) canvas.drawPath(hills, paint);
  hills?.dispose();
  paint.dispose();
}

function placeholderArtwork({ width, height }: Size): Artwork {
  const [x, y] = [width / 2, height / 2];
  const shape = { width, height, rings: [[-x, -y, x, -y, x, y, -x, y]] };
  return composeArtwork(shape, (canvas) => drawPlaceholder(canvas, shape));
}

/** A sticker whose record or image is gone becomes a placeholder, which can still be moved. */
export async function loadPhotoArtwork(
  files: FileStore,
  sticker: Sticker | undefined,
  side: number,
): Promise<Artwork> {
  if (!sticker) return placeholderArtwork({ width: PHOTO_UNITS, height: PHOTO_UNITS });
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
