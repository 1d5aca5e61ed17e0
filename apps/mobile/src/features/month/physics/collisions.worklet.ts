'worklet';

import { openContact, placeContact } from './contact.worklet';
import { STEP, TUCK } from './tuning.worklet';
import type { Body, World } from './world';

/** Bodies this close count as touching even when neither moves. */
const NEAR = 1;
/** A tilt tucks stickers in further, so that even a row from wall to wall has room to slide. */
const SIDEWAYS_TUCK = 0.28;

/** A body has a contact slot for each of its two ends: against each wall, then each other body. */
const WALL_SLOTS = 8;

/** The wall lies where `normal · point` equals `offset`, and its normal points into the box. */
function touchWall(
  world: World,
  body: Body,
  wall: number,
  normalX: number,
  normalY: number,
  offset: number,
): void {
  for (let end = 0; end < 2; end++) {
    const along = end === 0 ? body.half : -body.half;
    const x = body.x + body.axisX * along - normalX * body.radius;
    const y = body.y + body.axisY * along - normalY * body.radius;
    const contact = openContact(world, world.walls, body, 2 * wall + end);
    placeContact(contact, x, y, normalX, normalY, x * normalX + y * normalY - offset);
  }
}

/** Each round end of `b` against the spine of `a`. They touch when `apart` from each other. */
function touchEnds(world: World, a: Body, b: Body, apart: number, range: number): void {
  const { axisX, axisY, half } = a;
  for (let end = 0; end < 2; end++) {
    const offset = end === 0 ? b.half : -b.half;
    const endX = b.x + b.axisX * offset;
    const endY = b.y + b.axisY * offset;
    let dx = endX - a.x;
    let dy = endY - a.y;
    let along = dx * axisX + dy * axisY;
    if (along > half || along < -half) {
      // End meets end, which the call for the other body finds too.
      if (a.id > b.id) continue;
      along = along > 0 ? half : -half;
    }
    dx -= axisX * along;
    dy -= axisY * along;
    const squared = dx * dx + dy * dy;
    if (squared > range * range || squared === 0) continue;

    const distance = Math.sqrt(squared);
    dx /= distance;
    dy /= distance;
    const contact = openContact(world, a, b, WALL_SLOTS + 2 * a.id + end);
    placeContact(contact, endX - dx * b.radius, endY - dy * b.radius, dx, dy, distance - apart);
  }
}

function touchBodies(world: World, a: Body, b: Body, tuck: number): void {
  const { abs, sqrt } = Math;
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const dvx = b.vx - a.vx;
  const dvy = b.vy - a.vy;
  const closing = sqrt(dvx * dvx + dvy * dvy) + abs(a.spin) * a.half + abs(b.spin) * b.half;
  const apart = a.radius + b.radius - tuck * (a.radius < b.radius ? a.radius : b.radius);
  const range = apart + NEAR + closing * STEP;

  // How far each spine stays from the line through the other.
  const skew = abs(a.axisX * b.axisY - a.axisY * b.axisX);
  const clearOfA = abs(a.axisX * dy - a.axisY * dx) - b.half * skew;
  const clearOfB = abs(b.axisX * dy - b.axisY * dx) - a.half * skew;
  if (clearOfA > range || clearOfB > range) return;

  if (clearOfA > 0 || clearOfB > 0) {
    touchEnds(world, a, b, apart, range);
    touchEnds(world, b, a, apart, range);
  } else {
    // The spines have crossed. Their ends would hook together, so part the centres instead.
    const heading = Math.atan2(dy, dx);
    const contact = openContact(world, a, b, WALL_SLOTS + 2 * a.id);
    placeContact(contact, b.x, b.y, Math.cos(heading), Math.sin(heading), -apart);
  }
}

/** An insertion sort, since the order barely changes between steps. */
function sortByTop(bodies: Body[]): void {
  for (let next = 1; next < bodies.length; next++) {
    const body = bodies[next] as Body;
    let place = next;
    for (; place > 0; place--) {
      const above = bodies[place - 1] as Body;
      if (above.top <= body.top) break;
      bodies[place] = above;
    }
    bodies[place] = body;
  }
}

/** Lists what touches, and what is about to, so that nothing fast can pass through a thin pen. */
export function findContacts(world: World): void {
  const { abs } = Math;
  const { byHeight, width, height, lid } = world;
  world.contacts = [];
  for (const body of byHeight) {
    const padding = body.radius + NEAR + abs(body.spin) * body.half * STEP;
    const reachX = padding + abs(body.axisX) * body.half + abs(body.vx) * STEP;
    const reachY = padding + abs(body.axisY) * body.half + abs(body.vy) * STEP;
    body.left = body.x - reachX;
    body.right = body.x + reachX;
    body.top = body.y - reachY;
    body.bottom = body.y + reachY;
    if (body.left < 0) touchWall(world, body, 0, 1, 0, 0);
    if (body.right > width) touchWall(world, body, 1, -1, 0, -width);
    if (body.top < lid) touchWall(world, body, 2, 0, 1, lid);
    if (body.bottom > height) touchWall(world, body, 3, 0, -1, -height);
  }

  if (world.step < world.looseUntil) return;
  sortByTop(byHeight);
  const tuck = TUCK + SIDEWAYS_TUCK * abs(world.down.x);
  const count = byHeight.length;
  for (let first = 0; first < count; first++) {
    const a = byHeight[first] as Body;
    const { left, right, bottom } = a;
    for (let second = first + 1; second < count; second++) {
      const b = byHeight[second] as Body;
      if (b.top > bottom) break;
      if (b.left < right && b.right > left) touchBodies(world, a, b, tuck);
    }
  }
}
