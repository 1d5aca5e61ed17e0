import { PhotoError } from '@stickleaf/types';
import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

const MAX_PIXELS = 250_000_000;
const MAX_BYTES = 100_000_000;

/** A portrait photo's depth map can put megabytes of metadata before its size. */
const HEADER_LENGTHS = [256_000, 8_000_000];

const HEIC_ALPHA_PLANES = [
  'urn:mpeg:hevc:2015:auxid:1',
  'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha',
];

interface PhotoFile {
  byteLength: number;
  readStart(length: number): Uint8Array | Promise<Uint8Array>;
}

export interface PhotoHeader {
  format: ImageType;
  /** Known to have no alpha, so its working copy can be a JPEG, which is quicker than a PNG. */
  opaque: boolean;
  mentions(text: string): boolean;
}

function includesText(bytes: Uint8Array, text: string): boolean {
  const [first = 0, ...rest] = Array.from(text, (letter) => letter.charCodeAt(0));
  for (let at = bytes.indexOf(first); at !== -1; at = bytes.indexOf(first, at + 1)) {
    if (rest.every((code, step) => bytes[at + 1 + step] === code)) return true;
  }
  return false;
}

function describe(format: ImageType, bytes: Uint8Array): PhotoHeader {
  const mentions = (text: string): boolean => includesText(bytes, text);
  const opaque = format === 'jpeg' || (format === 'heic' && !HEIC_ALPHA_PLANES.some(mentions));
  return { format, opaque, mentions };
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
    return describe(found.type, bytes);
  }
  return null;
}

/** A decoder's own error can name the file, so only the reason is passed on. */
export function refusePhoto(error: unknown): never {
  throw error instanceof PhotoError ? error : new PhotoError('unreadable');
}
