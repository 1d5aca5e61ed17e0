import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCutout } from '@stickleaf/mobile/src/infrastructure/cutout/create-cutout';
import { PhotoError, type Cutout } from '@stickleaf/types';
import sharp from 'sharp';
import { createMemoryFiles } from '../../test/stand-ins/memory-files';
import { writeContactSheet, type Contact } from './contact-sheet';
import { maskImage } from './mask-image';
import { loadNodeTools } from './node-tools';
import { eachWithProgress, exitWith, photosIn } from './photo-files';

/** Without its extension, unless that is all that tells it from another photo. */
function nameOf(photo: string, photos: string[]): string {
  const { name, base } = path.parse(photo);
  return photos.some((other) => other !== photo && path.parse(other).name === name) ? base : name;
}

interface Outcome extends Contact {
  unreadable?: boolean;
}

async function writeSticker(cutout: Cutout, file: string, stem: string): Promise<Outcome> {
  const name = path.basename(stem);
  try {
    const photo = await cutout.open(file);
    const first = await cutout.extract(file);
    if (typeof first === 'string') return { caption: `${name}: no subject found` };
    const cut = await photo.refine(first);
    const stickerPath = `${stem}.sticker.png`;
    await writeFile(stickerPath, (await photo.toDraft(cut)).imagePng);
    const { autoOrient: uprightSize } = await sharp(file).metadata();
    await maskImage(cut.mask.rings, photo, uprightSize).toFile(`${stem}.mask.png`);
    return { caption: name, stickerPath };
  } catch (error) {
    if (error instanceof PhotoError) return { caption: `${name}: can’t be read`, unreadable: true };
    throw error;
  } finally {
    await cutout.close(file);
  }
}

async function main(): Promise<void> {
  const [folder, out, ...extra] = process.argv.slice(2);
  if (!folder || !out || extra.length > 0) throw new Error('Usage: npm run cutout -- PHOTOS OUT');
  const photos = photosIn(folder);
  await mkdir(out, { recursive: true });
  const cutout = createCutout({ ...(await loadNodeTools()), scratchFiles: createMemoryFiles() });

  const contacts = await eachWithProgress(photos, (photo) =>
    writeSticker(cutout, photo, path.join(out, nameOf(photo, photos))),
  );
  if (contacts.every(({ unreadable }) => unreadable))
    throw new Error(`No photo in ${folder} could be read.`);
  const sheet = path.join(out, 'contact-sheet.png');
  await writeContactSheet(contacts, sheet);
  const skipped = contacts.filter(({ stickerPath }) => !stickerPath);
  for (const { caption } of skipped) console.log(caption);
  console.log(`Stickers: ${photos.length - skipped.length} of ${photos.length}. See ${sheet}`);
}

main().catch(exitWith);
