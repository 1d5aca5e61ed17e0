'worklet';

import type { Outline, Point } from '@stickleaf/types';

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function difference(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function midpointOf([from, to]: readonly [Point, Point]): Point {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

export function turnAndScale({ x, y }: Point, angle: number, scale: number): Point {
  const cos = Math.cos(angle) * scale;
  const sin = Math.sin(angle) * scale;
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function forEachEdge(rings: Outline, visit: (from: Point, to: Point) => void): void {
  for (const ring of rings) {
    let from = { x: ring[ring.length - 2] ?? 0, y: ring[ring.length - 1] ?? 0 };
    for (let index = 0; index < ring.length; index += 2) {
      const to = { x: ring[index] ?? 0, y: ring[index + 1] ?? 0 };
      visit(from, to);
      from = to;
    }
  }
}

/** The point of the filled shape nearest to `point`: that point itself, if it is inside. */
export function nearestInShape(rings: Outline, point: Point): Point {
  let inside = false;
  let nearest = { x: Infinity, y: Infinity };
  forEachEdge(rings, (from, to) => {
    const edge = difference(from, to);
    const arm = difference(from, point);
    if (from.y > point.y !== to.y > point.y && arm.x < (edge.x * arm.y) / edge.y) inside = !inside;
    const along = clamp((arm.x * edge.x + arm.y * edge.y) / (edge.x ** 2 + edge.y ** 2 || 1), 0, 1);
    const foot = { x: from.x + edge.x * along, y: from.y + edge.y * along };
    if (distance(foot, point) < distance(nearest, point)) nearest = foot;
  });
  return inside ? point : nearest;
}

/** Twice the area over the perimeter, which for a strip is its width. */
export function thicknessOf(rings: Outline): number {
  let doubleArea = 0;
  let perimeter = 0;
  forEachEdge(rings, (from, to) => {
    doubleArea += from.x * to.y - to.x * from.y;
    perimeter += distance(from, to);
  });
  return Math.abs(doubleArea) / (perimeter || 1);
}
