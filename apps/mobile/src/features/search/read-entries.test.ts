import { shiftDay } from '@stickleaf/types';
import { Seed, timeOn } from '../../../../../test/seeding/seed';
import { createMapHolidaySource } from '../../../../../test/stand-ins/map-holiday-source';
import { draft } from '../../../../../test/store/support/samples';
import { createHolidayCalendar } from '../../shared/holidays/create-holiday-calendar';
import { wordsOf } from '../../shared/search/text-matching';
import { readEntries } from './read-entries';
import { findMatches } from './search-entries';

const TODAY = '2027-07-04';
const christmas = (year) => [
  { date: `${year}-12-25`, localName: 'Weihnachten', name: 'Christmas Day' },
];

let seed;
beforeEach(async () => {
  seed = await Seed.begin(TODAY);
});

function read(options = {}) {
  const { store } = seed;
  const holidays = createHolidayCalendar({
    store,
    holidaySource: createMapHolidaySource({
      'DE-2025': christmas(2025),
      'DE-2026': christmas(2026),
    }),
    clock: { now: () => timeOn(TODAY) },
  });
  const { signal } = new AbortController();
  return readEntries(
    { store, holidays },
    { today: TODAY, region: 'DE', signal, onProgress() {}, ...options },
  );
}

async function search(query, limit = 50) {
  const matches = findMatches(await read(), wordsOf(query), limit);
  return matches.map(({ day, note, holiday }) => `${day} ${note?.text ?? holiday}`);
}

async function addWalks(count) {
  for (let ago = 0; ago < count; ago++)
    await seed.addPage(shiftDay(TODAY, -ago), [{ text: 'walk' }]);
}

test('notes are found newest first, within a day too', async () => {
  await seed.addPage('2026-03-01', [
    { text: 'late tea', createdAt: timeOn('2026-03-01', '21:00') },
    { text: 'toast' },
    { text: 'early tea', createdAt: timeOn('2026-03-01', '07:00') },
    { text: 'noon tea', createdAt: timeOn('2026-03-01', '12:00') },
  ]);
  await seed.addPage('2027-01-09', [{ text: 'Tea again' }]);
  expect(await search('tea')).toEqual([
    '2027-01-09 Tea again',
    '2026-03-01 late tea',
    '2026-03-01 noon tea',
    '2026-03-01 early tea',
  ]);
  expect(await search('tea', 1)).toEqual(['2027-01-09 Tea again']);
  expect(await search('  ')).toEqual([]);
});

test('a holiday is found by either name, and only on a day with content', async () => {
  await seed.addPage('2025-12-25', [{ stickerId: await seed.addSticker(draft(), timeOn(TODAY)) }]);
  await seed.addPage('2026-12-24', [{ text: 'wrapping' }]);
  expect(await search('christmas')).toEqual(['2025-12-25 Christmas Day']);
  expect(findMatches(await read({ today: '2026-12-31' }), ['christmas'], 50)).toHaveLength(1);
  expect(await search('weihnacht')).toEqual(['2025-12-25 Christmas Day']);
});

test('a day found by its note isn’t listed again for its holiday', async () => {
  await seed.addPage('2026-12-25', [{ text: 'Merry Christmas' }]);
  expect(await search('christmas')).toEqual(['2026-12-25 Merry Christmas']);
});

test('the newest days can be searched before the rest is read, and none is skipped', async () => {
  await addWalks(95);
  const reports = [];
  const entries = await read({ onProgress: (soFar) => reports.push(soFar) });
  expect(reports[0]).toEqual(entries.slice(0, 31));
  expect(new Set(entries.map(({ day }) => day)).size).toBe(95);
});

test('a page that is later than today comes first', async () => {
  await addWalks(1);
  await seed.addPage('2027-07-05', [{ text: 'walk' }]);
  expect(await search('walk')).toEqual(['2027-07-05 walk', '2027-07-04 walk']);
});

test('leaving the screen stops the reading', async () => {
  await addWalks(95);
  const readPages = jest.spyOn(seed.store, 'readPages');
  const leaving = new AbortController();
  await read({ signal: leaving.signal, onProgress: () => leaving.abort() });
  expect(readPages.mock.calls.length).toBeLessThanOrEqual(2);
});

test('searching writes no index', async () => {
  await addWalks(3);
  const stored = () => [...seed.keyValues.contents, ...seed.files.contents.keys()];
  const before = stored();
  await read({ region: null });
  expect(stored()).toEqual(before);
});
