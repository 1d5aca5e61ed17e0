import type { Pose } from '@stickleaf/types';
import { movedBy, scaledAndTurned } from './touch/poses.worklet';
import type { Stage } from './touch/stage';

const STEP = 20;
const GROWTH = 1.2;
const TURN = Math.PI / 12;

type Change = (pose: Pose, stage: Stage) => Pose;

function move(x: number, y: number): Change {
  return (pose, stage) => movedBy(pose, { x, y }, stage);
}

function stretch(factor: number, angle: number): Change {
  return (pose, stage) => scaledAndTurned(pose, factor, angle, stage);
}

/** Every gesture as a single step, for screen readers and keyboards. */
export const NUDGES: readonly { label: string; keys: string[]; change: Change }[] = [
  { label: 'Move left', keys: ['ArrowLeft'], change: move(-STEP, 0) },
  { label: 'Move right', keys: ['ArrowRight'], change: move(STEP, 0) },
  { label: 'Move up', keys: ['ArrowUp'], change: move(0, -STEP) },
  { label: 'Move down', keys: ['ArrowDown'], change: move(0, STEP) },
  { label: 'Make larger', keys: ['+', '='], change: stretch(GROWTH, 0) },
  { label: 'Make smaller', keys: ['-'], change: stretch(1 / GROWTH, 0) },
  { label: 'Turn left', keys: ['['], change: stretch(1, -TURN) },
  { label: 'Turn right', keys: [']'], change: stretch(1, TURN) },
];

export function describePose({ x, y, scale, rotation }: Pose): string {
  const percent = (share: number): string => `${Math.round(share * 100)}%`;
  const degrees = Math.round((rotation * 180) / Math.PI);
  return `${percent(x)} across, ${percent(y)} down, size ${percent(scale)}, turned ${degrees} degrees`;
}
