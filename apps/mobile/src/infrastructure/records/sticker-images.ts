import type { FileStore, MonthKey, Sticker } from '@stickleaf/types';
import { imageDimensionsFromData } from 'image-dimensions';
import { imagePathsOf, imagesFolder, monthOfStickerId, timeOfStickerId } from './journal-layout';
import { isStickerId } from './record-schemas';

/** The ids of the stickers that have an image file, by the month that should hold them. */
export async function listImages(files: FileStore): Promise<Map<MonthKey, string[]>> {
  const ids = (await files.list(imagesFolder())).map((name) => name.replace(/\.png$/, ''));
  const byMonth = new Map<MonthKey, string[]>();
  for (const id of ids.filter(isStickerId)) {
    const month = monthOfStickerId(id);
    byMonth.set(month, [...(byMonth.get(month) ?? []), id]);
  }
  return byMonth;
}

/** As much of a lost record as its image tells. Nothing that is drawn depends on source or kind. */
export async function stickerFromImage(files: FileStore, id: string): Promise<Sticker | null> {
  const paths = imagePathsOf(id);
  const bytes = await files.readBytes(paths.imagePath);
  const { width, height } = (bytes && imageDimensionsFromData(bytes)) ?? {};
  if (!width || !height) return null;
  return {
    id,
    ...paths,
    width,
    height,
    source: 'library',
    kind: 'cutout',
    createdAt: timeOfStickerId(id),
    outline: [[0, 0, width, 0, width, height, 0, height]],
  };
}
