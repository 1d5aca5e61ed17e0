import type { Acceleration, Point } from '@stickleaf/types';

// These four are in g.
const SHAKE = 2.5;
/** Within 15° of flat there is no telling which way is down. */
const FLAT = 0.25;
/** More than a steady hand's tremor, which must let the pile sleep. */
const LEAST_CHANGE = 0.09;
/** A wrist turns only so far, so 45° counts as 90°, and 30° as 50°. Slight tilts stay true. */
const FULLY_SIDEWAYS = 0.7;

const MS_BETWEEN_SHAKES = 350;

interface Handlers {
  onTilt(down: Point): void;
  onShake(): void;
}

function downFor({ x, y }: Point): Point {
  if (Math.hypot(x, y) < FLAT) return { x: 0, y: 1 };
  const upright = y * Math.max(0, 1 - (x / FULLY_SIDEWAYS) ** 2);
  const length = Math.hypot(x, upright);
  return { x: x / length, y: upright / length };
}

/** Boils the accelerometer's stream down to changes of tilt, and shakes. */
export function createMotionReader({ onTilt, onShake }: Handlers): (reading: Acceleration) => void {
  // No tilt is this strong, so the first always counts as a change.
  let held = { x: SHAKE, y: SHAKE };
  let shakenAt = -Infinity;

  return ({ x, y, z }) => {
    if (Math.hypot(x, y, z) > SHAKE) {
      if (performance.now() - shakenAt < MS_BETWEEN_SHAKES) return;
      shakenAt = performance.now();
      onShake();
    } else if (Math.hypot(x - held.x, y - held.y) > LEAST_CHANGE) {
      held = { x, y };
      onTilt(downFor(held));
    }
  };
}
