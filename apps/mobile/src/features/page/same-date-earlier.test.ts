import { sameDateEarlier } from './same-date-earlier';

test('the latest earlier year comes first', () => {
  expect(sameDateEarlier('2027-07-04').slice(0, 2)).toEqual(['2026-07-04', '2025-07-04']);
});

test('29 February looks back only to leap years', () => {
  expect(sameDateEarlier('2028-02-29').slice(0, 2)).toEqual(['2024-02-29', '2020-02-29']);
});
