import type { Page } from './journal';
import { withLayerMoved, withPose, withSticker } from './page-edits';
import { afterEdit, afterRedo, afterUndo, historyWithout, type Revision } from './undo-history';

const [DAY, OTHER_DAY, NOW] = ['2026-05-27', '2026-05-26', '2026-05-27T09:14:00.000Z'] as const;

const place = (id: string) => (page: Page) =>
  withSticker(page, { id, dayKey: DAY, createdAt: NOW }, id);
const idsOn = (page: Page) => page.map(({ id }) => id).join();

function afterEdits(...edits: ((page: Page) => Page)[]) {
  const blank: Revision = { page: [], history: null };
  return edits.reduce((revision, edit) => afterEdit(DAY, revision, edit(revision.page))!, blank);
}

test('undo goes back 50 steps and no further, and redo returns through them', () => {
  const newest = afterEdits(...Array.from({ length: 60 }, (_, index) => place(`${index}`)));
  let revision = newest;
  for (let step = 0; step < 50; step++) revision = afterUndo(DAY, revision)!;
  expect(revision.page).toHaveLength(10);
  expect(afterUndo(DAY, revision)).toBeNull();

  for (let step = 0; step < 50; step++) revision = afterRedo(DAY, revision)!;
  expect(revision).toEqual(newest);
  expect(afterRedo(DAY, revision)).toBeNull();
});

test('a new edit ends what could be redone', () => {
  const undone = afterUndo(DAY, afterEdits(place('mug'), place('cat')))!;
  expect(afterRedo(DAY, afterEdit(DAY, undone, place('leaf')(undone.page))!)).toBeNull();
});

test('the history belongs to the page edited last', () => {
  const { history } = afterEdits(place('mug'), place('cat'));
  expect(afterUndo(OTHER_DAY, { page: [], history })).toBeNull();
  const edited = afterEdit(OTHER_DAY, { page: [], history }, place('leaf')([]));
  expect(edited?.history).toEqual({ day: OTHER_DAY, past: [[]], future: [] });
});

test('a deleted sticker leaves every step, and steps that were only about it go too', () => {
  const edited = afterEdits(
    place('cat'),
    place('mug'),
    (page) => withPose(page, 'mug', { x: 0, y: 0, scale: 2, rotation: 0 }, NOW),
    (page) => withLayerMoved(page, 'mug', -1, NOW),
    place('leaf'),
  );
  const history = historyWithout(afterUndo(DAY, edited)!, ({ stickerId }) => stickerId === 'mug')!;
  expect(history.past.map(idsOn)).toEqual(['']);
  expect(history.future.map(idsOn)).toEqual(['cat,leaf']);
});
