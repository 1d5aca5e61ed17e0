import { oval, PHONE_BOX, randomPile, settled } from '../../../../../test/pile/random-pile';
import { fitCapsule } from './fit-capsule';
import { planPile } from './plan-pile';

test('the capsule fitted to a capsule is that capsule', () => {
  const capsule = { x: 500, y: 400, angle: -0.7, half: 300, radius: 80 };
  const ring = Array.from({ length: 200 }, (_, index) => {
    const theta = (index * Math.PI) / 100;
    const along = Math.sign(Math.cos(theta - capsule.angle)) * capsule.half;
    return [
      capsule.x + along * Math.cos(capsule.angle) + capsule.radius * Math.cos(theta),
      capsule.y + along * Math.sin(capsule.angle) + capsule.radius * Math.sin(theta),
    ];
  });
  const fitted = fitCapsule([ring.flat()]);
  expect(fitted.angle).toBeCloseTo(capsule.angle, 1);
  for (const key of ['x', 'y', 'half', 'radius']) expect(fitted[key]).toBeCloseTo(capsule[key], -1);
});

test('one capsule spans every island of an outline', () => {
  const square = (left) => [left, 0, left + 100, 0, left + 100, 100, left, 100];
  const { x, half, radius } = fitCapsule([square(0), square(400)]);
  expect(x).toBeCloseTo(250);
  expect((half + radius) / 250).toBeGreaterThan(0.9);
});

test.each([
  [5, 0.2, 0.5],
  [22, 0.5, 0.8],
  [60, 0.5, 0.8],
])('%i stickers fill between %d and %d of the height', (count, least, most) => {
  const { bodies, height } = settled(randomPile(count, 2));
  const filled = 1 - Math.min(...bodies.map(({ y, radius }) => y - radius)) / height;
  expect(filled).toBeGreaterThan(least);
  expect(filled).toBeLessThan(most);
});

test.each([PHONE_BOX, { width: 600, height: 90 }])(
  'stickers wait out of sight, and can turn round in a box of %j',
  (box) => {
    const items = [oval(1000, 4), oval(1000, 1000), oval(40, 30)];
    for (const { start } of planPile(items, box, 150, 1).pieces) {
      const reach = start.half + start.radius;
      expect(start.y + reach).toBeLessThan(-149.9);
      expect(2 * reach).toBeLessThan(Math.min(box.width, box.height));
      expect(start.radius).toBeGreaterThan(1);
    }
  },
);
