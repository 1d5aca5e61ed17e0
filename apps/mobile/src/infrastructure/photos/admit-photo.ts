import { PhotoError } from '@stickleaf/types';
import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

const MAX_PIXELS = 250_000_000;
const MAX_BYTES = 100_000_000;

/** A portrait photo's depth map can put megabytes of metadata before its size. */
const HEADER_LENGTHS = [256_000, 8_000_000];

interface PhotoFile {
  byteLength: number;
  readStart(length: number): Uint8Array | Promise<Uint8Array>;
}

export interface PhotoHeader {
  format: ImageType;
  bytes: Uint8Array;
}

/**
 * Refuses a photo over the limits without decoding it. Gives `null` for a header that it can't
 * read, since the system knows more formats than these.
 */
export async function admitPhoto({
  byteLength,
  readStart,
}: PhotoFile): Promise<PhotoHeader | null> {
  if (byteLength > MAX_BYTES) throw new PhotoError('tooLarge');
  for (const length of HEADER_LENGTHS) {
    const bytes = await readStart(Math.min(length, byteLength));
    const found = imageDimensionsFromData(bytes);
    if (!found) continue;
    if (found.width * found.height > MAX_PIXELS) throw new PhotoError('tooLarge');
    return { format: found.type, bytes };
  }
  return null;
}

/** A decoder's own error can name the file, so only the reason is passed on. */
export function refusePhoto(error: unknown): never {
  throw error instanceof PhotoError ? error : new PhotoError('unreadable');
}
