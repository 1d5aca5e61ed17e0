import { readFile } from 'node:fs/promises';
import { PhotoError, type PhotoScaler } from '@stickleaf/types';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

export const within = (side: number): sharp.ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

/** sharp reads a HEIC's header, but is built without its codec. */
async function openHeic(file: string): Promise<sharp.Sharp> {
  const { data, width, height } = await decodeHeic({ buffer: await readFile(file) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** In Node, sharp does what expo-image-manipulator does in the app. */
export const sharpPhotoScaler: PhotoScaler = {
  async workingCopy(imagePath, maxSide) {
    try {
      const { hasAlpha, compression } = await sharp(imagePath).metadata();
      const source = compression === 'hevc' ? await openHeic(imagePath) : sharp(imagePath);
      const image = source.autoOrient().resize(within(maxSide));
      const encoder = hasAlpha ? image.png() : image.jpeg({ quality: 95, optimiseCoding: false });
      const { data, info } = await encoder.toBuffer({ resolveWithObject: true });
      return { encoded: data, width: info.width, height: info.height };
    } catch {
      throw new PhotoError('unreadable');
    }
  },
  shrinkPng: (png, maxSide) => sharp(png).resize(within(maxSide)).png().toBuffer(),
};
