import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

/** Starts each test on Sunday 4 July 2027, with time moving only when told, and fails it on a warning. */
export function setUpScreenTests() {
  let complaints;
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-07-04T12:00:00Z') });
    complaints = [];
    for (const level of ['warn', 'error']) {
      jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
    }
  });
  afterEach(() => expect(complaints).toEqual([]));
}

/** Lets reads, writes and animations finish. Each round may start more of them. */
export async function settle() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function setAppState(status) {
  AppState.currentState = status;
  act(() => DeviceEventEmitter.emit('appState change', status));
  await settle();
}
