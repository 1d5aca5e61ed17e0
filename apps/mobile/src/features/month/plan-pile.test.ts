import { oval, PHONE_BOX, photo, randomPile, settled } from '../../../../../test/pile/random-pile';
import { turnAndScale } from '../../shared/stickers/plane.worklet';
import { fitCapsule } from './fit-capsule';
import { createWorld } from './physics/create-world.worklet';
import { scatter, tilt } from './physics/forces.worklet';
import { planPile, SIDE_MARGIN } from './plan-pile';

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

test('a book that lies askew in its picture gets flat sides, and an oval gets none', () => {
  const corners = [
    [-300, -200],
    [300, -200],
    [300, 200],
    [-300, 200],
  ];
  const ring = corners.flatMap(([x, y]) => Object.values(turnAndScale({ x, y }, 0.4, 1)));
  const { angle, half, flank, radius } = fitCapsule([ring]);
  expect(angle).toBeCloseTo(0.4, 1);
  expect((half + radius) / 300).toBeCloseTo(1, 1);
  expect((flank + radius) / 200).toBeCloseTo(1, 1);
  expect(radius).toBeLessThan(flank);
  for (const girth of [130, 600, 1000])
    expect(fitCapsule(oval(1000, girth).sticker.outline).flank).toBe(0);
});

test('no outline reaches off the screen, on either side', () => {
  const wedge = { sticker: { width: 900, height: 800, outline: [[0, 800, 450, 0, 900, 800]] } };
  const { pieces } = planPile([photo(800, 800), photo(750, 1000), wedge, wedge], PHONE_BOX, 0, 1);
  const world = settled(
    createWorld(
      PHONE_BOX,
      pieces.map(({ start }) => start),
      1,
    ),
  );
  for (let turn = 0; turn < 20; turn++) {
    tilt(world, { x: turn % 2 ? 1 : -1, y: 0 });
    scatter(world);
    const xs = settled(world).bodies.flatMap((body, index) => {
      const { sticker, capsule, scale } = pieces[index];
      const [ring] = sticker.outline;
      return Array.from({ length: ring.length / 2 }, (_, at) => {
        const arm = { x: ring[2 * at] - capsule.x, y: ring[2 * at + 1] - capsule.y };
        return body.x + turnAndScale(arm, body.angle - capsule.angle, scale).x;
      });
    });
    expect(Math.min(...xs)).toBeGreaterThan(-SIDE_MARGIN);
    expect(Math.max(...xs)).toBeLessThan(PHONE_BOX.width + SIDE_MARGIN);
  }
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
