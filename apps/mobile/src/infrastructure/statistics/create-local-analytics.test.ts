import { Seed } from '../../../../../test/seeding/seed';
import { createLocalAnalytics } from './create-local-analytics';

test('events and errors add up in the stored counters', async () => {
  const { store } = await Seed.begin('2027-07-04');
  const analytics = createLocalAnalytics(store);
  analytics.track('noteAdded', 1);
  analytics.track('noteAdded', 2);
  await analytics.trackError('TypeError');
  expect(await store.readCounters()).toEqual({ noteAdded: 3, 'error.TypeError': 1 });
});

test('a name outside the closed set is never stored', async () => {
  const { store } = await Seed.begin('2027-07-04');
  createLocalAnalytics(store).track('slow Sunday with Miso', 1);
  expect(await store.readCounters()).toEqual({});
});

test('a count that can’t be saved is given up quietly', async () => {
  const analytics = createLocalAnalytics({
    addToCounters: () => Promise.reject(new Error('Full')),
  });
  await expect(analytics.trackError('Error')).resolves.toBeUndefined();
});
