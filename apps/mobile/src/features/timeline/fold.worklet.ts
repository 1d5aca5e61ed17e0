'worklet';

import { clamp } from '../../shared/stickers/plane.worklet';

/** How long a flick is taken to carry on after the finger lifts. */
const FLICK_SECONDS = 0.15;

/** From 0, open, to 1, folded. The calendar loses one point of height for each point scrolled. */
export function foldProgress(scrolled: number, foldDistance: number): number {
  return clamp(scrolled / foldDistance, 0, 1);
}

/** Where the list comes to rest after a drag on the calendar: never with it half folded. */
export function restingOffset(scrolled: number, velocity: number, foldDistance: number): number {
  const carried = scrolled + velocity * FLICK_SECONDS;
  if (carried < foldDistance / 2) return 0;
  return scrolled > foldDistance ? Math.max(carried, foldDistance) : foldDistance;
}

/** Where a list that has stopped goes on to: out of a half fold, the way that it was going. */
export function finishedFold(scrolled: number, folding: boolean, foldDistance: number): number {
  if (scrolled < 1 || scrolled > foldDistance - 1) return scrolled;
  return folding ? foldDistance : 0;
}
