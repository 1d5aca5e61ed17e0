import type { Locator } from '@playwright/test';
import sharp from 'sharp';

const TOLERANCE = 12;

/** What the screen shows where this element lies, as RGB bytes. */
async function pixelsOf(locator: Locator): Promise<Buffer> {
  return sharp(await locator.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
}

/** How much of this element's place on screen has about this colour, from 0 to 1. */
export async function shareOfColour(locator: Locator, hex: string): Promise<number> {
  const wanted = Buffer.from(hex.slice(1), 'hex');
  const pixels = await pixelsOf(locator);
  let matches = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (wanted.every((value, channel) => Math.abs(value - pixels[at + channel]!) <= TOLERANCE)) {
      matches++;
    }
  }
  return matches / (pixels.length / 3);
}
