import type { Note } from '@stickleaf/types';
import type { Page } from './journal';
import {
  withLayerMoved,
  withNote,
  withNoteEdited,
  without,
  withPose,
  withSticker,
} from './page-edits';

const [MORNING, EVENING] = ['2026-05-27T09:14:00.000+12:00', '2026-05-27T18:02:00.000+12:00'];
const item = (id: string) => ({ id, dayKey: '2026-05-27', createdAt: MORNING }) as const;
const note = (text: string): Note => ({ text, fontId: 'hand', colorHex: '#22281F' });
const layers = (of: Page) => of.map(({ id, z }) => `${id}${z}`).join(' ');

const four = ['a', 'b', 'c', 'd'].reduce<Page>((sum, id) => withNote(sum, item(id), note(id)), []);
const page = without(four, ({ id }) => id === 'c');

test('a new placement is at the centre, unscaled, unturned and above the highest', () => {
  expect(withSticker(page, item('e'), 'mug').at(-1)).toEqual({
    ...item('e'),
    ...{ type: 'image', stickerId: 'mug', text: null, fontId: null, colorHex: null },
    ...{ x: 0.5, y: 0.5, scale: 1, rotation: 0, z: 5, updatedAt: MORNING },
  });
});

test('text is trimmed, and empty text is not added', () => {
  expect(withNote([], item('a'), note('  slow morning\n'))).toMatchObject([
    { text: 'slow morning' },
  ]);
  expect(withNote(page, item('e'), note(' \n '))).toBe(page);
});

test('editing replaces only that note, and editing to empty keeps its words', () => {
  const edited = withNoteEdited(page, 'b', note(' tea '), EVENING);
  expect(edited[1]).toEqual({ ...page[1], text: 'tea', updatedAt: EVENING });
  expect(edited[0]).toBe(page[0]);
  const emptied = withNoteEdited(page, 'b', { ...note(''), fontId: 'marker' }, EVENING);
  expect(emptied[1]).toMatchObject({ text: 'b', fontId: 'marker' });
});

test('a pose is kept on the page and between the scale limits', () => {
  const posed = (x: number, y: number, scale: number) =>
    withPose(page, 'a', { x, y, scale, rotation: -2 }, EVENING)[0];
  expect(posed(-1, 2, 9)).toMatchObject({ x: 0, y: 1, scale: 4, rotation: -2, z: 1 });
  expect(posed(2, -1, 0)).toMatchObject({ x: 1, y: 0, scale: 0.2, createdAt: MORNING });
  expect(posed(NaN, 0, 1)).toBe(page[0]);
});

test('a layer move swaps z with the neighbour', () => {
  expect(layers(withLayerMoved(page, 'b', 1, EVENING))).toBe('a1 d2 b4');
  expect(layers(withLayerMoved(page, 'b', -1, EVENING))).toBe('b1 a2 d4');
});

test('an edit that changes nothing gives back the same page', () => {
  expect(withLayerMoved(page, 'd', 1, EVENING)).toBe(page);
  expect(withLayerMoved(page, 'a', -1, EVENING)).toBe(page);
  expect(withLayerMoved(page, 'gone', 1, EVENING)).toBe(page);
  expect(withPose(page, 'a', page[0]!, EVENING)).toBe(page);
  expect(withNoteEdited(page, 'a', note('a '), EVENING)).toBe(page);
  expect(without(page, () => false)).toBe(page);
});
