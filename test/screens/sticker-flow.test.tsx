import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';
import { createPhone, launch } from './support/launch';
import { press, setAppState, settle, setUpScreenTests } from './support/user';

setUpScreenTests();

const mockPermission = { granted: true };
jest.mock('expo-camera', () => {
  const answer = async () => ({ ...mockPermission });
  const { createPermissionHook } = jest.requireActual('expo');
  const useCameraPermissions = createPermissionHook({ getMethod: answer, requestMethod: answer });
  return { ...jest.requireActual('expo-camera'), useCameraPermissions };
});

async function openCamera(granted, options) {
  mockPermission.granted = granted;
  const phone = await createPhone(options);
  phone.photoLibrary.openCameraSettings = jest.fn();
  await launch(phone);
  await press('Add sticker');
  await press('Camera');
  return phone;
}

test('a launch clears old copies first, then resumes an interrupted pick', async () => {
  const phone = await createPhone();
  const { discardCopies, takePendingPick } = phone.photoLibrary;
  let finishClearing;
  discardCopies.mockReturnValueOnce(new Promise((resolve) => (finishClearing = resolve)));
  takePendingPick.mockResolvedValueOnce({ uri: 'file:///pending.jpg', source: 'library' });
  const track = jest.spyOn(phone.analytics, 'track');

  await launch(phone);
  expect(takePendingPick).not.toHaveBeenCalled();
  finishClearing();
  await settle();
  expect(discardCopies).toHaveBeenCalledTimes(1);
  await press('Use sticker');
  expect(screen.getByTestId('placement')).toBeOnTheScreen();
  expect(discardCopies).toHaveBeenCalledTimes(2);
  expect(track).toHaveBeenCalledWith('stickerMade', 1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sticker placed');
});

test('a screen reader can delete a sticker, which also empties the image caches', async () => {
  const caches = ['clearMemoryCache', 'clearDiskCache'].map((name) =>
    jest.spyOn(Image, name).mockResolvedValue(true),
  );
  const phone = await createPhone();
  const warmUp = jest.spyOn(phone.cutout, 'warmUp');
  await launch(phone);
  expect(warmUp).not.toHaveBeenCalled();
  await press('Add sticker');
  expect(warmUp).toHaveBeenCalled();
  for (const name of ['Library', 'Use sticker', 'Add sticker']) await press(name);

  const action = { nativeEvent: { actionName: 'delete' } };
  fireEvent(screen.getByTestId('tray-sticker'), 'accessibilityAction', action);
  await settle();
  await press('Delete');
  expect(screen.getByText('Make your first sticker')).toBeOnTheScreen();
  for (const clear of caches) expect(clear).toHaveBeenCalled();
});

test('the camera starts once the user comes back from allowing it in Settings', async () => {
  const phone = await openCamera(false);
  await press('Open Settings');
  expect(phone.photoLibrary.openCameraSettings).toHaveBeenCalled();
  await setAppState('background');
  mockPermission.granted = true;
  await setAppState('active');

  await press('Flash off');
  await press('Flip to the front camera');
  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    flash: 'auto',
    facing: 'front',
  });
});

test('the camera is off behind the lock, and comes back as it was', async () => {
  const phone = await openCamera(true, { lockEnabled: true });
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await press('Flip to the front camera');
  phone.lock.authenticate.mockResolvedValueOnce(false);
  await setAppState('background');
  await setAppState('active');
  expect(screen.UNSAFE_queryAllByType(CameraView).length).toBe(0);

  await press('Unlock');
  expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('front');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('a photo taken just before leaving the app is kept', async () => {
  let finishPhoto;
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockReturnValueOnce(new Promise((resolve) => (finishPhoto = resolve)));
  await openCamera(true);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await press('Take photo');
  await setAppState('background');
  await act(async () => finishPhoto({ uri: 'file:///taken.jpg' }));
  await setAppState('active');
  expect(screen.getByRole('button', { name: 'Use sticker' })).toBeOnTheScreen();
});

test('a camera that doesn’t start or doesn’t capture says so, and can be tried again', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockRejectedValueOnce(new Error('No space left'))
    .mockResolvedValueOnce({ uri: 'file:///taken.jpg' });
  const phone = await openCamera(true);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError');
  expect(screen.getByText('No camera is available')).toBeOnTheScreen();
  await press('Try again');
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await press('Take photo');
  expect(screen.getByText('The photo wasn’t taken')).toBeOnTheScreen();

  for (const name of ['OK', 'Take photo', 'Use sticker']) await press(name);
  expect(await phone.store.readStickerMonth('2027-07')).toMatchObject([{ source: 'camera' }]);
});
