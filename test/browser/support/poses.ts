import type { Locator } from '@playwright/test';

/** Where an item lies on the page, to the nearest point and degree. */
export function poseOf(placement: Locator) {
  return placement.evaluate((element) => {
    const { left, top, width, height, transform } = getComputedStyle(element);
    const { a, b } = new DOMMatrix(transform);
    return {
      x: Math.round(parseFloat(left) + parseFloat(width) / 2),
      y: Math.round(parseFloat(top) + parseFloat(height) / 2),
      side: Math.round(Math.max(parseFloat(width), parseFloat(height))),
      degrees: Math.round((Math.atan2(b, a) * 180) / Math.PI) + 0,
    };
  });
}

export const PAGE_CENTRE = { x: 195, y: 422 };

/** A new photo sticker: at the centre, upright, and 42% of the page's width long. */
export const NEW_STICKER = { ...PAGE_CENTRE, side: 164, degrees: 0 };
