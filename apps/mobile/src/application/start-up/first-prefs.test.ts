import { firstPrefs } from './first-prefs';

const prefsOfJournalWith = (days, stickerCount) =>
  firstPrefs({
    store: { listDays: async () => days, countStickers: async () => stickerCount },
    clock: { now: () => '2026-05-27T09:14:00.000+12:00' },
    deviceRegion: () => 'NZ',
    holidaySource: { regions: [{ code: 'NZ' }] },
  });

test('an empty journal starts at Welcome, unlocked', async () => {
  expect(await prefsOfJournalWith([], 0)).toMatchObject({
    welcomeSeen: false,
    lockEnabled: false,
    analyticsEnabled: true,
  });
});

test.each([
  ['a page', ['2026-05-01'], 0],
  ['a sticker', [], 1],
])('a journal with %s and no prefs is locked, and counts nothing', async (_, days, stickers) => {
  expect(await prefsOfJournalWith(days, stickers)).toMatchObject({
    welcomeSeen: true,
    lockEnabled: true,
    analyticsEnabled: false,
  });
});
