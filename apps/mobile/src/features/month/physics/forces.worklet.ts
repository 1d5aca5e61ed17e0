'worklet';

import type { Point } from '@stickleaf/types';
import { nextRandom, randomWithin } from './random.worklet';
import { wake } from './rest.worklet';
import { GRAVITY, STEP } from './tuning.worklet';
import type { World } from './world';

const MAX_TOSS_SPIN = 14;
/** For this long stickers slip over each other, or the pile would jump and land as one block. */
const TOSS_TIME = 0.3;
const MIXING = 0.35;

export function tilt(world: World, down: Point): void {
  if (down.x === world.down.x && down.y === world.down.y) return;
  world.down = down;
  wake(world);
}

/** Aims the bodies at spots all along one side of the box, roughly in their present order. */
function tossAlong(world: World, axis: 'x' | 'y', length: number): void {
  const lift = (world.down[axis] * GRAVITY * TOSS_TIME) / 2;
  world.bodies
    .map((body) => ({ body, order: body[axis] + randomWithin(world, MIXING * length) }))
    .sort((one, other) => one.order - other.order)
    .forEach(({ body }, rank) => {
      const share = (rank + nextRandom(world)) / world.bodies.length;
      const spot = body.radius + share * (length - 2 * body.radius);
      body[axis === 'x' ? 'vx' : 'vy'] = (spot - body[axis]) / TOSS_TIME - lift;
    });
}

export function scatter(world: World): void {
  tossAlong(world, 'x', world.width);
  tossAlong(world, 'y', world.height);
  for (const body of world.bodies) body.spin = randomWithin(world, MAX_TOSS_SPIN);
  world.looseUntil = world.step + TOSS_TIME / STEP;
  wake(world);
}
