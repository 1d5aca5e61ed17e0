import { screenPull } from '@stickleaf/mobile/src/infrastructure/motion/screen-pull';
import type { Motion } from '@stickleaf/types';
import { handMotion, moveByKey } from '../controls/hand-motion';

const STANDARD_GRAVITY = 9.80665;

const inG = (value: number | null): number => (value ?? 0) / STANDARD_GRAVITY;

/** The browser's own motion events where it has them, and the dev controls. */
export const browserMotion: Motion = {
  subscribe(listener) {
    function onDeviceMotion({ accelerationIncludingGravity: reading }: DeviceMotionEvent): void {
      // With no sensor, Chromium sends one event full of nulls.
      if (!reading || reading.x === null) return;
      // The web's standard has Android's signs.
      listener(screenPull({ x: inG(reading.x), y: inG(reading.y), z: inG(reading.z) }, 'android'));
    }

    window.addEventListener('devicemotion', onDeviceMotion);
    window.addEventListener('keydown', moveByKey);
    const stopFollowingHand = handMotion.subscribe((reading) => listener(reading));
    listener(handMotion.getState());
    return () => {
      window.removeEventListener('devicemotion', onDeviceMotion);
      window.removeEventListener('keydown', moveByKey);
      stopFollowingHand();
    };
  },
};
