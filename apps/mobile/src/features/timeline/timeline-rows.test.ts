import { addedOnLabel, MOST_ITEMS_IN_ROW, rowsNearest, timelineRows } from './timeline-rows';

const item = (id, createdAt = '2027-07-04T09:14:00.000-04:00') => ({
  id,
  dayKey: '2027-07-04',
  createdAt,
});
const idsIn = (rows) => rows.flatMap((row) => row.items.map(({ id }) => id));

test('only days with content get a row', () => {
  const rows = timelineRows([
    { day: '2027-07-03', page: [item('a')] },
    { day: '2027-07-04', page: [] },
    { day: '2027-07-05', page: [item('b')] },
  ]);
  expect(rows.map((row) => row.date.day)).toEqual(['2027-07-03', '2027-07-05']);
});

test.each([
  ['2027-07-01', 0, 1],
  ['2027-07-09', 1, 2],
  ['2027-07-10', 1, 2],
  ['2027-07-31', 3, 1],
])('the rows nearest to %s start at %i, and are %i', (day, first, count) => {
  const rows = timelineRows([
    { day: '2027-07-03', page: [item('a')] },
    { day: '2027-07-10', page: Array(MOST_ITEMS_IN_ROW + 1).fill(item('b')) },
    { day: '2027-07-20', page: [item('c')] },
  ]);
  expect(rowsNearest(rows, day)).toEqual({ first, count });
});

test('no row shows until the whole month is read', () => {
  const month = [{ day: '2027-07-03' }, { day: '2027-07-04', page: [item('a')] }];
  expect(timelineRows(month)).toEqual([]);
});

test('items are in true time order, whatever their layer or zone', () => {
  const page = [
    item('after landing', '2027-07-04T09:14:00.000-07:00'),
    item('before take-off', '2027-07-04T15:30:00.000+12:00'),
  ];
  const rows = timelineRows([{ day: '2027-07-04', page }]);
  expect(idsIn(rows)).toEqual(['before take-off', 'after landing']);
});

test('a full page is cut into short stretches of one card, and loses no item', () => {
  const page = Array.from({ length: 500 }, (_, id) => item(id));
  const rows = timelineRows([{ day: '2027-07-04', page }]);
  expect(idsIn(rows)).toEqual(page.map(({ id }) => id));
  expect(Math.max(...rows.map((row) => row.items.length))).toBe(MOST_ITEMS_IN_ROW);
  expect(rows.filter((row) => row.opensDay)).toEqual([rows[0]]);
  expect(rows.filter((row) => row.closesDay)).toEqual([rows.at(-1)]);
});

test.each([
  ['2027-07-04T23:59:00.000-10:00', null],
  ['2027-07-05T00:01:00.000+12:00', 'Added 5 Jul'],
  ['2028-01-02T10:00:00.000+00:00', 'Added 2 Jan 2028'],
])('an item of 4 July 2027 made at %s says %s', (createdAt, label) => {
  expect(addedOnLabel(item('a', createdAt))).toBe(label);
});
