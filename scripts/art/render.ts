// Renders the drawings in apps/mobile/assets/art into the stickers and icons that the app ships.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { colors, inks } from '@stickleaf/tokens';
import sharp, { type Sharp } from 'sharp';
import { dieCut } from './die-cut';

const ROOT = path.join(__dirname, '../..');
const ASSETS = 'apps/mobile/assets';
const DRAWN_SIDE = 900;
const CLEAR = '#0000';

function drawing(name: string): Promise<Buffer> {
  return sharp(path.join(ROOT, ASSETS, 'art', `${name}.svg`))
    .resize(DRAWN_SIDE, DRAWN_SIDE, { fit: 'inside' })
    .toBuffer();
}

function handwriting(words: string, color: string): Promise<Buffer> {
  const fontfile = require.resolve('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf');
  const text = `<span foreground="${color}">${words}</span>`;
  return sharp({ text: { text, font: 'Caveat Bold 260', fontfile, rgba: true } })
    .png()
    .toBuffer();
}

/** The picture in the middle of a square, across this share of it. */
function centred(png: Buffer, side: number, share: number): Sharp {
  const margin = Math.round((side * (1 - share)) / 2);
  return sharp(png)
    .resize(side - 2 * margin, side - 2 * margin, { fit: 'contain', background: CLEAR })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: CLEAR });
}

async function save(picture: Sharp, file: string): Promise<void> {
  await mkdir(path.join(ROOT, path.dirname(file)), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(path.join(ROOT, file));
}

function saveSticker(name: string, png: Buffer, side: number): Promise<void> {
  return save(sharp(png).resize(side, side, { fit: 'inside' }), `${ASSETS}/stickers/${name}.png`);
}

async function renderStickers(): Promise<void> {
  await saveSticker('cat', await dieCut(await drawing('cat'), 0.032), 720);
  for (const name of ['bicycle', 'coffee', 'tulips']) {
    await saveSticker(name, await dieCut(await drawing(name), 0.042), 540);
  }
  await saveSticker('note', await dieCut(await handwriting('good day', inks[9].hex), 0.055), 480);
}

async function renderLeaf(): Promise<void> {
  const shape = await drawing('leaf');
  const leaf = await dieCut(shape, 0.07);
  await saveSticker('leaf', leaf, 384);
  await save(centred(leaf, 96, 1), 'dev/favicon.png');
  await save(centred(leaf, 1024, 1), `${ASSETS}/icons/splash.png`);
  // The App Store refuses an icon with an alpha channel.
  const icon = sharp(await centred(leaf, 1024, 0.76).toBuffer());
  await save(icon.flatten({ background: colors.sunk }), `${ASSETS}/icons/icon.png`);
  // A launcher may crop these to a circle 61% as wide as they are.
  await save(centred(leaf, 1024, 0.5), `${ASSETS}/icons/adaptive.png`);
  await save(centred(shape, 1024, 0.41), `${ASSETS}/icons/monochrome.png`);
}

void Promise.all([renderStickers(), renderLeaf()]);
