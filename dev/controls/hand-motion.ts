import type { Acceleration, Point } from '@stickleaf/types';
import { createStore } from 'zustand/vanilla';

const SHAKE: Acceleration = { x: 0, y: -3.2, z: 0 };

const KEY_TILTS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -0.8, y: 0.6 },
  ArrowRight: { x: 0.8, y: 0.6 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** What an accelerometer would read in a phone held as the dev controls say. */
export const handMotion = createStore<Acceleration>(() => ({ x: 0, y: 1, z: 0 }));

/** Takes a point in the unit circle: its centre is a phone lying flat, its bottom one upright. */
export function tiltTo({ x, y }: Point): void {
  const lean = Math.hypot(x, y);
  if (lean > 1) handMotion.setState({ x: x / lean, y: y / lean, z: 0 });
  else handMotion.setState({ x, y, z: Math.sqrt(1 - lean ** 2) });
}

export function shake(): void {
  const held = handMotion.getState();
  handMotion.setState(SHAKE);
  handMotion.setState(held);
}

/** The arrow keys tilt and S shakes, unless the key was meant for something else. */
export function moveByKey(event: KeyboardEvent): void {
  const typing = event.target instanceof Element && event.target.matches('input, textarea');
  if (typing || event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey) return;
  const tilt = KEY_TILTS[event.key];
  if (tilt) tiltTo(tilt);
  else if (event.key.toLowerCase() === 's') shake();
}
