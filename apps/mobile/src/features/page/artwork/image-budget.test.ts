import { planImageSides } from './image-budget';

const pageOf = (count) =>
  Array.from({ length: count }, (_, z) => ({
    type: 'image',
    stickerId: `s${z}`,
    z,
    scale: 1 + z / 200,
  }));
const bytesOf = (sides) => [...sides.values()].reduce((sum, side) => sum + side * side * 4, 0);

test('the largest dozen get their full image', () => {
  const full = [...planImageSides(pageOf(20), 600)].filter(([, side]) => side === 1024);
  expect(full.map(([id]) => Number(id.slice(1)))).toEqual([
    19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8,
  ]);
});

test('a sticker that is small on screen needs only its thumbnail', () => {
  expect(planImageSides(pageOf(1), 160).get('s0')).toBe(256);
});

test('one that needs half its pixels gets half', () => {
  expect(planImageSides(pageOf(1), 490).get('s0')).toBe(512);
});

test.each([12, 45, 96, 183, 325, 500])(
  'three pages of %i stickers decode to under 90 MB',
  (count) => {
    const page = pageOf(count);
    const bytes = bytesOf(planImageSides(page, 600)) + 2 * bytesOf(planImageSides(page, 0));
    expect(bytes).toBeLessThan(90e6);
  },
);
