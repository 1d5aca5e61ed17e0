import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
import { press, settle, setUpScreenTests, type } from './support/user';

jest.mock('expo-splash-screen');

setUpScreenTests();

test('the phone entry starts on today’s page, which outlives a wiped record store', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../apps/mobile/index');
  const App = register.mock.calls.findLast(([name]) => name === 'main')[1]();

  render(<App />);
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  await settle();
  expect(hide).toHaveBeenCalled();

  expect(screen.getByText('Stays on this phone.')).toBeOnTheScreen();
  expect(screen.getByText('No backup.')).toBeOnTheScreen();
  await press('Start');
  expect(screen.getByTestId('day-title')).toHaveTextContent(/Sunday.*4 July 2027/);
  await press('Add text');
  await type('Sticker text', 'First page');
  await press('Done');

  screen.unmount();
  await AsyncStorage.clear();
  render(<App />);
  await settle();
  expect(screen.getByTestId('placement')).toHaveAccessibleName('First page');
});
