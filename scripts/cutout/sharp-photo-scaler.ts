import { PhotoError, type PhotoScaler } from '@stickleaf/types';
import sharp from 'sharp';

const within = (side: number): sharp.ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

/** In Node, sharp does what expo-image-manipulator does in the app. */
export const sharpPhotoScaler: PhotoScaler = {
  async workingCopy(imagePath, maxSide) {
    try {
      const image = sharp(imagePath).autoOrient().resize(within(maxSide));
      const { hasAlpha } = await image.metadata();
      const encoder = hasAlpha ? image.png() : image.jpeg({ quality: 95, optimiseCoding: false });
      const { data, info } = await encoder.toBuffer({ resolveWithObject: true });
      return { encoded: data, width: info.width, height: info.height };
    } catch {
      throw new PhotoError('unreadable');
    }
  },
  shrinkPng: (png, maxSide) => sharp(png).resize(within(maxSide)).png().toBuffer(),
};
