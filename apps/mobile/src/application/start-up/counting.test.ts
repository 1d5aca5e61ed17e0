import { setImmediate } from 'node:timers/promises';
import { createRecordingAnalytics } from '../../../../../test/stand-ins/recording-analytics';
import { countUncaughtErrors, onlyWhenAllowed } from './counting';

test('nothing passes while the toggle is off, and nothing is saved up for later', async () => {
  const recorded = createRecordingAnalytics();
  let allowed = false;
  const analytics = onlyWhenAllowed(recorded, () => allowed);
  analytics.track('noteAdded', 1);
  await analytics.trackError('Error');
  allowed = true;
  analytics.track('weekOpened', 1);
  await analytics.trackError('TypeError');
  expect(recorded.calls).toEqual([['weekOpened', 1], ['TypeError']]);
});

test.each([
  [new TypeError('slow Sunday'), 'TypeError'],
  [Object.assign(new Error(), { name: 'slow Sunday' }), 'OtherError'],
  ['slow Sunday', 'OtherError'],
  [undefined, 'OtherError'],
])('an uncaught %p is counted as %s, then handled as usual', async (thrown, name) => {
  const usualHandler = jest.fn();
  let handler = usualHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  const recorded = createRecordingAnalytics();
  const stop = countUncaughtErrors(recorded);

  handler(thrown, true);
  expect(recorded.calls).toEqual([[name]]);
  await setImmediate();
  expect(usualHandler).toHaveBeenCalledWith(thrown, true);
  stop();
  expect(handler).toBe(usualHandler);
});
