import { monthLabel, monthStickers } from './month-stickers';

const stickers = { cup: { id: 'cup' } };
const placed = (id, createdAt = '2027-07-04T09:00:00Z', stickerId = 'cup') => ({
  id,
  dayKey: '2027-07-04',
  stickerId,
  createdAt,
});
const pageOf = (count) =>
  Array.from({ length: count }, (_, index) => placed(index, new Date(index * 1000).toISOString()));

test('each image placement is one item; notes and lost stickers are none', () => {
  const page = [
    placed('a'),
    placed('b'),
    placed('note', undefined, null),
    placed('c', undefined, 'lost'),
  ];
  expect(monthStickers([page], stickers)).toMatchObject({
    total: 2,
    items: [{ id: 'a' }, { id: 'b' }],
  });
});

test('the newest sixty are kept', () => {
  const { items } = monthStickers([pageOf(90)], stickers);
  expect([items.length, items[0].id, items.at(-1).id]).toEqual([60, 89, 30]);
});

test('newest means the latest instant, whatever the zone', () => {
  const page = [
    placed('tokyo', '2027-07-04T20:00:00+09:00'),
    placed('lima', '2027-07-04T08:00:00-05:00'),
  ];
  expect(monthStickers([page], stickers).items[0].id).toBe('lima');
});

test('there is no pile while a page is still being read', () => {
  expect(monthStickers([pageOf(3), undefined], stickers)).toBeNull();
});

test.each([
  [0, '2027'],
  [1, '2027 · 1 sticker'],
  [60, '2027 · 60 stickers'],
  [90, '2027 · 60 of 90'],
])('%i stickers are labelled "%s"', (count, label) => {
  expect(monthLabel('2027', monthStickers([pageOf(count)], stickers), false)).toBe(label);
});

test('a narrow screen gets a shorter label', () => {
  expect(monthLabel('2027', monthStickers([pageOf(22)], stickers), true)).toBe('2027 · 22 photos');
});
