'worklet';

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
const LID_SPEED = 1500;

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

export function step(world: World): void {
  // Until the lid is on, stickers fall into the box however the phone is held.
  const pouring = world.lid < 0;
  const pullX = (pouring ? 0 : world.down.x) * GRAVITY * STEP;
  const pullY = (pouring ? 1 : world.down.y) * GRAVITY * STEP;
  world.step++;
  if (pouring)
    world.lid = Math.min(0, world.lid + Math.min(LID_SPEED, 0.6 * pullY * world.step) * STEP);
  for (const body of world.bodies) {
    body.vx = body.vx * DRAG + pullX;
    body.vy = body.vy * DRAG + pullY;
    body.spin *= SPIN_DRAG;
  }
  findContacts(world);
  solveContacts(world);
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
