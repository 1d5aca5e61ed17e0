import fc from 'fast-check';
import { isLocked, nextLockState, SPARED_FOR_MS } from './lock-rules';

const left = (at = 0) => ({ type: 'left', at, inSystemFlow: false });
const leftInFlow = (at = 0) => ({ type: 'left', at, inSystemFlow: true });
const returned = (at = 0) => ({ type: 'returned', at });
const asked = { type: 'asked' };
const failed = { type: 'failed' };
const passed = { type: 'passed' };
const LATE = SPARED_FOR_MS + 1;

test.each([
  ['leaving locks, however briefly', 'open', [left(), returned(1)], 'due'],
  ['the picker is spared', 'open', [leftInFlow(), returned(SPARED_FOR_MS)], 'open'],
  ['a long stay in the picker locks', 'open', [leftInFlow(), returned(LATE)], 'due'],
  [
    'the stay counts from its start',
    'open',
    [leftInFlow(), leftInFlow(LATE), returned(LATE)],
    'due',
  ],
  ['a clock set back locks', 'open', [leftInFlow(10), returned(9)], 'due'],
  ['a pass opens', 'due', [asked, passed], 'open'],
  [
    'a pass on Android’s PIN screen opens',
    'due',
    [asked, leftInFlow(), passed, leftInFlow(), returned(50)],
    'open',
  ],
  [
    'so does one that arrives after the return',
    'due',
    [asked, leftInFlow(), returned(LATE), passed],
    'open',
  ],
  [
    'a pass that was walked away from lapses',
    'due',
    [asked, passed, leftInFlow(), returned(LATE)],
    'due',
  ],
  [
    'a cancelled PIN screen doesn’t ask again',
    'due',
    [asked, leftInFlow(), failed, returned()],
    'refused',
  ],
  ['coming back after a refusal asks again', 'refused', [left(), returned()], 'due'],
  ['a double tap’s second check undoes no pass', 'refused', [asked, asked, passed, failed], 'open'],
])('%s', (_, from, events, to) => {
  expect(events.reduce(nextLockState, { phase: from }).phase).toBe(to);
});

test('nothing but a pass opens a locked journal', () => {
  const time = fc.nat(2 * SPARED_FOR_MS);
  const event = fc.oneof(
    time.map(left),
    time.map(leftInFlow),
    time.map(returned),
    fc.constantFrom(asked, failed),
  );
  fc.assert(
    fc.property(fc.array(event), (events) => {
      expect(isLocked(events.reduce(nextLockState, { phase: 'due' }))).toBe(true);
    }),
  );
});
