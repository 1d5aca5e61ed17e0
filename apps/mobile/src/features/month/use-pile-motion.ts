import type { Point } from '@stickleaf/types';
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { playHaptic } from '../../shared/feedback/haptics';
import { useServices } from '../../shared/services';
import { readMotion } from './motion-reader';
import { createWorld } from './physics/create-world.worklet';
import { scatter, tilt } from './physics/forces.worklet';
import { isAsleep } from './physics/rest.worklet';
import { advance, posesOf } from './physics/step.worklet';
import type { BodyPose, World } from './physics/world';
import type { PilePlan } from './plan-pile';

/** Runs one plan's physics on the UI thread, and the sensor, while the pile is `visible`. */
export function usePileMotion(
  { box, pieces, seed }: PilePlan,
  visible: boolean,
): SharedValue<BodyPose[]> {
  const { motion } = useServices();
  const reduceMotion = useReducedMotion();
  const starts = useMemo(() => pieces.map(({ start }) => start), [pieces]);
  const poses = useSharedValue<BodyPose[]>(starts);
  // Made and read only on the UI thread. One sent from here would arrive as a frozen copy.
  const keptWorld = useSharedValue<World | null>(null);
  const [asleep, setAsleep] = useState(false);

  const changeWorld = useCallback(
    (change: (world: World) => void) => {
      'worklet';
      const world = keptWorld.get() ?? createWorld(box, starts, seed);
      const wasAsleep = isAsleep(world);
      change(world);
      keptWorld.set(world);
      if (isAsleep(world) !== wasAsleep) scheduleOnRN(setAsleep, isAsleep(world));
    },
    [box, keptWorld, seed, starts],
  );

  const onFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      changeWorld((world) => {
        // Under Reduce Motion the pile settles unseen, as fast as frames allow.
        advance(world, reduceMotion ? Infinity : (timeSincePreviousFrame ?? 0) / 1000);
        if (!reduceMotion || isAsleep(world)) poses.set(posesOf(world));
      });
    },
    [changeWorld, poses, reduceMotion],
  );

  const loop = useFrameCallback(onFrame, false);
  useEffect(() => loop.setActive(visible && !asleep), [loop, asleep, visible]);

  useEffect(() => {
    if (!visible || reduceMotion) return;
    const tiltWorld = (down: Point): void => {
      'worklet';
      changeWorld((world) => tilt(world, down));
    };
    return readMotion(motion, {
      onTilt: (down) => scheduleOnUI(tiltWorld, down),
      onShake() {
        playHaptic('firm');
        scheduleOnUI(changeWorld, scatter);
      },
    });
  }, [changeWorld, motion, reduceMotion, visible]);

  return poses;
}
