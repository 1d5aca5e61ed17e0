import { Skia, type SkImage } from '@shopify/react-native-skia';
import { THUMBNAIL_SIDE, type FileStore, type Sticker } from '@stickleaf/types';
import { centredRect, drawImageInto, intoPixels, rasterise } from '../../../shared/stickers/raster';

let lastTurn: Promise<unknown> = Promise.resolve();

/** Full images decode one to a task, so that taps get through between them. */
function nextTurn(): Promise<unknown> {
  return (lastTurn = lastTurn.then(() => new Promise((resolve) => setTimeout(resolve))));
}

/** Skia would draw what there is of a file that was cut short. */
function isWholePng(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.slice(-8, -4)) === 'IEND';
}

function decodePng(bytes: Uint8Array, side: number): SkImage | null {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) return null;
  const size = { width: image.width(), height: image.height() };
  const scale = side / Math.max(size.width, size.height);
  if (scale >= 1) return intoPixels(image);

  const shrunk = rasterise(size, scale, (canvas) =>
    drawImageInto(canvas, image, centredRect(size)),
  );
  image.dispose();
  return intoPixels(shrunk);
}

/** A sticker's pixels, at most `side` long. Either of its two files serves if the other is lost. */
export async function decodeSticker(
  files: FileStore,
  { imagePath, thumbPath }: Sticker,
  side: number,
): Promise<SkImage | null> {
  for (const path of side > THUMBNAIL_SIDE ? [imagePath, thumbPath] : [thumbPath, imagePath]) {
    const bytes = await files.readBytes(path);
    if (path === imagePath) await nextTurn();
    const image = bytes && isWholePng(bytes) && decodePng(bytes, side);
    if (image) return image;
  }
  return null;
}
