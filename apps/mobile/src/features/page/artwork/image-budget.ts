import { STICKER_SIDE, THUMBNAIL_SIDE } from '@stickleaf/types';
import type { Page } from '../../../shared/journal/journal';

const MOST_FULL_IMAGES = 12;
/** Each of the three pages in memory may spend this on thumbnails; full images take 50 MB more. */
const THUMBNAIL_BYTES_PER_PAGE = 12e6;
const SMALLEST_SIDE = 76;
const SIDES = [THUMBNAIL_SIDE, 176, 128, 96];

/**
 * The long side, in pixels, to decode each of a page's stickers at. The largest dozen get their
 * full image, halved if that is enough, and the rest a thumbnail that shrinks as the page
 * fills.
 *
 * @param pixelsAtScaleOne How long a sticker is on screen; 0 asks for thumbnails only.
 */
export function planImageSides(page: Page, pixelsAtScaleOne: number): Map<string, number> {
  const largestFirst = page
    .filter((placement) => placement.type === 'image')
    .sort((first, second) => second.scale - first.scale || second.z - first.z);
  const count = new Set(largestFirst.map(({ stickerId }) => stickerId)).size;
  const smallSide =
    SIDES.find((side) => count * side * side * 4 <= THUMBNAIL_BYTES_PER_PAGE) ?? SMALLEST_SIDE;

  const sides = new Map<string, number>();
  for (const { stickerId, scale } of largestFirst) {
    if (sides.has(stickerId)) continue;
    const shown = scale * pixelsAtScaleOne;
    const sharpSide = shown > STICKER_SIDE / 2 ? STICKER_SIDE : STICKER_SIDE / 2;
    sides.set(
      stickerId,
      sides.size < MOST_FULL_IMAGES && shown > smallSide ? sharpSide : smallSide,
    );
  }
  return sides;
}
