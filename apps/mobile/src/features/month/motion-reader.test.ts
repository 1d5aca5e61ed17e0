import { randomPile, seededRandom, settled } from '../../../../../test/pile/random-pile';
import { screenPull } from '../../infrastructure/motion/screen-pull';
import { createMotionReader } from './motion-reader';
import { tilt } from './physics/forces.worklet';

function reader() {
  const handlers = { onTilt: jest.fn(), onShake: jest.fn() };
  return { ...handlers, read: createMotionReader(handlers) };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['ios', { x: -0.6, y: -0.7, z: -0.39 }],
  ['android', { x: 0.6, y: 0.7, z: 0.39 }],
])('case 17: tilted left on %s, stickers slide left', (system, reading) => {
  const world = settled(randomPile(5, 1));
  const middle = () => world.bodies.reduce((sum, { x }) => sum + x / 5, 0);
  const before = middle();
  const pull = screenPull(reading, system);
  expect(pull).toEqual({ x: -0.6, y: 0.7, z: 0.39 });

  createMotionReader({ onTilt: (down) => tilt(world, down), onShake: jest.fn() })(pull);
  settled(world);
  expect(middle()).toBeLessThan(before - 40);
});

test('a phone laid flat lets the pile fall to the bottom', () => {
  const { read, onTilt } = reader();
  read({ x: 1, y: 0, z: 0 });
  read({ x: 0.1, y: -0.1, z: 0.99 });
  expect(onTilt.mock.calls).toEqual([[{ x: 1, y: 0 }], [{ x: 0, y: 1 }]]);
});

test('a trembling hand is still, but a slow turn is not', () => {
  const { read, onTilt } = reader();
  const random = seededRandom(1);
  const tremor = () => 0.06 * (random() - 0.5);
  for (let count = 0; count < 500; count++) read({ x: tremor(), y: 0.8 + tremor(), z: 0.6 });
  expect(onTilt).toHaveBeenCalledTimes(1);
  for (let x = 0; x < 0.5; x += 0.001) read({ x, y: 0.8, z: 0.3 });
  expect(onTilt.mock.lastCall[0].x).toBeGreaterThan(0.5);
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
