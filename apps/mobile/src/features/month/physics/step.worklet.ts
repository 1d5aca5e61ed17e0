'worklet';

import type { Point } from '@stickleaf/types';
import { findContacts } from './collisions.worklet';
import { brake, isAsleep, timeRest } from './rest.worklet';
import { solveContacts } from './solver.worklet';
import { GRAVITY, STEP } from './tuning.worklet';
import type { Body, BodyPose, World } from './world';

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

function move(body: Body, { width, height, lid }: World): void {
  const { before, half, radius } = body;
  before.x = body.x;
  before.y = body.y;
  before.angle = body.angle;
  body.angle += body.spin * STEP;
  body.axisX = Math.cos(body.angle);
  body.axisY = Math.sin(body.angle);

  // Contacts give a little under a heavy blow. The walls must not.
  const reachX = radius + Math.abs(body.axisX) * half - 1;
  const reachY = radius + Math.abs(body.axisY) * half - 1;
  body.x = Math.max(reachX, Math.min(body.x + body.vx * STEP, width - reachX));
  body.y = Math.max(lid + reachY, Math.min(body.y + body.vy * STEP, height - reachY));
}

function pull({ bodies, height }: World, down: Point): void {
  const [pullX, pullY] = [down.x * GRAVITY * STEP, down.y * GRAVITY * STEP];
  for (const body of bodies) {
    body.vx = body.vx * DRAG + pullX;
    body.vy = body.vy * DRAG + pullY;
    body.spin *= SPIN_DRAG;
    body.inverseMass = Math.exp((-STACKING * (body.x * down.x + body.y * down.y)) / height);
    body.inverseInertia = body.inverseMass / body.spread;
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
  findContacts(world);
  solveContacts(world.contacts);
  brake(world);
  for (const body of world.bodies) move(body, world);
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
