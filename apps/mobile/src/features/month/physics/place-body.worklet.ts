'worklet';

import type { Point } from '@stickleaf/types';
import { WALL_GIVE } from './tuning.worklet';
import type { Body, World } from './world';

/** Gives a body this pose, or the nearest inside the walls, and works out what follows from it. */
export function placeBody(world: World, body: Body, toX: number, toY: number, angle: number): void {
  const { abs, max, min } = Math;
  const { half, flank, radius, corners } = body;
  const cos = (body.axisX = Math.cos(angle));
  const sin = (body.axisY = Math.sin(angle));
  const endX = cos * half;
  const endY = sin * half;
  const sideX = -sin * flank;
  const sideY = cos * flank;
  body.reachX = radius + abs(endX) + abs(sideX);
  body.reachY = radius + abs(endY) + abs(sideY);

  const roomX = body.reachX + body.fringe - WALL_GIVE;
  const roomY = body.reachY - WALL_GIVE;
  const x = (body.x = max(roomX, min(toX, world.width - roomX)));
  const y = (body.y = max(world.lid + roomY, min(toY, world.height - roomY)));
  body.angle = angle;

  for (let index = 0; index < corners.length; index += 2) {
    const corner = corners[index] as Point;
    const opposite = corners[index + 1] as Point;
    const dx = index === 0 ? endX + sideX : endX - sideX;
    const dy = index === 0 ? endY + sideY : endY - sideY;
    corner.x = x + dx;
    corner.y = y + dy;
    opposite.x = x - dx;
    opposite.y = y - dy;
  }
}
