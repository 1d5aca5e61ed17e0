import { readTouch } from './read-touch';

const read = (tool, scale, ...xs) =>
  readTouch(
    tool,
    xs.map((x) => ({ x, y: 100 })),
    scale,
    { width: 800, height: 800 },
    { width: 400, height: 500 },
  );

it('makes a tap and a brush finer as the user zooms in', () => {
  expect([read('tap', 0.5, 100).zoom, read('tap', 2, 100).zoom]).toEqual([1, 4]);
  expect([read('add', 0.5, 100).width, read('erase', 2, 100).width]).toEqual([52, 13]);
});

it('forgives a tap that wobbles, but not one that slides or misses the photo', () => {
  expect(read('tap', 0.5, 100, 120).point.x).toBe(100);
  expect(read('tap', 0.5, 100, 200, 100)).toBeNull();
  expect(read('tap', 0.5, -5)).toBeNull();
});
