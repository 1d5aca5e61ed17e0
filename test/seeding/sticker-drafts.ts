import path from 'node:path';
import type { Outline, Size, StickerDraft } from '@stickleaf/types';
import sharp from 'sharp';

export const DRAWINGS = ['coffee', 'cat', 'bicycle', 'tulips', 'leaf'] as const;

const OUTLINE_POINTS = 80;

function ovalOutline({ width, height }: Size): Outline {
  const points = Array.from({ length: OUTLINE_POINTS }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINTS;
    return [(width * (1 + Math.cos(angle))) / 2, (height * (1 + Math.sin(angle))) / 2];
  });
  return [points.flat().map(Math.round)];
}

/** One of the welcome screen's drawings, as a sticker that is ready to save. */
export async function draftOf(
  drawing: (typeof DRAWINGS)[number],
  longSide = 1024,
): Promise<StickerDraft> {
  const scaledTo = (side: number) =>
    sharp(path.join(__dirname, `../../apps/mobile/assets/stickers/${drawing}.png`))
      .resize(side, side, { fit: 'inside' })
      .toBuffer({ resolveWithObject: true });
  const [image, thumb] = await Promise.all([scaledTo(longSide), scaledTo(longSide / 4)]);
  const size = { width: image.info.width, height: image.info.height };
  return {
    ...size,
    source: 'library',
    kind: 'cutout',
    outline: ovalOutline(size),
    imagePng: image.data,
    thumbPng: thumb.data,
  };
}
