import type { Body, World } from '@stickleaf/mobile/src/features/month/physics/world';

/** How far the furthest body reaches through a wall, or NaN if any has become that. */
export function overhang({ bodies, width, height, lid }: World): number {
  let worst = 0;
  for (const { x, y, angle, half, flank, radius } of bodies) {
    const [level, steep] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
    const reachX = radius + half * level + flank * steep;
    const reachY = radius + half * steep + flank * level;
    worst = Math.max(worst, reachX - x, x + reachX - width, lid + reachY - y, y + reachY - height);
  }
  return worst;
}

function covers({ x, y, axisX, axisY, half, flank, radius }: Body, point: Point): boolean {
  const along = Math.abs((point.x - x) * axisX + (point.y - y) * axisY);
  const across = Math.abs((point.y - y) * axisX - (point.x - x) * axisY);
  return Math.hypot(Math.max(0, along - half), Math.max(0, across - flank)) <= radius;
}

const reachOf = ({ half, flank, radius }: Body): number => half + flank + radius;

/** The largest share of any body that all those drawn above it hide together, sampled on a grid. */
export function mostHidden({ bodies }: World): number {
  const grid = [-0.9, -0.7, -0.5, -0.3, -0.1, 0.1, 0.3, 0.5, 0.7, 0.9];
  const shares = bodies.map((body, index) => {
    const { x, y, axisX, axisY, half, flank, radius } = body;
    const samples = grid
      .flatMap((u) =>
        grid.map((v) => ({ along: u * (half + radius), across: v * (flank + radius) })),
      )
      .map(({ along, across }) => ({
        x: x + along * axisX - across * axisY,
        y: y + along * axisY + across * axisX,
      }))
      .filter((point) => covers(body, point));
    const above = bodies
      .slice(index + 1)
      .filter((other) => Math.hypot(other.x - x, other.y - y) < reachOf(body) + reachOf(other));
    const hidden = samples.filter((point) => above.some((other) => covers(other, point)));
    return hidden.length / samples.length;
  });
  return Math.max(...shares);
}
