'worklet';

import { GRAVITY, STEP } from './tuning.worklet';
import type { World } from './world';

/** The pile sleeps once nothing has moved faster than this for that long. */
const REST_SPEED = 5;
const REST_TIME = 0.15;

/** The seconds of stillness between which the brake goes from off to fully on. */
const BRAKE_FROM = 1.5;
const BRAKE_UNTIL = 2.3;
/** A body is braked only while others press on it with this share of its weight. */
const LEAST_LOAD = 0.1;

export function isAsleep(world: World): boolean {
  return world.restTime >= REST_TIME;
}

export function wake(world: World): void {
  world.stillTime = world.restTime = 0;
}

/** Paper soon stops rocking and creeping, where ideal capsules go on. What falls is left alone. */
export function brake({ bodies, contacts, stillTime }: World): void {
  if (stillTime < BRAKE_FROM) return;
  for (const body of bodies) body.load = 0;
  for (const { a, b, push } of contacts) {
    a.load += push;
    b.load += push;
  }
  const kept = 1 - Math.min(1, (stillTime - BRAKE_FROM) / (BRAKE_UNTIL - BRAKE_FROM)) ** 3;
  for (const body of bodies) {
    if (body.load * body.inverseMass < LEAST_LOAD * GRAVITY * STEP) continue;
    body.vx *= kept;
    body.vy *= kept;
    body.spin *= kept;
  }
}

export function timeRest(world: World): void {
  const moving = world.bodies.some(
    ({ vx, vy, spin, span, radius }) => Math.hypot(vx, vy, spin * (span + radius)) > REST_SPEED,
  );
  world.stillTime += STEP;
  world.restTime = moving || world.lid < 0 ? 0 : world.restTime + STEP;
}
