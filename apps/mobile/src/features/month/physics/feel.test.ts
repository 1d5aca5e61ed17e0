import { mostHidden, overhang } from '../../../../../../test/pile/pile-measures';
import {
  oval,
  PHONE_BOX,
  photo,
  pileOf,
  randomPile,
  settled,
} from '../../../../../../test/pile/random-pile';
import { createWorld } from './create-world.worklet';
import { scatter, tilt } from './forces.worklet';
import { isAsleep } from './rest.worklet';
import { advance, posesOf, step } from './step.worklet';
import { STEP } from './tuning.worklet';

const { height } = PHONE_BOX;
const worldOf = (shapes) =>
  createWorld(
    PHONE_BOX,
    shapes.map((shape) => ({ flank: 0, fringe: 0, ...shape })),
    1,
  );
const meanOf = ({ bodies }, key) =>
  bodies.reduce((sum, body) => sum + body[key], 0) / bodies.length;

test.each([1, 2, 3, 4, 5])('a pen that stands in its picture lies flat (seed %i)', (seed) => {
  const [pen] = settled(pileOf([oval(1000, 120, Math.PI / 2)], seed)).bodies;
  expect(Math.abs(pen.axisY)).toBeLessThan(0.02);
  expect(Math.abs(pen.y + pen.radius - height)).toBeLessThanOrEqual(1);
});

test.each([
  [800, 800],
  [750, 1000],
  [1000, 560],
])('a photo of %i × %i comes to rest on a side, never on a corner', (...size) => {
  const world = pileOf([photo(...size)]);
  for (let drop = 0; drop < 40; drop++) {
    const [{ axisX, axisY }] = settled(world).bodies;
    expect(Math.abs(axisX * axisY)).toBeLessThan(0.02);
    scatter(world);
  }
});

test('on a slight tilt a cup rolls to the wall without slipping', () => {
  const world = worldOf([{ half: 0, radius: 50, x: 280, y: height - 50, angle: 0 }]);
  tilt(world, { x: -0.17, y: 0.985 });
  const [cup] = settled(world).bodies;
  expect(cup.x).toBeLessThan(60);
  expect((cup.angle * cup.radius) / (cup.x - 280)).toBeCloseTo(1, 1);
});

test('a sticker that lands off centre on another is turned by it', () => {
  const cup = { half: 0, radius: 50, x: 150, y: height - 50, angle: 0 };
  const pen = { half: 80, radius: 10, x: 200, y: 300, angle: 0 };
  const world = worldOf([cup, pen]);
  for (const body of world.bodies) body.spin = body.vx = body.vy = 0;
  for (let count = 0; count < 30; count++) step(world);
  expect(world.bodies[1].angle).toBeGreaterThan(0.3);
});

test('a row from wall to wall still slides on a tilt', () => {
  const row = [0, 1, 2, 3].map((index) => ({
    half: 0,
    radius: 53,
    x: 53 + 92 * index,
    y: height - 53,
    angle: 0,
  }));
  const world = settled(worldOf(row));
  const before = meanOf(world, 'x');
  tilt(world, { x: -0.8, y: 0.6 });
  expect(meanOf(settled(world), 'x')).toBeLessThan(before - 15);
});

test.each([1, 2, 3, 4, 5])('a pile of sixty on its side is not squashed (seed %i)', (seed) => {
  const world = settled(randomPile(60, seed));
  tilt(world, { x: -1, y: 0 });
  expect(mostHidden(settled(world))).toBeLessThan(0.45);
});

test('a shake spreads the pile over the box, and it lands in a new order', () => {
  const world = settled(randomPile(22, 1));
  const before = posesOf(world);
  scatter(world);
  for (let count = 0; count < 20; count++) step(world);
  expect(world.bodies.filter(({ y }) => y < height / 3).length).toBeGreaterThan(4);
  expect(world.bodies.filter(({ y }) => y > (2 * height) / 3).length).toBeGreaterThan(4);

  const moved = settled(world).bodies.filter(
    ({ x, y, radius }, index) => Math.hypot(x - before[index].x, y - before[index].y) > radius,
  );
  expect(moved.length).toBeGreaterThan(15);
});

test('two crossed pens come apart', () => {
  const pen = { half: 80, radius: 10, x: 190, y: 300 };
  const world = worldOf([
    { ...pen, angle: 0.5 },
    { ...pen, angle: -0.5 },
  ]);
  const [first, second] = settled(world).bodies;
  expect(Math.abs(first.axisX * second.axisY - first.axisY * second.axisX)).toBeLessThan(0.2);
  expect(mostHidden(world)).toBeLessThan(0.2);
});

test.each([
  ['pens', oval(1000, 60)],
  ['cups', oval(1000, 1000)],
])('sixty %s pour into a small box that is held upside down', (_, item) => {
  const world = pileOf(Array(60).fill(item), 1, { width: 312, height: 370 });
  tilt(world, { x: 0, y: -1 });
  expect(settled(world).lid).toBe(0);
  expect(overhang(world)).toBeLessThan(1.01);
  expect(meanOf(world, 'y')).toBeLessThan(370 / 2);
  expect(mostHidden(world)).toBeLessThan(0.5);
});

test('the tilt that it already has does not wake the pile', () => {
  const world = settled(randomPile(5, 1));
  tilt(world, { x: 0, y: 1 });
  expect(isAsleep(world)).toBe(true);
});

test('a frame between two steps is drawn between them', () => {
  const world = randomPile(1, 1);
  const [first, between, second] = [STEP, STEP / 2, STEP / 2].map((seconds) => {
    advance(world, seconds);
    return posesOf(world)[0].y;
  });
  expect(second).toBeGreaterThan(first);
  expect(between).toBeCloseTo((first + second) / 2);
});

test('a long stall is not caught up', () => {
  const world = randomPile(5, 1);
  advance(world, 30);
  expect(world.step).toBeLessThanOrEqual(4);
});
