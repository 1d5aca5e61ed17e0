'worklet';

import type { Point } from '@stickleaf/types';
import { findContacts } from './collisions.worklet';
import { placeBody } from './place-body.worklet';
import { brake, isAsleep, timeRest } from './rest.worklet';
import { solveContacts } from './solver.worklet';
import { GRAVITY, STEP } from './tuning.worklet';
import type { BodyPose, World } from './world';

/** After a stall, the rest of the lost time is dropped rather than caught up. */
const MAX_FRAME = 1 / 15;
/** What is left of a body's speed, and of its spin, after a step through the air. */
const DRAG = 1 - 0.9 * STEP;
const SPIN_DRAG = 1 - 2.5 * STEP;
/** The lid comes down after the stickers, a little more slowly than they fall. */
const LID_PULL = 0.6 * GRAVITY;
const LID_SPEED = 1500;
/** Deeper bodies count as heavier, so that few passes hold up a tall pile without a wobble. */
const STACKING = 6;
/** The spin that a photo gains in each step for which it stands on a corner. */
const TOPPLING = 30 * STEP;

function move(world: World, seconds: number): void {
  for (const body of world.bodies) {
    const { x, y, angle, vx, vy, spin, before } = body;
    before.x = x;
    before.y = y;
    before.angle = angle;
    placeBody(world, body, x + vx * seconds, y + vy * seconds, angle + spin * seconds);
  }
}

function pull({ bodies, height }: World, down: Point): void {
  const [pullX, pullY] = [down.x * GRAVITY * STEP, down.y * GRAVITY * STEP];
  const [liftX, liftY] = [(-STACKING * down.x) / height, (-STACKING * down.y) / height];
  for (const body of bodies) {
    body.vx = body.vx * DRAG + pullX;
    body.vy = body.vy * DRAG + pullY;
    body.spin *= SPIN_DRAG;
    body.inverseMass = Math.exp(body.x * liftX + body.y * liftY);
    body.inverseInertia = body.inverseMass / body.spread;
  }
}

/** Paper never balances. On a photo that lies flat, the nudges at its two corners cancel. */
function topple({ contacts, walls, down }: World): void {
  for (const { a, b, push, normalX, normalY, pushArmB } of contacts) {
    // The walls' contacts are listed first.
    if (a !== walls) return;
    const standsOn = push > 0 && normalX * down.x + normalY * down.y < -Math.SQRT1_2;
    if (standsOn && b.flank > 0) b.spin += Math.sign(pushArmB) * TOPPLING;
  }
}

function lowerLid(world: World): void {
  const speed = Math.min(LID_SPEED, LID_PULL * world.step * STEP);
  world.lid = Math.min(0, world.lid + speed * STEP);
}

export function step(world: World): void {
  world.step++;
  lowerLid(world);
  // Until the lid is on, stickers fall into the box however the phone is held.
  pull(world, world.lid < 0 ? { x: 0, y: 1 } : world.down);
  topple(world);
  findContacts(world);
  solveContacts(world.contacts);
  brake(world);
  move(world, STEP);
  timeRest(world);
}

/** Takes as many whole steps as fit into a frame, and carries the remainder over. */
export function advance(world: World, seconds: number): void {
  world.owedTime += Math.min(seconds, MAX_FRAME);
  for (; world.owedTime >= STEP; world.owedTime -= STEP) {
    if (!isAsleep(world)) step(world);
  }
}

/** Where to draw each body: between its last two steps, so that any frame rate is smooth. */
export function posesOf(world: World): BodyPose[] {
  const lag = isAsleep(world) ? 0 : 1 - world.owedTime / STEP;
  return world.bodies.map(({ x, y, angle, before }) => ({
    x: x + (before.x - x) * lag,
    y: y + (before.y - y) * lag,
    angle: angle + (before.angle - angle) * lag,
  }));
}
