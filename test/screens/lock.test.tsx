import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Linking, Platform } from 'react-native';
import { showProblem, showToast } from '../../apps/mobile/src/shared/feedback/feedback';
import { createPhone, launch } from './support/launch';
import { press, setAppState, settle, setUpScreenTests, type } from './support/user';

setUpScreenTests();

const LOCKED = ['Your journal is\u00A0locked', 'Unlock'];
const wordsOnScreen = () => screen.queryAllByText(/./).map((text) => text.children.join(''));

let phone;
beforeEach(async () => {
  phone = await createPhone({ lockEnabled: true });
  phone.lock.authenticate.mockResolvedValue(false);
});

const passNextCheck = () => phone.lock.authenticate.mockResolvedValueOnce(true);

async function unlock() {
  passNextCheck();
  await press('Unlock');
}

async function launchAndPass(route) {
  passNextCheck();
  await launch(phone, route);
}

test('no page is even read before the lock opens, and the latest link then leads on', async () => {
  const readPages = jest.spyOn(phone.store, 'readPages');
  await launch(phone, '/day/2027-06-30');
  const [, openLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => openLink({ url: 'stickleaf://day/2027-06-29' }));
  await settle();
  expect(wordsOnScreen()).toEqual(LOCKED);
  expect(readPages).not.toHaveBeenCalled();
  expect(phone.lock.authenticate).toHaveBeenCalledTimes(1);

  await unlock();
  expect(screen.getByTestId('day-title')).toHaveTextContent(/29 June/);
});

test('locking again hides notices and the keyboard, and keeps a half-typed note', async () => {
  await launchAndPass();
  await press('Add text');
  await type('Sticker text', 'Half a tho');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await setAppState('background');
  await setAppState('active');
  act(() => {
    showToast('A toast');
    showProblem('A problem', 'Its details');
  });
  expect(wordsOnScreen()).toEqual(LOCKED);
  expect(dismissKeyboard).toHaveBeenCalled();

  await unlock();
  await press('OK');
  expect(screen.getByLabelText('Sticker text')).toHaveDisplayValue('Half a tho');
});

test('the app switcher shows nothing, and a glance at it doesn’t lock', async () => {
  await launchAndPass();
  expect(phone.lock.hideFromAppSwitcher).toHaveBeenLastCalledWith(true);
  await setAppState('inactive');
  expect(wordsOnScreen()).toEqual([]);
  await setAppState('active');
  expect(screen.getByTestId('day-title')).toBeVisible();
});

const AFTER_THE_PICKER = {
  android: [
    [1, 'background', 'Use sticker'],
    [10, 'background', 'Unlock'],
  ],
  ios: [
    [10, 'inactive', 'Use sticker'],
    [0, 'background', 'Unlock'],
  ],
}[Platform.OS];

test.each(AFTER_THE_PICKER)('picking, %i min %s leads to “%s”', async (minutes, status, name) => {
  let finishPick;
  phone.photoLibrary.pick.mockReturnValue(new Promise((resolve) => (finishPick = resolve)));
  await launchAndPass();
  await press('Add sticker');
  await press('Library');
  await setAppState(status);
  jest.setSystemTime(Date.now() + minutes * 60_000);
  // Android hands over the photo before it says that the app is back.
  await act(async () => finishPick({ uri: 'file:///photo.jpg', source: 'library' }));
  await setAppState('active');
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a pass that arrives in the background counts only on Android', async () => {
  let finishCheck;
  phone.lock.authenticate.mockReturnValueOnce(new Promise((resolve) => (finishCheck = resolve)));
  await launch(phone);
  await setAppState('background');
  await act(async () => finishCheck(true));
  await setAppState('active');
  const name = Platform.select({ android: 'Add sticker', ios: 'Unlock' });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('Month’s sensor rests behind the lock', async () => {
  const listeners = new Set();
  phone.motion.subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  await launchAndPass();
  for (const name of ['Add sticker', 'Library', 'Use sticker']) await press(name);
  await press('Month', 'tab');
  await setAppState('background');
  await setAppState('active');
  expect(listeners.size).toBe(0);
  await unlock();
  expect(listeners.size).toBe(1);
});

test('a check that breaks keeps the journal locked', async () => {
  phone.lock.isSetUp.mockRejectedValue(new Error('No answer'));
  await launch(phone);
  expect(wordsOnScreen()).toEqual(LOCKED);
});

test('turning the lock off asks first', async () => {
  await launchAndPass('/settings');
  await press('Lock the journal', 'switch');
  expect(screen.getByRole('switch', { name: 'Lock the journal' })).toBeChecked();

  passNextCheck();
  await press('Lock the journal', 'switch');
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByRole('switch', { name: 'Lock the journal' })).not.toBeChecked();
  expect(phone.lock.hideFromAppSwitcher).toHaveBeenLastCalledWith(false);
});

if (Platform.OS === 'android') {
  test('back leaves the app, and closes nothing under the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchAndPass();
    await press('Add text');
    await setAppState('background');
    await setAppState('active');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(exitApp).toHaveBeenCalled();
    await unlock();
    expect(screen.getByLabelText('Sticker text')).toBeOnTheScreen();
  });
}
