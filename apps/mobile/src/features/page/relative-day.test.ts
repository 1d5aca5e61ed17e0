import { relativeDay } from './relative-day';

test.each([
  ['2027-07-04', 'Today'],
  ['2027-07-03', 'Yesterday'],
  ['2027-07-05', 'Tomorrow'],
  ['2027-07-01', '3 days ago'],
  ['2027-07-17', 'In 13 days'],
  ['2027-06-01', '4 weeks ago'],
  ['2027-03-04', '4 months ago'],
  ['2026-07-04', '1 year ago'],
  ['2017-01-01', '10 years ago'],
])('%s is "%s" on 4 July 2027', (day, label) => {
  expect(relativeDay(day, '2027-07-04')).toBe(label);
});
