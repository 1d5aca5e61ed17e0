import { finishedFold, foldProgress, restingOffset } from './fold.worklet';

test('the fold follows the scroll, and stops at both ends', () => {
  const progress = [-30, 0, 50, 200, 900].map((scrolled) => foldProgress(scrolled, 200));
  expect(progress).toEqual([0, 0, 0.25, 1, 1]);
});

test.each([
  ['a short slow drag springs back open', 60, 0, 0],
  ['a drag past halfway folds', 120, 0, 200],
  ['a flick up folds, and leaves the first row in sight', 30, 3000, 200],
  ['a flick down unfolds', 180, -900, 0],
  ['further down the list, a flick carries on', 600, 1000, 750],
  ['a flick back does not stop inside the fold', 300, -1000, 200],
])('%s', (_name, scrolled, velocity, resting) => {
  expect(restingOffset(scrolled, velocity, 200)).toBe(resting);
});

test('a list that stops in the fold carries on the way it was going, and stays anywhere else', () => {
  const stops = [0, 30, 170, 199.5, 600];
  expect(stops.map((stop) => finishedFold(stop, true, 200))).toEqual([0, 200, 200, 199.5, 600]);
  expect(stops.map((stop) => finishedFold(stop, false, 200))).toEqual([0, 0, 0, 199.5, 600]);
});
