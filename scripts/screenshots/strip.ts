import { colors } from '@stickleaf/tokens';
import sharp from 'sharp';

const WIDTH = 480;
const GAP = 28;
const CORNER = 40;

/** Sets screenshots side by side, with round corners, and saves them as one picture. */
export async function saveStrip(screenshots: Buffer[], file: string): Promise<void> {
  const { width, height: fullHeight } = await sharp(screenshots[0]).metadata();
  const height = Math.round((fullHeight * WIDTH) / width);
  const corners = Buffer.from(
    `<svg width="${WIDTH}" height="${height}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`,
  );
  const phones = screenshots.map(async (screenshot, index) => ({
    input: await sharp(screenshot)
      .resize(WIDTH, height)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + index * (WIDTH + GAP),
    top: GAP,
  }));
  const desk = { width: GAP + screenshots.length * (WIDTH + GAP), height: height + 2 * GAP };
  await sharp({ create: { ...desk, channels: 3, background: colors.dot } })
    .composite(await Promise.all(phones))
    .webp({ quality: 88 })
    .toFile(file);
}
