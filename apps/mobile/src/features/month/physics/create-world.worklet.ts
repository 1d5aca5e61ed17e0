'worklet';

import type { Size } from '@stickleaf/types';
import type { Body, Capsule, World } from './world';

/** Stickers tuck a little under each other's edges, as paper does. */
const CORE_SHARE = 0.88;

function createBody({ x, y, angle, half, radius }: Capsule, id: number): Body {
  const movable = radius > 0;
  // An ellipse of the same length and width is near enough.
  const inertia = ((half + radius) ** 2 + radius ** 2) / 4;
  return {
    id,
    half,
    radius,
    core: radius * CORE_SHARE,
    inverseMass: movable ? 1 : 0,
    inverseInertia: movable ? 1 / inertia : 0,
    x,
    y,
    angle,
    before: { x, y, angle },
    contacts: [],
    vx: 0,
    vy: 0,
    spin: 0,
    axisX: Math.cos(angle),
    axisY: Math.sin(angle),
    left: 0,
    right: 0,
    top: 0,
    bottom: 0,
    support: 0,
  };
}

/** Copies what it is given, which on a phone is frozen. `seed` is a whole number above 0. */
export function createWorld(box: Size, starts: readonly Capsule[], seed: number): World {
  const bodies = starts.map(createBody);
  return {
    width: box.width,
    height: box.height,
    bodies,
    byHeight: bodies.slice(),
    walls: createBody({ x: 0, y: 0, angle: 0, half: 0, radius: 0 }, -1),
    contacts: [],
    lid: bodies.reduce((lid, { y, half, radius }) => Math.min(lid, y - half - radius), 0),
    down: { x: 0, y: 1 },
    step: 0,
    owedTime: 0,
    stillTime: 0,
    restTime: 0,
    randomState: seed,
  };
}
