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
import { createMotionReader } from './motion-reader';
import { createWorld } from './physics/create-world.worklet';
import { scatter, tilt } from './physics/forces.worklet';
import { isAsleep, phaseOf } from './physics/rest.worklet';
import { advance, posesOf } from './physics/step.worklet';
import type { BodyPose, Phase, World } from './physics/world';
import type { PilePlan } from './plan-pile';

/** Runs one plan's physics on the UI thread, and the sensor, while the pile is `visible`. */
export function usePileMotion(
  { box, pieces, seed }: PilePlan,
  visible: boolean,
): { poses: SharedValue<BodyPose[]>; phase: Phase } {
  const { motion } = useServices();
  const reduceMotion = useReducedMotion();
  const starts = useMemo(() => pieces.map(({ start }) => start), [pieces]);
  const poses = useSharedValue<BodyPose[]>(starts);
  // Made and read only on the UI thread. One sent from here would arrive as a frozen copy.
  const keptWorld = useSharedValue<World | null>(null);
  const [phase, setPhase] = useState<Phase>('pouring');

  const changeWorld = useCallback(
    (change: (world: World) => void) => {
      'worklet';
      const world = keptWorld.get() ?? createWorld(box, starts, seed);
      const phaseBefore = phaseOf(world);
      change(world);
      keptWorld.set(world);
      if (phaseOf(world) !== phaseBefore) scheduleOnRN(setPhase, phaseOf(world));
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
  useEffect(() => loop.setActive(visible && phase !== 'asleep'), [loop, phase, visible]);

  useEffect(() => {
    if (!visible || reduceMotion) return;
    const tiltWorld = (down: Point): void => {
      'worklet';
      changeWorld((world) => tilt(world, down));
    };
    return motion.subscribe(
      createMotionReader({
        onTilt: (down) => scheduleOnUI(tiltWorld, down),
        onShake() {
          playHaptic('firm');
          scheduleOnUI(changeWorld, scatter);
        },
      }),
    );
  }, [changeWorld, motion, reduceMotion, visible]);

  return { poses, phase };
}
