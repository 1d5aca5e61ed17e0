import type { Box, Ring, Size } from '@stickleaf/types';
import simplify from 'simplify-js';

/** A grid of pixels laid over a frame. */
export interface Raster extends Size {
  frame: Box;
}

/** Edges are looked for only this often, so that the cost follows their length, not the area. */
const SEARCH_STEP = 4;
const TOLERANCE = 0.12;

/** The rings round every part whose alpha is above the level, by marching squares. */
export function trace(rgba: Uint8Array, { width, height, frame }: Raster, level = 127.5): Ring[] {
  const at = (x: number, y: number): number =>
    x < 0 || y < 0 || x >= width || y >= height ? 0 : (rgba[(y * width + x) * 4 + 3] as number);
  // Inside pixels whose edge to the left (1) or to the right (2) is on a ring already.
  const followed = new Uint8Array(width * height);

  /** Walks with the inside on its right, from the edge between a pixel and the one outside it. */
  function follow(startX: number, startY: number, startOutX: number): Ring {
    const ring: Ring = [];
    let [x, y, outX, outY] = [startX, startY, startOutX, 0];
    let inner = at(x, y);
    let outer = at(x + outX, y);
    do {
      if (outX !== 0) (followed[y * width + x] as number) |= outX < 0 ? 1 : 2;
      const share = (inner - level) / (inner - outer);
      ring.push({ x: x + 0.5 + outX * share, y: y + 0.5 + outY * share });

      const aheadX = 0 - outY;
      const aheadY = outX;
      const ahead = at(x + aheadX, y + aheadY);
      if (ahead < level) {
        outX = aheadX;
        outY = aheadY;
        outer = ahead;
        continue;
      }
      x += aheadX;
      y += aheadY;
      const beside = at(x + outX, y + outY);
      if (beside < level) {
        inner = ahead;
        outer = beside;
      } else {
        x += outX;
        y += outY;
        outX = 0 - aheadX;
        outY = 0 - aheadY;
        inner = beside;
      }
    } while (x !== startX || y !== startY || outX !== startOutX);
    return ring;
  }

  const rings: Ring[] = [];
  for (let y = 0; y < height; y += SEARCH_STEP) {
    const row = y * width;
    let wasInside = false;
    for (let x = 0; x < width + SEARCH_STEP; x += SEARCH_STEP) {
      const inside = x < width && (rgba[(row + x) * 4 + 3] as number) > level;
      if (inside === wasInside) continue;
      wasInside = inside;
      let change = x;
      while (at(change - 1, y) > level === inside) change--;
      const innerX = inside ? change : change - 1;
      const known = (followed[row + innerX] as number) & (inside ? 1 : 2);
      if (!known) rings.push(follow(innerX, y, inside ? -1 : 1));
    }
  }

  const [scaleX, scaleY] = [frame.width / width, frame.height / height];
  return rings
    .map((ring) => simplify(everyOther(ring), TOLERANCE, true))
    .filter((ring) => ring.length > 2)
    .map((ring) => ring.map(({ x, y }) => ({ x: frame.x + x * scaleX, y: frame.y + y * scaleY })));
}

function everyOther(ring: Ring): Ring {
  return ring.filter((_, index) => index % 2 === 0);
}
