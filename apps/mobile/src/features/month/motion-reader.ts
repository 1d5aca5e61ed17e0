import type { Acceleration, Point } from '@stickleaf/types';

// These three are in g.
const SHAKE = 2.5;
/** Within 15° of flat there is no telling which way is down. */
const FLAT = 0.25;
/** More than a steady hand's tremor, which must let the pile sleep. */
const LEAST_CHANGE = 0.09;

const MS_BETWEEN_SHAKES = 350;

interface Handlers {
  onTilt(down: Point): void;
  onShake(): void;
}

/** Boils the accelerometer's stream down to changes of tilt, and shakes. */
export function createMotionReader({ onTilt, onShake }: Handlers): (reading: Acceleration) => void {
  let held = { x: Infinity, y: Infinity };
  let shakenAt = -Infinity;

  return ({ x, y, z }) => {
    if (Math.hypot(x, y, z) > SHAKE) {
      if (performance.now() - shakenAt < MS_BETWEEN_SHAKES) return;
      shakenAt = performance.now();
      onShake();
    } else if (Math.hypot(x - held.x, y - held.y) > LEAST_CHANGE) {
      held = { x, y };
      const lean = Math.hypot(x, y);
      onTilt(lean < FLAT ? { x: 0, y: 1 } : { x: x / lean, y: y / lean });
    }
  };
}
