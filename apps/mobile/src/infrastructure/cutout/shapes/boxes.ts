import type { Box, Point, Size } from '@stickleaf/types';

export function longSide({ width, height }: Size): number {
  return Math.max(width, height);
}

export function wholeOf({ width, height }: Size): Box {
  return { x: 0, y: 0, width, height };
}

/** The same proportions in whole pixels, with this long side. */
export function withLongSide(size: Size, side: number): Size {
  const scale = side / longSide(size);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function boundsOf(points: Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function padded({ x, y, width, height }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function intersection(a: Box, b: Box): Box {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return { x, y, width, height };
}

export function overlaps(a: Box, b: Box): boolean {
  const { width, height } = intersection(a, b);
  return width > 0 && height > 0;
}

const sidesOf = ({ x, y, width, height }: Box): number[] => [x, y, x + width, y + height];

export function isAlike(a: Box, b: Box, tolerance: number): boolean {
  const others = sidesOf(b);
  return sidesOf(a).every((side, index) => Math.abs(side - (others[index] as number)) < tolerance);
}

/** Whether a shape runs into a side of the crop that is not a side of the photo. */
export function isSliced(shape: Box, crop: Box, photo: Size): boolean {
  const near = longSide(crop) / 100;
  const [shapeSides, photoSides] = [sidesOf(shape), sidesOf(wholeOf(photo))];
  return sidesOf(crop).some((side, index) => {
    const meets = (sides: number[]): boolean => Math.abs((sides[index] as number) - side) < near;
    return meets(shapeSides) && !meets(photoSides);
  });
}
