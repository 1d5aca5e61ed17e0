import type { Outline, Point, Ring, Size } from '@stickleaf/types';
import simplify from 'simplify-js';

const LEAST_ISLAND = 0.1;
const LEAST_HOLE = 0.02;
const MOST_OUTLINE_POINTS = 64;
const MOST_OUTLINE_RINGS = 10;

/** Negative for a hole. */
export function areaOf(ring: Ring): number {
  let twice = 0;
  let last = ring[ring.length - 1] as Point;
  for (const point of ring) {
    twice += last.x * point.y - point.x * last.y;
    last = point;
  }
  return twice / 2;
}

export function contains(rings: Ring[], { x, y }: Point): boolean {
  let inside = false;
  for (const ring of rings) {
    let a = ring[ring.length - 1] as Point;
    for (const b of ring) {
      if (a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x))
        inside = !inside;
      a = b;
    }
  }
  return inside;
}

/** Drops these islands and fills these holes, along with whatever lay within them. */
export function withoutRings(rings: Ring[], unwanted: (ring: Ring) => boolean): Ring[] {
  const dropped = rings.filter(unwanted);
  return rings.filter(
    (ring) =>
      !dropped.includes(ring) && !dropped.some((other) => contains([other], ring[0] as Point)),
  );
}

/** Drops the islands and fills the holes that are small beside the largest part. */
export function withoutCrumbs(rings: Ring[], mayGo: (ring: Ring) => boolean = () => true): Ring[] {
  const largest = Math.max(0, ...rings.map(areaOf));
  return withoutRings(rings, (ring) => {
    const share = areaOf(ring) / largest;
    return share < LEAST_ISLAND && share > -LEAST_HOLE && mayGo(ring);
  });
}

export function roundedRectangle({ width, height }: Size, radius: number): Ring {
  const steps = 24;
  const centres = [
    { x: width - radius, y: height - radius },
    { x: radius, y: height - radius },
    { x: radius, y: radius },
    { x: width - radius, y: radius },
  ];
  return centres.flatMap(({ x, y }, quarter) =>
    Array.from({ length: steps + 1 }, (_, step) => {
      const angle = ((quarter + step / steps) * Math.PI) / 2;
      return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
    }),
  );
}

/** Few enough points for a month of stickers to share one record. */
export function toOutline(rings: Ring[]): Outline {
  const largest = [...rings]
    .sort((a, b) => Math.abs(areaOf(b)) - Math.abs(areaOf(a)))
    .slice(0, MOST_OUTLINE_RINGS);
  for (let tolerance = 1; ; tolerance *= 1.5) {
    const coarse = largest
      .map((ring) => simplify([...ring, ring[0] as Point], tolerance, true).slice(0, -1))
      .filter((ring) => ring.length > 2);
    if (coarse.flat().length <= MOST_OUTLINE_POINTS) {
      return coarse.map((ring) => ring.flatMap(({ x, y }) => [Math.round(x), Math.round(y)]));
    }
  }
}
