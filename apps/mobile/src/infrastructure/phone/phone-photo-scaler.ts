import type { PhotoScaler, WorkingCopy } from '@stickleaf/types';
import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { admitPhoto, refusePhoto } from '../photos/admit-photo';
import { shrinkToFit } from '../photos/shrink-to-fit';

function readStart(file: File, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function manipulate(loaded: ImageRef, uri: string): ImageManipulatorContext {
  try {
    return ImageManipulator.manipulate(loaded);
  } catch {
    // Android loads an animated format as no bitmap, so the first frame is read from the file.
    return ImageManipulator.manipulate(uri);
  }
}

async function scale(uri: string, maxSide: number, format: SaveFormat): Promise<WorkingCopy> {
  // Each of these holds a native bitmap, which would otherwise wait for the garbage collector.
  const held: { release(): void }[] = [];
  function hold<T extends { release(): void }>(object: T): T {
    held.push(object);
    return object;
  }

  try {
    // expo-image decodes straight to this size. The manipulator would decode every pixel.
    const loaded = hold(await Image.loadAsync(uri, { maxWidth: maxSide, maxHeight: maxSide }));
    const context = hold(manipulate(loaded, uri));
    const size = shrinkToFit(hold(await context.renderAsync()), maxSide);
    // Resized even when it fits: with our patch, that turns an iPhone's Display P3 into sRGB.
    const image = hold(await context.resize(size).renderAsync());
    const saved = new File((await image.saveAsync({ format, compress: 0.95 })).uri);
    const encoded = await saved.bytes().finally(() => saved.delete());
    return { ...size, encoded };
  } finally {
    for (const object of held) object.release();
    await Image.clearDiskCache();
  }
}

async function makeWorkingCopy(uri: string, maxSide: number): Promise<WorkingCopy> {
  const file = new File(uri);
  const header = await admitPhoto({
    byteLength: file.size,
    readStart: (length) => readStart(file, length),
  });
  return scale(uri, maxSide, header?.opaque ? SaveFormat.JPEG : SaveFormat.PNG);
}

export const phonePhotoScaler: PhotoScaler = {
  workingCopy: (uri, maxSide) => makeWorkingCopy(uri, maxSide).catch(refusePhoto),
  async shrinkPng(png, maxSide) {
    // In the manipulator's folder, so that one left by a crash is cleared with the other copies.
    const file = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.png`);
    file.create({ intermediates: true });
    try {
      file.write(png);
      return (await scale(file.uri, maxSide, SaveFormat.PNG)).encoded;
    } finally {
      file.delete();
    }
  },
};
