import { colors } from '@stickleaf/tokens';
import sharp from 'sharp';

const CELL = 300;
const PICTURE = 256;

export interface Contact {
  caption: string;
  stickerPath?: string;
}

const escaped = (text: string): string =>
  text.replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export async function writeContactSheet(contacts: Contact[], file: string): Promise<void> {
  const columns = Math.ceil(Math.sqrt(contacts.length));
  const layers: sharp.OverlayOptions[] = [];
  for (const [index, { caption, stickerPath }] of contacts.entries()) {
    const left = (index % columns) * CELL;
    const top = Math.floor(index / columns) * CELL;
    const label = `<svg width="${CELL}" height="${CELL}"><text x="50%" y="96%" text-anchor="middle"
      font-family="sans-serif" font-size="14" fill="${colors.quiet}">${escaped(caption)}</text></svg>`;
    layers.push({ input: Buffer.from(label), left, top });
    if (!stickerPath) continue;
    const input = await sharp(stickerPath)
      .resize(PICTURE, PICTURE, { fit: 'contain', background: 'transparent' })
      .toBuffer();
    layers.push({ input, left: left + (CELL - PICTURE) / 2, top: top + 12 });
  }
  const size = { width: columns * CELL, height: Math.ceil(contacts.length / columns) * CELL };
  await sharp({
    create: { ...size, channels: 3, background: colors.page },
    limitInputPixels: false,
  })
    .composite(layers)
    .toFile(file);
}
