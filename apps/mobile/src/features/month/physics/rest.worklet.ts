'worklet';

import { GRAVITY, STEP } from './tuning.worklet';
import type { World } from './world';

/** The pile sleeps once nothing has moved faster than this for that long. */
const REST_SPEED = 5;
const REST_TIME = 0.15;

/** The seconds of stillness between which the brake goes from off to fully on. */
const BRAKE_FROM = 1.5;
const BRAKE_UNTIL = 2.4;
/** The share of a body's weight that others must bear for the brake to act on it. */
const BORNE = 0.1;

export function isAsleep(world: World): boolean {
  return world.restTime >= REST_TIME;
}

export function wake(world: World): void {
  world.stillTime = world.restTime = 0;
}

/** Paper soon stops rocking and creeping, where ideal capsules go on. What falls is left alone. */
export function brake({ bodies, contacts, down, stillTime }: World): void {
  if (stillTime < BRAKE_FROM) return;
  for (const body of bodies) body.support = 0;
  for (const { a, b, normalX, normalY, push, rub } of contacts) {
    const weight =
      (push * normalX - rub * normalY) * down.x + (push * normalY + rub * normalX) * down.y;
    a.support += weight;
    b.support -= weight;
  }
  const kept = 1 - Math.min(1, (stillTime - BRAKE_FROM) / (BRAKE_UNTIL - BRAKE_FROM)) ** 3;
  for (const body of bodies) {
    if (body.support < BORNE * GRAVITY * STEP) continue;
    body.vx *= kept;
    body.vy *= kept;
    body.spin *= kept;
  }
}

export function timeRest(world: World): void {
  const moving = world.bodies.some(
    ({ vx, vy, spin, half, radius }) => Math.hypot(vx, vy, spin * (half + radius)) > REST_SPEED,
  );
  world.stillTime += STEP;
  world.restTime = moving || world.lid < 0 ? 0 : world.restTime + STEP;
}
