import { toOutline, withoutCrumbs } from './rings';

const island = (x, y, side) => [
  { x, y },
  { x: x + side, y },
  { x: x + side, y: y + side },
  { x, y: y + side },
];
const hole = (...square) => island(...square).reverse();

it('drops islands under a tenth of the largest, and fills holes under a fiftieth', () => {
  const kept = [island(0, 0, 100), hole(10, 10, 15), island(200, 0, 32)];
  expect(withoutCrumbs([...kept, hole(50, 50, 14), island(300, 0, 31)])).toEqual(kept);
});

it('drops an island’s hole with it, which would otherwise be filled as a shape', () => {
  const subject = island(0, 0, 100);
  expect(withoutCrumbs([subject, island(200, 0, 30), hole(205, 5, 20)])).toEqual([subject]);
});

it('keeps an outline short however many parts it has, largest first', () => {
  const outline = toOutline(
    Array.from({ length: 40 }, (_, index) => island(index * 100, 0.3, 20 + index)),
  );
  expect(outline.flat().length / 2).toBeLessThanOrEqual(64);
  expect(outline[0]).toEqual([3900, 0, 3959, 0, 3959, 59, 3900, 59]);
});
