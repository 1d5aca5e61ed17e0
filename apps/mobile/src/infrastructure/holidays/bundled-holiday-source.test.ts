import { isDayKey } from '@stickleaf/types';
import { bundledHolidaySource as source } from './bundled-holiday-source';

async function namesOn(region, day) {
  const year = await source.getYear(region, Number(day.slice(0, 4)));
  return year.filter(({ date }) => date === day).map(({ name }) => name);
}

test('a holiday on a Sunday is named on its own date, and on the Monday as observed', async () => {
  expect(await namesOn('US', '2027-07-04')).toEqual(['Independence Day']);
  expect(await namesOn('US', '2027-07-05')).toEqual(['Independence Day (observed)']);
});

test('a substitute day can fall in the year before its holiday', async () => {
  expect(await namesOn('US', '2027-12-31')).toEqual(['New Year’s Day (observed)']);
  expect(await namesOn('US', '2028-01-01')).toEqual(['New Year’s Day']);
});

test('a holiday whose day off moves keeps its own date too', async () => {
  expect(await namesOn('BO', '2023-01-01')).toEqual(['New Year’s Day']);
  expect(await namesOn('BO', '2023-01-02')).toEqual(['New Year’s Day (observed)']);
  expect(await namesOn('AU', '2025-01-26')).toEqual(['Australia Day']);
  expect(await namesOn('AU', '2025-01-27')).toEqual(['Australia Day (observed)']);
});

test('a holiday of several days is on each of them, and not on the evening before', async () => {
  const days = (await source.getYear('TR', 2025)).filter(({ name }) => name === 'Eid al-Fitr');
  expect(days.map(({ date }) => date)).toEqual(['2025-03-30', '2025-03-31', '2025-04-01']);
});

test('a holiday has its local name beside the English one', async () => {
  expect((await source.getYear('JP', 2027))[0]).toEqual({
    date: '2027-01-01',
    localName: '元日',
    name: 'New Year’s Day',
  });
});

// The second source gives each of these dates too.
test.each([
  ['IN', '2027-03-22', 'Holi'],
  ['IN', '2026-03-04', 'Holi'],
  ['IN', '2024-10-31', 'Diwali'],
  ['IN', '2027-10-29', 'Diwali'],
  ['IN', '2020-11-14', 'Diwali'],
  ['IN', '2025-03-31', 'Eid al-Fitr'],
  ['CN', '2027-02-08', 'Spring Festival'],
  ['US', '2023-11-10', 'Veterans Day (observed)'],
  ['ID', '2023-06-04', 'Vesak Day'],
  ['ID', '2024-06-17', 'Eid al-Adha'],
  ['PK', '2025-04-02', 'Eid al-Fitr'],
  ['NG', '2027-12-28', 'Boxing Day (observed)'],
  ['BR', '2027-09-07', 'Independence Day'],
  ['BD', '2027-12-16', 'Victory Day'],
  ['RU', '2027-01-06', 'New Year Holiday'],
  ['ET', '2027-05-05', 'Patriots’ Victory Day'],
  ['MX', '2027-02-01', 'Constitution Day'],
  ['JP', '2021-08-09', 'Mountain Day (observed)'],
  ['EG', '2025-06-05', 'Arafat Day'],
  ['PH', '2027-11-01', 'All Saints’ Day'],
  ['CD', '2027-04-06', 'Simon Kimbangu Day'],
  ['VN', '2027-05-03', 'Labour Day (observed)'],
  ['IR', '2024-08-25', 'Arbaeen-e Hosseini'],
  ['TR', '2027-10-29', 'Republic Day'],
  ['DE', '2027-10-03', 'German Unity Day'],
  ['TH', '2027-07-19', 'Buddhist Lent'],
  ['GB', '2027-08-30', 'Summer bank holiday'],
  ['CA', '2027-10-11', 'Thanksgiving'],
  ['SG', '2027-05-20', 'Vesak Day'],
  ['AU', '2027-06-14', 'King’s Birthday'],
])('%s on %s has %s', async (region, day, name) => {
  expect(await namesOn(region, day)).toEqual([name]);
});

test.each([
  ['BD', '2027-12-17'],
  ['CN', '2027-08-01'],
  ['ID', '2023-05-06'],
  ['JP', '2020-08-11'],
  ['US', '2027-02-14'],
])('%s on %s is no public holiday, though date-holidays lists it', async (region, day) => {
  expect(await namesOn(region, day)).toEqual([]);
});

test('every region has named holidays in the last year of the table', async () => {
  expect(source.regions.length).toBeGreaterThan(200);
  for (const { code } of source.regions) {
    const year = await source.getYear(code, 2050);
    expect(year.length).toBeGreaterThan(0);
    expect(year.filter(({ date, name }) => !isDayKey(date) || !name)).toEqual([]);
  }
});

test('a region or year outside the table has no holidays, and is no error', async () => {
  expect(await namesOn('US', '2000-01-01')).toEqual(['New Year’s Day']);
  expect(await source.getYear('US', 1999)).toEqual([]);
  expect(await source.getYear('US', 2051)).toEqual([]);
  expect(await source.getYear('US', 9999)).toEqual([]);
  expect(await source.getYear('ZZ', 2027)).toEqual([]);
});
