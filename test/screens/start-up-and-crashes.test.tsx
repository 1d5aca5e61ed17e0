import { screen } from '@testing-library/react-native';
import { createRecordingAnalytics } from '../stand-ins/recording-analytics';
import { createPhone, launch } from './support/launch';
import { press, setUpScreenTests, type } from './support/user';

setUpScreenTests();

test.each([
  ['NZ', 'NZ'],
  ['AQ', null],
])('a first launch in %s stores the region %s', async (deviceRegion, regionCode) => {
  const phone = { ...(await createPhone()), deviceRegion: () => deviceRegion };
  jest.spyOn(phone.store, 'open').mockResolvedValueOnce({ status: 'ready', prefs: null });
  await launch(phone);
  expect((await phone.store.open()).prefs).toMatchObject({ regionCode, welcomeSeen: false });
});

test('with statistics off nothing is counted, at the next launch either', async () => {
  const phone = { ...(await createPhone()), analytics: createRecordingAnalytics() };
  await launch(phone, '/settings');
  await press(/Usage statistics/, 'switch');
  await press('Back');
  await press('Search');
  screen.unmount();
  await launch(phone, '/search');
  expect(phone.analytics.calls).toEqual([['appOpened', 1]]);
});

test('a screen that throws is counted by name, and leads back to today', async () => {
  const phone = { ...(await createPhone()), analytics: createRecordingAnalytics() };
  // Only Settings reads the regions.
  phone.holidaySource = {
    ...phone.holidaySource,
    regions: {
      find() {
        throw new RangeError('slow Sunday');
      },
    },
  };
  // React reports every error that a boundary catches.
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch(phone, '/settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/slow Sunday/)).toBeNull();
  await press('Back to today');
  expect(screen.getByTestId('day-title')).toHaveTextContent(/4 July 2027/);

  await press('Previous day');
  await press('Settings');
  await press('Back to today');
  const titles = screen.getAllByTestId('day-title', { includeHiddenElements: true });
  expect(titles).toHaveLength(1);
  expect(titles[0]).toHaveTextContent(/4 July 2027/);
  expect(phone.analytics.calls).toEqual([['appOpened', 1], ['RangeError'], ['RangeError']]);
  expect(reported).toHaveBeenCalledTimes(2);
});

test('today’s page itself comes back after it threw', async () => {
  const phone = await createPhone();
  const fallbackFontsFor = jest.spyOn(phone, 'fallbackFontsFor');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch(phone);
  fallbackFontsFor.mockImplementation(() => {
    throw new Error();
  });
  await press('Add text');
  fallbackFontsFor.mockRestore();
  await press('Back to today');
  expect(screen.getByTestId('day-title')).toHaveTextContent(/4 July 2027/);
});

test('a search that can’t read the journal says so, and can try again', async () => {
  const phone = await createPhone();
  jest.spyOn(phone.store, 'listDays').mockRejectedValueOnce(new Error('Unreadable'));
  await launch(phone, '/search');
  await type('Search notes', 'tea');
  expect(screen.queryByText('Nothing found')).toBeNull();
  await press('Try again');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});
