import type { Services, StickerDraft } from '@stickleaf/types';
import { Asset } from 'expo-asset';
import { DRAWINGS, type DrawingName } from './drawings';

const PICTURE_SIDE = 512;

/** A sample sticker's id ends in a mark of its drawing, which is how it is found again. */
const markOf = (name: DrawingName): string =>
  `5a3b1e0000${String(Object.keys(DRAWINGS).indexOf(name)).padStart(2, '0')}`;

async function rasterize(drawing: number): Promise<Blob> {
  const image = new Image();
  image.src = Asset.fromModule(drawing).uri;
  await image.decode();
  const canvas = new OffscreenCanvas(PICTURE_SIDE, PICTURE_SIDE);
  canvas.getContext('2d')?.drawImage(image, 0, 0, PICTURE_SIDE, PICTURE_SIDE);
  return canvas.convertToBlob();
}

/** The drawing goes the way of any picture with a clear background. */
async function cutOut({ cutout }: Services, drawing: number): Promise<StickerDraft> {
  const uri = URL.createObjectURL(await rasterize(drawing));
  try {
    const cut = await cutout.extract(uri);
    if (typeof cut === 'string') throw new Error(`A drawing was cut out as "${cut}"`);
    const photo = await cutout.open(uri);
    return { ...(await photo.toDraft(cut)), source: 'library' };
  } finally {
    await cutout.close(uri);
    URL.revokeObjectURL(uri);
  }
}

/** The id of this drawing's sticker, which is made unless the sheet has it already. */
export async function sampleStickerId(services: Services, name: DrawingName): Promise<string> {
  const { store, clock, newId } = services;
  const mark = markOf(name);
  for (const month of await store.listStickerMonths()) {
    const made = (await store.readStickerMonth(month)).find(({ id }) => id.endsWith(mark));
    if (made) return made.id;
  }
  const id = newId().slice(0, -mark.length) + mark;
  await store.addSticker(id, clock.now(), await cutOut(services, DRAWINGS[name]));
  return id;
}
