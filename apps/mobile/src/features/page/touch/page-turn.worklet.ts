'worklet';

const TURNS_FROM_SHARE = 0.25;
const QUICK_POINTS_PER_MS = 0.2;
const LEAST_QUICK_TRAVEL = 24;

/** Which way a released swipe turns the page: 1 to the next day, -1 back, 0 not at all. */
export function turnDirection(travel: number, elapsedMs: number, pageWidth: number): number {
  const length = Math.abs(travel);
  const far = length >= pageWidth * TURNS_FROM_SHARE;
  const quick = length >= Math.max(LEAST_QUICK_TRAVEL, elapsedMs * QUICK_POINTS_PER_MS);
  return far || quick ? -Math.sign(travel) : 0;
}
