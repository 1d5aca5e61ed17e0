import {
  admitPhoto,
  refusePhoto,
  type PhotoHeader,
} from '@stickleaf/mobile/src/infrastructure/photos/admit-photo';
import { shrinkToFit } from '@stickleaf/mobile/src/infrastructure/photos/shrink-to-fit';
import type { PhotoScaler, WorkingCopy } from '@stickleaf/types';

type Drawing = CanvasRenderingContext2D;

/** A HEIC names its gamut in an ICC profile, as ASCII or UTF-16, or as `nclx` primaries 12. */
const DISPLAY_P3_MARKS = ['Display P3', [...'Display P3'].join('\0'), 'colrnclx\0\x0c'];

function drawWithin(bitmap: ImageBitmap, maxSide: number): Drawing {
  const { width, height } = shrinkToFit(bitmap, maxSide);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const drawing = canvas.getContext('2d', { willReadFrequently: true });
  if (!drawing) throw new Error('No 2D canvas');
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return drawing;
}

async function drawHeic(blob: Blob, header: PhotoHeader, maxSide: number): Promise<Drawing> {
  const { heicTo } = await import('heic-to');
  const drawing = drawWithin(await heicTo({ blob, type: 'bitmap' }), maxSide);
  // The decoder ignores colour profiles, which would leave an iPhone's photos dull.
  if (DISPLAY_P3_MARKS.some(header.mentions)) {
    const { width, height } = drawing.canvas;
    const { data } = drawing.getImageData(0, 0, width, height);
    drawing.putImageData(new ImageData(data, width, height, { colorSpace: 'display-p3' }), 0, 0);
  }
  return drawing;
}

async function encode({ canvas }: Drawing, type: string): Promise<Uint8Array> {
  // `toBlob` waits for idle time, and there is little while the preview animates.
  const response = await fetch(canvas.toDataURL(type, 0.95));
  return new Uint8Array(await response.arrayBuffer());
}

async function makeWorkingCopy(uri: string, maxSide: number): Promise<WorkingCopy> {
  const blob = await (await fetch(uri)).blob();
  const header = await admitPhoto({
    byteLength: blob.size,
    readStart: async (length) => new Uint8Array(await blob.slice(0, length).arrayBuffer()),
  });
  const drawing =
    header?.format === 'heic'
      ? await drawHeic(blob, header, maxSide)
      : drawWithin(await createImageBitmap(blob), maxSide);
  const { width, height } = drawing.canvas;
  const type = header?.opaque ? 'image/jpeg' : 'image/png';
  return { width, height, encoded: await encode(drawing, type) };
}

export const browserPhotoScaler: PhotoScaler = {
  workingCopy: (uri, maxSide) => makeWorkingCopy(uri, maxSide).catch(refusePhoto),
  async shrinkPng(png, maxSide) {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(png)]));
    return encode(drawWithin(bitmap, maxSide), 'image/png');
  },
};
