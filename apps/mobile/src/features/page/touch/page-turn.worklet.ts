'worklet';

import { travelOf } from './intent.worklet';
import type { Stroke } from './stroke';

const TURNS_FROM_SHARE = 0.25;
const LEAST_TRAVEL = 24;
/** A released page is judged by where this much more of its speed would carry it. */
const COAST_MS = 250;
export const TRAIL_MS = 150;

/** Points a millisecond, to the right. */
function speedOf({ trail }: Stroke, now: number): number {
  const first = trail.find(({ at }) => now - at <= TRAIL_MS);
  const last = trail[trail.length - 1];
  return first && last ? (last.x - first.x) / Math.max(1, last.at - first.at) : 0;
}

/** Which way a released stroke turns the page: 1 to the next day, -1 back, 0 not at all. */
export function turnDirection(stroke: Stroke, now: number, pageWidth: number): number {
  const { x, y } = travelOf(stroke);
  const swiped =
    stroke.intent === 'turnPage' || (stroke.intent === 'undecided' && Math.abs(x) > Math.abs(y));
  if (!swiped || Math.abs(x) < LEAST_TRAVEL) return 0;
  const reach = (x + speedOf(stroke, now) * COAST_MS) * Math.sign(x);
  return reach >= pageWidth * TURNS_FROM_SHARE ? -Math.sign(x) : 0;
}
