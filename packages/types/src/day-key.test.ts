import {
  dayOfTimestamp,
  daysOfMonth,
  daysOfWeek,
  isDayKey,
  shiftDay,
  timeOfTimestamp,
  unitsBetween,
  weekNumberOf,
} from './day-key';

test('only a real date is a day key', () => {
  const candidates = [
    '2024-02-29',
    '2025-02-29',
    '2026-13-01',
    '2026-5-27',
    '0026-05-27',
    '',
    null,
  ];
  expect(candidates.filter(isDayKey)).toEqual(['2024-02-29']);
});

test('a month in which the clocks change has each of its days once', () => {
  const october = daysOfMonth('2025-10-26');
  expect(new Set(october).size).toBe(31);
  expect(october.slice(0, -1).map((day) => shiftDay(day, 1))).toEqual(october.slice(1));
});

test('moving by months or years stops at the end of a shorter month', () => {
  expect(shiftDay('2026-01-31', 1, 'month')).toBe('2026-02-28');
  expect(shiftDay('2024-02-29', -1, 'year')).toBe('2023-02-28');
  expect(unitsBetween('2026-03-01', '2026-02-27')).toBe(-2);
});

test('a week runs from Monday to Sunday, across a new year too', () => {
  const week = daysOfWeek('2027-01-03');
  expect([week.length, week[0], week[6]]).toEqual([7, '2026-12-28', '2027-01-03']);
  expect(weekNumberOf('2027-01-03')).toBe(53);
});

test('a timestamp keeps the date and time of the place where it was taken', () => {
  const auckland = '2026-05-27T09:14:00.000+12:00';
  expect([dayOfTimestamp(auckland), timeOfTimestamp(auckland)]).toEqual(['2026-05-27', '09:14']);
});
