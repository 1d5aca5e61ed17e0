import type { Outline, Point, Size } from '@stickleaf/types';
import { difference, turnAndScale } from '../../shared/stickers/plane.worklet';
import type { BodyPose, Capsule } from './physics/world';

const DIRECTIONS = 24;
/** Anything thinner for its length would be squeezed through its neighbours. */
const MIN_GIRTH = 0.15;
/** Shares of a rectangle's short side: the least and the most that its corners are rounded by. */
const SHARPEST_CORNER = 0.15;
const ROUNDEST_CORNER = 0.25;
const RECTANGLE_TURNS = 30;

type Shape = Omit<Capsule, 'fringe'>;
type Tip = Point & { theta: number; reach: number };

/** The point that lies furthest in the direction `theta`. */
function tipOf(points: Outline, theta: number): Tip {
  const [cos, sin] = [Math.cos(theta), Math.sin(theta)];
  const tip = { theta, reach: -Infinity, x: 0, y: 0 };
  for (const ring of points) {
    for (let index = 0; index < ring.length; index += 2) {
      const reach = (ring[index] as number) * cos + (ring[index + 1] as number) * sin;
      if (reach <= tip.reach) continue;
      tip.reach = reach;
      tip.x = ring[index] as number;
      tip.y = ring[index + 1] as number;
    }
  }
  return tip;
}

function meanReach(tips: readonly Tip[], weight = (_theta: number): number => 1): number {
  return tips.reduce((sum, { theta, reach }) => sum + reach * weight(theta), 0) / tips.length;
}

/**
 * A capsule reaches `centre · (cos θ, sin θ) + radius + half × |cos(θ − angle)|`, and `|cos t|` is
 * `2/π + 4/3π × cos 2t + …`, so the first three Fourier terms give all five numbers.
 */
function roundShape(tips: readonly Tip[]): Shape {
  const stretchX = 2 * meanReach(tips, (theta) => Math.cos(2 * theta));
  const stretchY = 2 * meanReach(tips, (theta) => Math.sin(2 * theta));
  const half = (3 * Math.PI * Math.hypot(stretchX, stretchY)) / 4;
  return {
    x: 2 * meanReach(tips, Math.cos),
    y: 2 * meanReach(tips, Math.sin),
    angle: Math.atan2(stretchY, stretchX) / 2,
    half,
    flank: 0,
    radius: Math.max(meanReach(tips) - (2 * half) / Math.PI, MIN_GIRTH * half),
  };
}

function boundsAt(hull: Outline, angle: number): BodyPose & Size {
  const reach = (quarters: number): number => tipOf(hull, angle + (quarters * Math.PI) / 2).reach;
  const [right, bottom, left, top] = [reach(0), reach(1), reach(2), reach(3)];
  const centre = turnAndScale({ x: right - left, y: bottom - top }, angle, 1 / 2);
  return { ...centre, angle, width: left + right, height: top + bottom };
}

/** The smallest rectangle round the tips, if they reach into its corners. */
function squareShape(tips: readonly Tip[]): Shape | null {
  const hull = [tips.flatMap(({ x, y }) => [x, y])];
  const { x, y, angle, width, height } = Array.from({ length: RECTANGLE_TURNS }, (_, turn) =>
    boundsAt(hull, (turn * Math.PI) / 2 / RECTANGLE_TURNS),
  ).reduce((best, next) => (next.width * next.height < best.width * best.height ? next : best));
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  // Rounding its corners by r takes (4/π − 1) × r off a rectangle's mean reach.
  const corner = ((width + height) / Math.PI - meanReach(tips)) / (4 / Math.PI - 1);
  if (corner > ROUNDEST_CORNER * short) return null;
  const radius = Math.max(corner, SHARPEST_CORNER * short, (MIN_GIRTH * long) / 2);
  return {
    x,
    y,
    angle: width < height ? angle - Math.PI / 2 : angle,
    half: long / 2 - radius,
    flank: Math.max(0, short / 2 - radius),
    radius,
  };
}

/** The body that reaches about as far as the outline in every direction, in the outline's pixels. */
export function fitCapsule(outline: Outline): Capsule {
  const tips = Array.from({ length: DIRECTIONS }, (_, index) =>
    tipOf(outline, (2 * Math.PI * index) / DIRECTIONS),
  );
  const shape = squareShape(tips) ?? roundShape(tips);
  const beyond = tips.map((tip) => {
    const { x, y } = turnAndScale(difference(shape, tip), -shape.angle, 1);
    const [along, across] = [Math.abs(x) - shape.half, Math.abs(y) - shape.flank];
    return Math.hypot(Math.max(0, along), Math.max(0, across)) - shape.radius;
  });
  return { ...shape, fringe: Math.max(0, ...beyond) };
}
