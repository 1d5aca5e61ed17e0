import { daysOfMonth, formatDay, shiftDay } from '@stickleaf/types';
import { intoWeeks } from './month-grid';

const weeksOfMonth = (date) => intoWeeks(daysOfMonth(date).map((day) => ({ day })));

test.each([
  ['2027-02-10', 4],
  ['2027-07-17', 5],
  ['2026-03-31', 6],
])('the month of %s takes %i rows', (day, rows) => {
  expect(weeksOfMonth(day)).toHaveLength(rows);
});

test('every day of every month sits once, under its weekday', () => {
  const weekdays = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
  for (let months = 0; months < 60; months++) {
    const day = shiftDay('2024-01-31', months, 'month');
    const cells = weeksOfMonth(day)
      .flat()
      .map((cell) => cell?.day);
    const misplaced = cells.filter(
      (cell, at) => cell && formatDay(cell, 'ddd') !== weekdays[at % 7],
    );
    expect(cells.filter(Boolean)).toEqual(daysOfMonth(day));
    expect(misplaced).toEqual([]);
  }
});
