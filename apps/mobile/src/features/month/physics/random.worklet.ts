'worklet';

/** From 0 to 1, by Park and Miller's generator, so that a seed repeats a run exactly. */
export function nextRandom(source: { randomState: number }): number {
  source.randomState = (source.randomState * 48271) % 2147483647;
  return source.randomState / 2147483647;
}

/** From `-limit` to `limit`. */
export function randomWithin(source: { randomState: number }, limit: number): number {
  return (2 * nextRandom(source) - 1) * limit;
}
