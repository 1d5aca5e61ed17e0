import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createPhone, launch } from './support/launch';
import { press, setAppState, settle, setUpScreenTests, type } from './support/user';

setUpScreenTests();

const placements = () => screen.queryAllByTestId('placement');

async function pickPhoto() {
  await press('Add sticker');
  await press('Library');
}

async function addNote(text) {
  await press('Add text');
  await type('Sticker text', text);
  await press('Done');
}

test.each([
  ['/', 'Sunday'],
  ['/day/2027-06-30', 'Wednesday'],
  ['/day/2027-02-30', 'Sunday'],
  ['/no/such/page', 'Sunday'],
  ['/week/2027-06-09', /7.*13 Jun/],
  ['/month/2027-05-01', /May/],
  ['/timeline/2027-04-01', /April/],
  ['/settings', 'Settings'],
  ['/settings/region', 'Holiday region'],
  ['/settings/about', 'About'],
])('a link to %s opens %s', async (route, name) => {
  await launch(await createPhone(), route);
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(name);
});

test('a drag that the system cancels with no last event is kept, and ends there', async () => {
  const phone = await createPhone();
  await launch(phone);
  await addNote('hold on');
  const manager = { begin() {}, activate() {}, fail() {} };
  async function touch(handler, x, y) {
    const event = { changedTouches: [{ id: 0, x, y }], numberOfTouches: 1 };
    act(() => getByGestureTestId('page').handlers[handler](event, manager));
    await settle();
  }
  await touch('onTouchesDown', 195, 422);
  await touch('onTouchesMove', 195, 211);
  await touch('onTouchesCancelled', 195, 211);
  await touch('onTouchesMove', 100, 500);

  const [[saved]] = await phone.store.readPages(['2027-07-04']);
  expect(saved).toMatchObject({ x: 0.5, y: 0.25, scale: 1 });
});

test('a sticker and a note show in every view, in search, and after a relaunch', async () => {
  const phone = await createPhone();
  await launch(phone);
  await pickPhoto();
  phone.photoLibrary.discardCopies.mockClear();
  await press('Use sticker');
  expect(phone.photoLibrary.discardCopies).toHaveBeenCalled();
  expect(phone.scratchFiles.contents.size).toBe(0);
  await addNote('Café by the sea');

  screen.unmount();
  await launch(phone);
  expect(placements()).toHaveLength(2);
  expect(screen.getByText('Independence Day')).toBeOnTheScreen();

  await press('Week', 'tab');
  expect(screen.getByTestId('week-cell-2027-07-04')).toHaveAccessibleName(/2 items/);
  await press('Month', 'tab');
  expect(screen.getAllByTestId('pile-sticker')).toHaveLength(1);
  await press('Timeline', 'tab');
  expect(within(screen.getByTestId('timeline-row-2027-07-04')).getAllByText('08:00')).toHaveLength(
    2,
  );
  await press('Search');
  await type('Search notes', 'cafe');
  await press(/Café by the sea/);
  expect(placements()).toHaveLength(2);
});

test.each(['none', 'unsupported'])('a cutout that is %s leaves the whole photo', async (cutout) => {
  await launch(await createPhone({ cutout }));
  await pickPhoto();
  expect(screen.queryByRole('button', { name: 'Use sticker' })).toBeNull();
  await press('Use whole photo');
  expect(placements()).toHaveLength(1);
});

test('deleting a sticker in the tray takes it off the page', async () => {
  await launch(await createPhone());
  await pickPhoto();
  await press('Use sticker');
  await press('Add sticker');
  fireEvent(screen.getByTestId('tray-sticker'), 'longPress');
  await settle();
  await press('Delete');
  expect(
    screen.queryByTestId(/tray-sticker|placement/, { includeHiddenElements: true }),
  ).toBeNull();
});

test('deleting everything leaves today’s empty page', async () => {
  await launch(await createPhone());
  await addNote('Soon gone');
  await press('Settings');
  await press(/Delete all journal data/);
  await type('Type DELETE to confirm', 'delete');
  await press(/^Delete/);
  expect(screen.getByTestId('day-title')).toHaveTextContent(/Sunday/);
  expect(placements()).toHaveLength(0);
});

test('today moves on when the app resumes after midnight', async () => {
  await launch(await createPhone());
  await setAppState('background');
  jest.setSystemTime(new Date('2027-07-05T12:00:00Z'));
  await setAppState('active');
  expect(screen.getByTestId('day-title')).toHaveTextContent(/Monday/);
});

test('a note that runs past midnight keeps its page, and the morning opens on the new day', async () => {
  await launch(await createPhone());
  await press('Add text');
  jest.setSystemTime(new Date('2027-07-05T12:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await type('Sticker text', 'up late');
  await press('Done');
  expect(screen.getByTestId('day-title')).toHaveTextContent(/Yesterday/);
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByTestId('day-title')).toHaveTextContent(/Today.*Monday/);
});

test('Week also moves on to the new today', async () => {
  await launch(await createPhone(), '/week/2027-07-04');
  await setAppState('background');
  jest.setSystemTime(new Date('2027-07-06T12:00:00Z'));
  await setAppState('active');
  expect(screen.getByTestId('week-cell-2027-07-06')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('back leads from a day to the view that opened it, then home, then out', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    async function back() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await settle();
      return screen.getByRole('tab', { selected: true });
    }
    await launch(await createPhone());
    await press('Month', 'tab');
    await press('Week', 'tab');
    fireEvent.press(screen.getByTestId('week-cell-2027-06-30'));
    await settle();
    expect(await back()).toHaveTextContent('Week');
    expect(await back()).toHaveTextContent('Day');
    expect(exitApp).not.toHaveBeenCalled();
    await back();
    expect(exitApp).toHaveBeenCalled();
  });

  test('the back button closes the text editor', async () => {
    await launch(await createPhone());
    await press('Add text');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await settle();
    expect(screen.queryByLabelText('Sticker text')).toBeNull();
  });
}
