import { randomPile, seededRandom, settled } from '../../../../../test/pile/random-pile';
import { screenPull } from '../../infrastructure/motion/screen-pull';
import { readMotion } from './motion-reader';
import { tilt } from './physics/forces.worklet';

function reader(onTilt = jest.fn()) {
  const handlers = { onTilt, onShake: jest.fn() };
  const subscribe = jest.fn(() => jest.fn());
  const stop = readMotion({ subscribe }, handlers);
  function read(reading, thenWait = 20) {
    subscribe.mock.lastCall[0](reading);
    jest.advanceTimersByTime(thenWait);
  }
  return { ...handlers, read, stop };
}

/** How far gravity turns from straight down, for a phone tipped from flat towards `x` and `y`. */
function degreesFor(tip, x, y) {
  const { read, onTilt } = reader();
  const lean = Math.sin((tip * Math.PI) / 180);
  read({ x: x * lean, y: y * lean, z: Math.sqrt(1 - lean ** 2) });
  const [down] = onTilt.mock.lastCall;
  return (Math.atan2(down.x, down.y) * 180) / Math.PI;
}

beforeEach(() => jest.useFakeTimers().clearAllTimers());

test.each([
  ['ios', { x: -0.6, y: -0.7, z: -0.39 }],
  ['android', { x: 0.6, y: 0.7, z: 0.39 }],
])('case 17: tilted left on %s, stickers slide left', (system, reading) => {
  const world = settled(randomPile(5, 1));
  const middle = () => world.bodies.reduce((sum, { x }) => sum + x / 5, 0);
  const before = middle();
  const pull = screenPull(reading, system);
  expect(pull).toEqual({ x: -0.6, y: 0.7, z: 0.39 });

  reader((down) => tilt(world, down)).read(pull);
  settled(world);
  expect(middle()).toBeLessThan(before - 40);
});

test('a phone laid flat lets the pile fall to the bottom', () => {
  const { read, onTilt } = reader();
  read({ x: 1, y: 0, z: 0 });
  expect(onTilt.mock.lastCall[0].x).toBe(1);
  for (let count = 0; count < 25; count++) read({ x: 0.05, y: -0.05, z: 0.99 });
  expect(onTilt.mock.lastCall[0].y).toBeCloseTo(1);
});

test('gravity comes round gradually as the phone is tipped from flat', () => {
  const turns = Array.from({ length: 32 }, (_, tip) => degreesFor(tip, 1, 0));
  expect(turns[8]).toBe(0);
  expect(turns[31]).toBeCloseTo(90);
  for (let tip = 1; tip < 32; tip++) expect(turns[tip] - turns[tip - 1]).toBeLessThan(9);
});

test('the pile falls to the ceiling only when the phone is tipped well away', () => {
  expect([16, 20, 30].map((tip) => Math.round(degreesFor(tip, 0, -1)))).toEqual([0, 0, 180]);
});

test('a trembling hand is still, but a slow turn is not', () => {
  const { read, onTilt } = reader();
  const random = seededRandom(1);
  const tremor = () => 0.2 * (random() - 0.5);
  read({ x: 0, y: 0.8, z: 0.6 });
  for (let count = 0; count < 3000; count++) read({ x: tremor(), y: 0.8 + tremor(), z: 0.6 });
  expect(onTilt).toHaveBeenCalledTimes(1);
  for (let x = 0; x < 0.5; x += 0.001) read({ x, y: 0.8, z: 0.3 });
  expect(onTilt.mock.lastCall[0].x).toBeGreaterThan(0.5);
});

test('a single reading takes full effect, unless the reader has stopped', () => {
  const { read, stop, onTilt } = reader();
  read({ x: 0, y: 1, z: 0 });
  read({ x: -1, y: 0, z: 0 }, 200);
  expect(onTilt.mock.lastCall[0].x).toBe(-1);

  read({ x: 1, y: 0, z: 0 });
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a shake is above 2.5 g in any direction, counts once, and is no tilt', () => {
  const { read, onShake, onTilt } = reader();
  read({ x: 0, y: 2.5, z: 0 });
  expect(onShake).not.toHaveBeenCalled();
  read({ x: 0, y: 0, z: -2.51 });
  read({ x: 3, y: 0, z: 0 });
  expect(onShake).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(400);
  read({ x: 1.5, y: 1.5, z: 1.5 });
  expect(onShake).toHaveBeenCalledTimes(2);
  expect(onTilt).toHaveBeenCalledTimes(1);
});

test('a reading that is no number is ignored', () => {
  const { read, onTilt } = reader();
  read({ x: NaN, y: 1, z: 0 });
  expect(onTilt).not.toHaveBeenCalled();
});
