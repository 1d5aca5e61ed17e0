import { Seed } from '../../../../../test/seeding/seed';
import { createMapHolidaySource } from '../../../../../test/stand-ins/map-holiday-source';
import { createHolidayCalendar, holidayLine, holidaysOn } from './create-holiday-calendar';

const FOURTH = '2025-07-04';
const clock = { now: () => '2025-07-01T09:00:00.000-04:00' };
const onTheFourth = (...names) => ({
  'US-2025': names.map((name) => ({ date: FOURTH, localName: name, name })),
});

let store;
let source;

beforeEach(async () => {
  ({ store } = await Seed.begin(FOURTH));
  source = createMapHolidaySource();
});

/** Gives the function that reads the line under a date. */
function launch(holidaySource = source) {
  const calendar = createHolidayCalendar({ holidaySource, store, clock });
  return async (day, region = 'US') => {
    await calendar.load(region, [day]);
    return holidayLine(holidaysOn(calendar.years.getState(), region, day));
  };
}

test('a country and year is fetched once, however often it is asked for or relaunched', async () => {
  const lineOn = launch();
  expect(await Promise.all([lineOn(FOURTH), lineOn('2025-07-05')])).toEqual([
    'Independence Day',
    '',
  ]);
  await launch()(FOURTH);
  expect(source.asked).toEqual(['US-2025']);
  expect(await store.readHolidays('US', 2025)).toMatchObject({ fetchedAt: clock.now() });
});

test('a year with no holidays is cached too', async () => {
  expect(await launch()(FOURTH, 'DE')).toBe('');
  await launch()(FOURTH, 'DE');
  expect(source.asked).toEqual(['DE-2025']);
});

test('a failed fetch shows nothing, and is tried again only at the next launch', async () => {
  const lineOn = launch();
  source.failing = true;
  expect(await lineOn(FOURTH)).toBe('');
  source.failing = false;
  expect(await lineOn(FOURTH)).toBe('');
  expect(source.asked).toHaveLength(1);
  expect(await launch()(FOURTH)).toBe('Independence Day');
});

test('a newer table replaces the cache, which serves until that table can be read', async () => {
  await launch()(FOURTH);
  const newer = Object.assign(createMapHolidaySource(onTheFourth('The Fourth')), { version: '2' });
  newer.failing = true;
  expect(await launch(newer)(FOURTH)).toBe('Independence Day');
  newer.failing = false;
  expect(await launch(newer)(FOURTH)).toBe('The Fourth');
  expect(await store.readHolidays('US', 2025)).toMatchObject({ sourceVersion: '2' });
});

test('holidays show even when the cache can be neither read nor written', async () => {
  const fail = () => Promise.reject(new Error('No space left on device'));
  store = { readHolidays: fail, saveHolidays: fail };
  expect(await launch()(FOURTH)).toBe('Independence Day');
});

test('with no region nothing is fetched', async () => {
  expect(await launch()(FOURTH, null)).toBe('');
  expect(source.asked).toEqual([]);
});

test('a week across New Year reads both years', async () => {
  const calendar = createHolidayCalendar({ holidaySource: source, store, clock });
  await calendar.load('US', ['2025-12-30', '2025-12-31', '2026-01-01']);
  expect(source.asked).toEqual(['US-2025', 'US-2026']);
});

test('two holidays on one day share the line', async () => {
  expect(await launch(createMapHolidaySource(onTheFourth('One', 'Two')))(FOURTH)).toBe('One · Two');
});
