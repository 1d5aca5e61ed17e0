import type { Box, Ring, Size } from '@stickleaf/types';
import simplify from 'simplify-js';

/** A grid of pixels laid over a frame. */
export interface Raster extends Size {
  frame: Box;
}

export interface Tracing {
  /** The alpha at which an edge lies. */
  level?: number;
  /** Edges are looked for this many pixels apart, so a separate part that is thinner can be missed. */
  step?: number;
}

const TOLERANCE = 0.12;

/** The rings round every part whose alpha is above the level, by marching squares. */
export function trace(
  rgba: Uint8Array,
  { width, height, frame }: Raster,
  { level = 127.5, step = 4 }: Tracing = {},
): Ring[] {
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
  for (let y = 0; y < height; y += step) {
    const row = y * width;
    const end = (row + width) * 4;
    for (let byte = row * 4 + 3, inside = true; byte < end; inside = !inside) {
      byte = seek(rgba, byte, end, step * 4, Math.floor(level), inside);
      if (byte >= end && inside) break;
      let change = (byte >> 2) - row;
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

/** The next alpha byte that is inside, or that isn't. Kept bare, since Hermes interprets it. */
function seek(
  rgba: Uint8Array,
  start: number,
  end: number,
  stride: number,
  level: number,
  inside: boolean,
): number {
  let byte = start;
  if (inside) while (byte < end && (rgba[byte] as number) <= level) byte += stride;
  else while (byte < end && (rgba[byte] as number) > level) byte += stride;
  return byte;
}

function everyOther(ring: Ring): Ring {
  return ring.filter((_, index) => index % 2 === 0);
}
