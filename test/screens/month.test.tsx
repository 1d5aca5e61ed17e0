import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { createPhone, launch } from './support/launch';
import { press, setAppState, settle, setUpScreenTests } from './support/user';

setUpScreenTests();

test('Month listens to the sensor only while it is seen, and a shake is felt', async () => {
  const impact = jest.spyOn(Haptics, 'impactAsync');
  const listeners = new Set();
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  await launch({ ...(await createPhone()), motion: { subscribe } });
  for (const name of ['Add sticker', 'Library', 'Use sticker']) await press(name);
  expect(listeners.size).toBe(0);
  await press('Month', 'tab');
  expect(listeners.size).toBe(1);

  impact.mockClear();
  act(() => listeners.forEach((listener) => listener({ x: 3, y: 1, z: 0 })));
  await settle();
  expect(impact).toHaveBeenCalledTimes(1);

  await setAppState('background');
  expect(listeners.size).toBe(0);
  await setAppState('active');
  expect(listeners.size).toBe(1);

  await press('Day', 'tab');
  expect(screen.getByTestId('day-title')).toBeOnTheScreen();
  expect(listeners.size).toBe(0);
});
