import type { Outline } from '@stickleaf/types';
import type { Capsule } from './physics/world';

const DIRECTIONS = 24;
/** Anything thinner for its length would be squeezed through its neighbours. */
const MIN_GIRTH = 0.15;

function reachOf(outline: Outline, cos: number, sin: number): number {
  let furthest = -Infinity;
  for (const ring of outline) {
    for (let index = 0; index < ring.length; index += 2) {
      const reach = (ring[index] as number) * cos + (ring[index + 1] as number) * sin;
      if (reach > furthest) furthest = reach;
    }
  }
  return furthest;
}

/**
 * The capsule that reaches about as far as the outline in every direction θ, in the outline's
 * pixels. A capsule reaches `centre · (cos θ, sin θ) + radius + half × |cos(θ − angle)|`, and
 * `|cos t|` is `2/π + 4/3π × cos 2t + …`, so the first three Fourier terms give all five numbers.
 */
export function fitCapsule(outline: Outline): Capsule {
  let [mean, x, y, stretchX, stretchY] = [0, 0, 0, 0, 0];
  for (let index = 0; index < DIRECTIONS; index++) {
    const theta = (2 * Math.PI * index) / DIRECTIONS;
    const share = reachOf(outline, Math.cos(theta), Math.sin(theta)) / DIRECTIONS;
    mean += share;
    x += 2 * share * Math.cos(theta);
    y += 2 * share * Math.sin(theta);
    stretchX += 2 * share * Math.cos(2 * theta);
    stretchY += 2 * share * Math.sin(2 * theta);
  }
  const half = (3 * Math.PI * Math.hypot(stretchX, stretchY)) / 4;
  const radius = Math.max(mean - (2 * half) / Math.PI, MIN_GIRTH * half);
  return { x, y, angle: Math.atan2(stretchY, stretchX) / 2, half, radius };
}
