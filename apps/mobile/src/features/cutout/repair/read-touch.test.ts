import { readTouch } from './read-touch';

const OPENING_SCALE = 0.5;
const read = (tool, scale, ...xs) =>
  readTouch(
    tool,
    xs.map((x) => ({ x, y: 100 })),
    scale,
    OPENING_SCALE,
    { width: 800, height: 800 },
  );

it('makes a tap and a brush finer as the user zooms in', () => {
  expect([read('tap', 0.5, 100).zoom, read('tap', 2, 100).zoom]).toEqual([1, 4]);
  expect([read('add', 0.5, 100).width, read('erase', 2, 100).width]).toEqual([52, 13]);
});

it('keeps a tap as it is when the user zooms out', () => {
  expect(read('tap', 0.2, 100).zoom).toBe(1);
});

it('ignores a tap that misses the photo', () => {
  expect(read('tap', 0.5, -5)).toBeNull();
});
