import { dayOfPage, pageNumberOf, pageOnSheet } from './page-numbers';

const sheetsAround = (day) =>
  [0, 1, 2].map((sheet) => dayOfPage(pageOnSheet(sheet, pageNumberOf(day))));

test('the three sheets hold the open day and its neighbours', () => {
  expect(sheetsAround('2027-01-01').sort()).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
  expect(sheetsAround('1988-03-01').sort()).toEqual(['1988-02-29', '1988-03-01', '1988-03-02']);
});

test('a turn changes only one sheet', () => {
  const [before, after] = [sheetsAround('2027-07-04'), sheetsAround('2027-07-05')];
  expect(after.filter((day, sheet) => day !== before[sheet])).toEqual(['2027-07-06']);
});
