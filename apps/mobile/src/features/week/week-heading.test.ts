import { weekHeading } from './week-heading';

test.each([
  ['2027-07-04', '2027 · Week 26', '28 Jun – 4 Jul'],
  ['2027-07-05', '2027 · Week 27', '5 – 11 Jul'],
  ['2027-01-01', '2026 · Week 53', '28 Dec – 3 Jan'],
  ['2025-12-29', '2026 · Week 1', '29 Dec – 4 Jan'],
])('%s is in %s, %s', (day, label, title) => {
  expect(weekHeading(day)).toEqual({ label, title });
});
