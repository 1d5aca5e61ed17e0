'worklet';

import type { Size } from '@stickleaf/types';
import { placeBody } from './place-body.worklet';
import { randomWithin } from './random.worklet';
import type { Body, Capsule, World } from './world';

const POUR_SPEED = 420;
const POUR_SPREAD = 140;
const POUR_SPIN = 2;
/** In corner radii. Any deeper, and the spines of two tucked photos would meet. */
const DEEPEST_RIM = 2.4;

function createBody({ x, y, angle, half, flank, radius, fringe }: Capsule, id: number): Body {
  return {
    id,
    half,
    flank,
    radius,
    fringe,
    // That of an ellipse of the same length and width is near enough.
    spread: ((half + radius) ** 2 + (flank + radius) ** 2) / 4,
    corners: Array.from({ length: flank > 0 ? 4 : 2 }, () => ({ x, y })),
    span: Math.hypot(half, flank),
    rim: Math.min(flank + radius, DEEPEST_RIM * radius),
    inverseMass: 0,
    inverseInertia: 0,
    x,
    y,
    angle,
    before: { x, y, angle },
    contacts: [],
    vx: 0,
    vy: 0,
    spin: 0,
    axisX: 1,
    axisY: 0,
    reachX: 0,
    reachY: 0,
    swing: 0,
    left: 0,
    right: 0,
    top: 0,
    bottom: 0,
    load: 0,
  };
}

/** Copies what it is given, which on a phone is frozen. `seed` is a whole number above 0. */
export function createWorld(box: Size, starts: readonly Capsule[], seed: number): World {
  const random = { randomState: seed };
  const bodies = starts.map(createBody);
  for (const body of bodies) {
    body.vx = randomWithin(random, POUR_SPREAD);
    body.vy = POUR_SPEED + randomWithin(random, POUR_SPREAD);
    body.spin = randomWithin(random, POUR_SPIN);
  }
  const world: World = {
    width: box.width,
    height: box.height,
    bodies,
    byHeight: bodies.slice(),
    walls: createBody({ x: 0, y: 0, angle: 0, half: 0, flank: 0, radius: 0, fringe: 0 }, -1),
    contacts: [],
    lid: bodies.reduce((lid, { y, span, radius }) => Math.min(lid, y - span - radius), 0),
    down: { x: 0, y: 1 },
    step: 0,
    owedTime: 0,
    looseUntil: 0,
    stillTime: 0,
    restTime: 0,
    randomState: random.randomState,
  };
  for (const body of bodies) placeBody(world, body, body.x, body.y, body.angle);
  return world;
}
