import type { Acceleration } from '@stickleaf/types';

/**
 * Turns an accelerometer's reading, in g, into the pull on a loose object. Both systems point y up
 * the screen and z out of it, but iOS reports the pull and Android the force that resists it.
 */
export function screenPull({ x, y, z }: Acceleration, system: string): Acceleration {
  return system === 'ios' ? { x, y: -y, z: -z } : { x: -x, y, z };
}
