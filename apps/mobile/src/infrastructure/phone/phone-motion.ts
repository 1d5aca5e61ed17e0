import type { Motion } from '@stickleaf/types';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { screenPull } from '../motion/screen-pull';

/** The default of 100 ms would miss the peak of a shake. */
const INTERVAL_MS = 20;

export const phoneMotion: Motion = {
  subscribe(listener) {
    Accelerometer.setUpdateInterval(INTERVAL_MS);
    const subscription = Accelerometer.addListener((reading) =>
      listener(screenPull(reading, Platform.OS)),
    );
    return () => subscription.remove();
  },
};
