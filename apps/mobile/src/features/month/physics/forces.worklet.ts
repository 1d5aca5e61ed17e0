'worklet';

import type { Point } from '@stickleaf/types';
import { nextRandom, randomWithin } from './random.worklet';
import { wake } from './rest.worklet';
import { GRAVITY } from './tuning.worklet';
import type { World } from './world';

const MAX_TOSS_SPIN = 12;

export function tilt(world: World, down: Point): void {
  if (down.x === world.down.x && down.y === world.down.y) return;
  world.down = down;
  wake(world);
}

/** Tosses every body against gravity. The higher ones go faster, so that the pile opens out. */
export function scatter(world: World): void {
  const { down, width, height } = world;
  const depth = Math.abs(down.x) * width + Math.abs(down.y) * height;
  const speedToCross = Math.sqrt(2 * GRAVITY * depth);
  for (const body of world.bodies) {
    const level = 0.5 - ((body.x - width / 2) * down.x + (body.y - height / 2) * down.y) / depth;
    const up = speedToCross * (0.45 + 0.45 * level + 0.5 * nextRandom(world));
    const aside = randomWithin(world, 0.5 * speedToCross);
    body.vx = aside * down.y - up * down.x;
    body.vy = -aside * down.x - up * down.y;
    body.spin = randomWithin(world, MAX_TOSS_SPIN);
  }
  wake(world);
}
