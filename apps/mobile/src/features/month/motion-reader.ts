import type { Acceleration, Motion, Point } from '@stickleaf/types';
import { clamp, distance } from '../../shared/stickers/plane.worklet';

// These five are in g.
const SHAKE = 2.5;
/** Near flat there is no telling which way is down. A lean counts from 9°, and in full from 30°. */
const FLAT = 0.15;
const LEANING = 0.5;
/** More than a steady hand's tremor, which must let the pile sleep. */
const LEAST_CHANGE = 0.09;
/** A wrist turns only so far, so 45° counts as 90°, and 30° as 50°. Slight tilts stay true. */
const FULLY_SIDEWAYS = 0.7;

/** A reading's share in the smoothed tilt. At 50 readings a second, that lags by 80 ms. */
const SMOOTHING = 0.2;
/** A reading that no other follows within this time is no noise, and counts in full. */
const MS_OF_SILENCE = 150;
const MS_BETWEEN_SHAKES = 350;

interface Handlers {
  onTilt(down: Point): void;
  onShake(): void;
}

function mix(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

function directionOf({ x, y }: Point): Point {
  const turn = Math.atan2(x, y);
  return { x: Math.sin(turn), y: Math.cos(turn) };
}

function downFor({ x, y }: Point): Point {
  const measured = directionOf({ x, y: y * Math.max(0, 1 - (x / FULLY_SIDEWAYS) ** 2) });
  const trust = clamp((Math.hypot(x, y) - FLAT) / (LEANING - FLAT), 0, 1) ** 2;
  return directionOf(mix({ x: 0, y: 1 }, measured, trust));
}

/** Boils the sensor's stream down to changes of tilt, and shakes, until the result is called. */
export function readMotion(motion: Motion, { onTilt, onShake }: Handlers): () => void {
  let smoothed: Point | undefined;
  let reported: Point | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let shakenAt = -Infinity;

  function leanTo(lean: Point): void {
    smoothed = lean;
    if (reported && distance(reported, lean) <= LEAST_CHANGE) return;
    reported = lean;
    onTilt(downFor(lean));
  }

  function read(reading: Acceleration): void {
    const force = Math.hypot(reading.x, reading.y, reading.z);
    if (force <= SHAKE) {
      leanTo(mix(smoothed ?? reading, reading, SMOOTHING));
      clearTimeout(silence);
      silence = setTimeout(() => leanTo(reading), MS_OF_SILENCE);
    } else if (force > SHAKE && performance.now() - shakenAt >= MS_BETWEEN_SHAKES) {
      shakenAt = performance.now();
      onShake();
    }
  }

  const stopSensor = motion.subscribe(read);
  return () => {
    stopSensor();
    clearTimeout(silence);
  };
}
