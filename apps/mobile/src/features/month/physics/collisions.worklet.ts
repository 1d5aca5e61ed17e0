'worklet';

import type { Point } from '@stickleaf/types';
import { addContact } from './contact.worklet';
import { STEP, TUCK } from './tuning.worklet';
import type { Body, World } from './world';

/** Bodies this close count as touching even when neither moves. */
const NEAR = 1;
/** A row from wall to wall would jam, so a tilt tucks it in further to give it room to slide. */
const ROW_TUCK = 0.28;
/** A larger pile has loose stickers on top to slide, and would only be squashed. */
const MOST_THAT_JAM = 8;

/** A body has a contact slot for each corner: against each wall, then each other body. */
const CORNERS = 4;
const WALLS = 4;

/** The wall lies where `normal · point` equals `offset`, and its normal points into the box. */
function touchWall(
  world: World,
  body: Body,
  wall: number,
  normalX: number,
  normalY: number,
  offset: number,
): void {
  const { corners, radius } = body;
  for (let corner = 0; corner < corners.length; corner++) {
    const centre = corners[corner] as Point;
    const x = centre.x - normalX * radius;
    const y = centre.y - normalY * radius;
    const gap = x * normalX + y * normalY - offset;
    addContact(world, world.walls, body, CORNERS * wall + corner, x, y, normalX, normalY, gap);
  }
}

/** Each round corner of `b` against the spine of `a`. They touch when `apart` from each other. */
function touchCorners(world: World, a: Body, b: Body, apart: number, range: number): void {
  const { x: centreX, y: centreY, axisX, axisY, half, flank } = a;
  const { corners } = b;
  for (let corner = 0; corner < corners.length; corner++) {
    const { x, y } = corners[corner] as Point;
    const dx = x - centreX;
    const dy = y - centreY;
    let along = dx * axisX + dy * axisY;
    along = along > half ? along - half : along < -half ? along + half : 0;
    // Past a round end, the call for the other body finds the same contact.
    if (a.id > b.id && along !== 0 && flank === 0) continue;
    let across = dy * axisX - dx * axisY;
    if (flank > 0) across = across > flank ? across - flank : across < -flank ? across + flank : 0;
    const squared = along * along + across * across;
    if (squared > range * range || squared === 0) continue;

    const { radius } = b;
    const distance = Math.sqrt(squared);
    const normalX = (along * axisX - across * axisY) / distance;
    const normalY = (along * axisY + across * axisX) / distance;
    const atX = x - normalX * radius;
    const atY = y - normalY * radius;
    const slot = CORNERS * (WALLS + a.id) + corner;
    addContact(world, a, b, slot, atX, atY, normalX, normalY, distance - apart);
  }
}

/** Whether all of `b`'s spine lies off one side, or one end, of `a`'s. */
function liesClearOf({ x, y, axisX, axisY, half, flank }: Body, b: Body): boolean {
  const { abs } = Math;
  const dx = b.x - x;
  const dy = b.y - y;
  const level = abs(axisX * b.axisX + axisY * b.axisY);
  const skew = abs(axisX * b.axisY - axisY * b.axisX);
  return (
    abs(axisX * dy - axisY * dx) > flank + b.half * skew + b.flank * level ||
    abs(axisX * dx + axisY * dy) > half + b.half * level + b.flank * skew
  );
}

function touchBodies(world: World, a: Body, b: Body, tuck: number): void {
  const { sqrt } = Math;
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const dvx = b.vx - a.vx;
  const dvy = b.vy - a.vy;
  const apart = a.radius + b.radius - tuck * (a.rim < b.rim ? a.rim : b.rim);
  const range = apart + NEAR + (sqrt(dvx * dvx + dvy * dvy) + a.swing + b.swing) * STEP;
  const leastApart = sqrt(dx * dx + dy * dy) - a.span - b.span;
  if (leastApart > range) return;

  if (leastApart > 0 || liesClearOf(a, b) || liesClearOf(b, a)) {
    touchCorners(world, a, b, apart, range);
    touchCorners(world, b, a, apart, range);
  } else {
    // The spines have crossed. Their ends would hook together, so part the centres instead.
    const heading = Math.atan2(dy, dx);
    const slot = CORNERS * (WALLS + a.id);
    addContact(world, a, b, slot, b.x, b.y, Math.cos(heading), Math.sin(heading), -apart);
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
    const { x, y, fringe } = body;
    const swing = (body.swing = abs(body.spin) * body.span);
    const reachX = body.reachX + NEAR + (abs(body.vx) + swing) * STEP;
    const reachY = body.reachY + NEAR + (abs(body.vy) + swing) * STEP;
    const left = (body.left = x - reachX);
    const right = (body.right = x + reachX);
    const top = (body.top = y - reachY);
    const bottom = (body.bottom = y + reachY);
    if (left < fringe) touchWall(world, body, 0, 1, 0, fringe);
    if (right > width - fringe) touchWall(world, body, 1, -1, 0, fringe - width);
    if (top < lid) touchWall(world, body, 2, 0, 1, lid);
    if (bottom > height) touchWall(world, body, 3, 0, -1, -height);
  }

  if (world.step < world.looseUntil) return;
  sortByTop(byHeight);
  const count = byHeight.length;
  const tuck = count > MOST_THAT_JAM ? TUCK : TUCK + ROW_TUCK * abs(world.down.x);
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
