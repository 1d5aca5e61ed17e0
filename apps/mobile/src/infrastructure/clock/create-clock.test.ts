import { createClock } from './create-clock';

afterEach(() => jest.useRealTimers());

test.each([
  ['2026-05-26T21:14:30.250Z', 'Pacific/Auckland', '2026-05-27T09:14:30.250+12:00'],
  ['2026-05-26T18:20:00.000Z', 'Asia/Kathmandu', '2026-05-27T00:05:00.000+05:45'],
  ['2026-01-01T02:00:00.000Z', 'America/St_Johns', '2025-12-31T22:30:00.000-03:30'],
  ['2025-10-26T00:30:00.000Z', 'Europe/Berlin', '2025-10-26T02:30:00.000+02:00'],
  ['2025-10-26T01:30:00.000Z', 'Europe/Berlin', '2025-10-26T02:30:00.000+01:00'],
])('%s in %s is %s', (instant, zone, timestamp) => {
  jest.useFakeTimers({ now: new Date(instant) });
  expect(createClock(() => zone).now()).toBe(timestamp);
});

test('follows the phone into another zone without a restart', () => {
  jest.useFakeTimers({ now: new Date('2026-05-26T21:14:00Z') });
  const zones = ['Pacific/Auckland', 'America/Los_Angeles'];
  const clock = createClock(() => zones.shift());
  expect(clock.now()).toMatch(/^2026-05-27T09:14/);
  expect(clock.now()).toMatch(/^2026-05-26T14:14/);
});
