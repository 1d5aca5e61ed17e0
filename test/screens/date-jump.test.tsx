import { AccessibilityInfo } from 'react-native';
import { createPhone, launch } from './support/launch';
import { press, setUpScreenTests } from './support/user';

setUpScreenTests();

test('a screen reader hears each month that the date jump turns to', async () => {
  await launch(await createPhone());
  await press(/4 July 2027/);
  const spoken = AccessibilityInfo.announceForAccessibility.mockClear();
  await press('Previous month');
  await press(/choose month and year/);
  await press('March', 'radio');
  expect(spoken.mock.calls.flat()).toEqual(['June 2027', 'March 2027']);
});
