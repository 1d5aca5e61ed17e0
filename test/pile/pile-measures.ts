import type { Body, World } from '@stickleaf/mobile/src/features/month/physics/world';

/** How far the furthest body reaches through a wall, or NaN if any has become that. */
export function overhang({ bodies, width, height, lid }: World): number {
  let worst = 0;
  for (const { x, y, angle, half, radius } of bodies) {
    const reachX = radius + half * Math.abs(Math.cos(angle));
    const reachY = radius + half * Math.abs(Math.sin(angle));
    worst = Math.max(worst, reachX - x, x + reachX - width, lid + reachY - y, y + reachY - height);
  }
  return worst;
}

function covers({ x, y, axisX, axisY, half, radius }: Body, pointX: number, pointY: number) {
  const along = Math.max(-half, Math.min(half, (pointX - x) * axisX + (pointY - y) * axisY));
  return Math.hypot(pointX - x - along * axisX, pointY - y - along * axisY) <= radius;
}

/** The largest share of any body that lies under one other, sampled on a grid. */
export function mostHidden({ bodies }: World): number {
  const grid = [-0.9, -0.7, -0.5, -0.3, -0.1, 0.1, 0.3, 0.5, 0.7, 0.9];
  const shares = bodies.flatMap((body) => {
    const { x, y, axisX, axisY, half, radius } = body;
    const samples = grid
      .flatMap((u) => grid.map((v) => ({ along: u * (half + radius), across: v * radius })))
      .map(({ along, across }) => ({
        x: x + along * axisX - across * axisY,
        y: y + along * axisY + across * axisX,
      }))
      .filter((point) => covers(body, point.x, point.y));
    const isNear = (other: Body) =>
      Math.hypot(other.x - x, other.y - y) < half + radius + other.half + other.radius;
    return bodies
      .filter((other) => other !== body && isNear(other))
      .map((other) => samples.filter((point) => covers(other, point.x, point.y)).length)
      .map((covered) => covered / samples.length);
  });
  return Math.max(0, ...shares);
}
