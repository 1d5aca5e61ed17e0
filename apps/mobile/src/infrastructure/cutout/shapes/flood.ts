import type { Size } from '@stickleaf/types';

/** Distances are whole numbers under this, so that a list per distance can serve as the queue. */
export const REACH = 1000;

/** Visits every cell of a grid within reach of the start, nearest first, by shortest paths. */
export function flood(
  { width, height }: Size,
  start: number,
  costOf: (from: number, to: number) => number,
  visit: (cell: number, distance: number) => void,
): void {
  const distances = new Uint16Array(width * height).fill(REACH);
  distances[start] = 0;
  const queue = Array.from({ length: REACH }, (_, distance) => (distance === 0 ? [start] : []));

  function step(from: number, to: number, distance: number): void {
    const known = distances[to] as number;
    if (known <= distance) return;
    const further = distance + ((costOf(from, to) + 0.5) | 0);
    if (further >= known) return;
    distances[to] = further;
    queue[further]?.push(to);
  }

  queue.forEach((waiting, distance) => {
    for (const cell of waiting) {
      if (distances[cell] !== distance) continue;
      visit(cell, distance);
      const column = cell % width;
      if (column > 0) step(cell, cell - 1, distance);
      if (column < width - 1) step(cell, cell + 1, distance);
      if (cell >= width) step(cell, cell - width, distance);
      if (cell + width < width * height) step(cell, cell + width, distance);
    }
  });
}
