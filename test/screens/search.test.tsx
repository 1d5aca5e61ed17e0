import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { createPhone, launch } from './support/launch';
import { press, setUpScreenTests, type } from './support/user';

setUpScreenTests();

const field = () => screen.getByLabelText('Search notes');

beforeEach(async () => {
  await launch(await createPhone());
  for (const text of ['Tea for two', 'Tea alone']) {
    await press('Add text');
    await type('Sticker text', text);
    await press('Done');
  }
  await press('Search');
});

test('the query waits selected after a result, and goes with Delete all', async () => {
  await type('Search notes', 'ALONE');
  await press(/Tea alone/);
  await press('Search');
  expect(field()).toHaveDisplayValue('ALONE');
  expect(screen.getAllByTestId('search-result')).toHaveLength(1);
  if (Platform.OS === 'ios') {
    TextInput.prototype.setSelection = jest.fn();
    fireEvent(field(), 'focus');
    expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 5);
  } else {
    expect(field()).toHaveProp('selectTextOnFocus', true);
  }

  for (const name of ['Back', 'Settings', /Delete all journal data/]) await press(name);
  await type('Type DELETE to confirm', 'delete');
  await press(/^Delete/);
  await press('Search');
  expect(field()).toHaveDisplayValue('');
});

test('a screen reader hears the count when typing pauses', async () => {
  const spoken = AccessibilityInfo.announceForAccessibility.mockClear();
  await type('Search notes', 'x');
  for (const query of ['tea', 'two', 'alone', 'coffee', '']) {
    await type('Search notes', query);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  expect(spoken.mock.calls.flat()).toEqual(['2 results', '1 result', '1 result', 'Nothing found']);
});
