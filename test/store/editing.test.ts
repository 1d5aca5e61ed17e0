import { feedbackState } from '@stickleaf/mobile/src/shared/feedback/feedback';
import { MAX_ITEMS_PER_PAGE } from '@stickleaf/types';
import {
  journalIn,
  launch,
  launchWithContent,
  settle,
  takeProblems,
  type App,
} from './support/launch';
import { DAYS, draft, note, NOW, placement, TODAY } from './support/samples';

const TOMORROW = '2026-05-28';
const POSE = { x: 0.2, y: 0.3, scale: 1.5, rotation: 0.7 };
const textsOnScreen = (app: App) => app.shown().pages[TODAY]?.map(({ text }) => text);

describe('a save', () => {
  test('shows before it is written, and saves land in order', async () => {
    const app = await launch();
    await app.page(TODAY);
    const saves = ['one', 'two', 'three'].map((text) => app.journal.addNote(TODAY, note(text)));
    const undoing = app.journal.undo(TODAY);
    expect(textsOnScreen(app)).toEqual(['one', 'two']);
    expect(app.storage.records.has(`pages/${TODAY}`)).toBe(false);

    await Promise.all([...saves, undoing]);
    expect(await (await app.relaunch()).page(TODAY)).toEqual(app.shown().pages[TODAY]);
  });

  test('is safe after its first write', async () => {
    const app = await launch();
    app.storage.arm('stop', 1);
    await app.journal.addNote(TODAY, note('Just in time'));
    expect(await (await app.relaunch()).page(TODAY)).toMatchObject([{ text: 'Just in time' }]);
  });

  test.each(['files', 'records'])('that the %s refuse is taken back', async (refusing) => {
    const app = await launch();
    await app.journal.addNote(TODAY, note('kept'));
    const before = app.shown();
    const refuse = () => Promise.reject(new Error('Refused'));
    if (refusing === 'files') app.storage.files.write = refuse;
    else app.storage.keyValues.setItem = refuse;

    const saves = ['one', 'two'].map((text) => app.journal.addNote(TODAY, note(text)));
    const setting = app.journal.setPrefs({ lockEnabled: true });
    expect(await Promise.all([...saves, setting])).toEqual([null, null, false]);
    expect(app.shown()).toEqual(before);
    expect(takeProblems()).toEqual(['That couldn’t be saved']);
    expect((await journalIn(app.storage)).pages).toEqual([before.pages[TODAY]]);
  });

  test('that fails is carried by the next one, if that is already on its way', async () => {
    const app = await launch();
    await app.page(TODAY);
    app.storage.arm('fail', 1);
    const ids = await Promise.all(
      ['one', 'two'].map((text) => app.journal.addNote(TODAY, note(text))),
    );
    expect((await (await app.relaunch()).page(TODAY)).map(({ id }) => id)).toEqual(ids);
    expect(textsOnScreen(app)).toEqual(['one', 'two']);
  });

  test('that iOS reports as failed, yet keeps in memory, reaches the mirror too', async () => {
    const app = await launch();
    app.storage.keyValues.setItem = async (key, text) => {
      app.storage.records.set(key, text);
      throw new Error('Failed to write manifest file');
    };
    expect(await app.journal.addNote(TODAY, note('kept'))).not.toBeNull();
    expect(takeProblems()).toEqual(['Saving didn’t finish']);
    app.storage.records.clear();
    expect(await (await app.relaunch()).page(TODAY)).toHaveLength(1);
  });

  test('of a record that could not be read back is refused, without quoting it', async () => {
    const { store } = await launch();
    const saving = store.savePage(TODAY, [{ ...placement(TODAY, 1), x: NaN }]);
    await expect(saving).rejects.toThrow(/^The record does not fit its schema$/);
    expect(await store.listDays()).toEqual([]);
  });
});

test('an edit that changes nothing is no write and no undo step', async () => {
  const app = await launchWithContent();
  const [lowest] = await app.page(TODAY);
  const [before, calls] = [app.shown(), app.storage.cost.calls];
  expect(await app.journal.setPose(TODAY, lowest!.id, lowest!)).toBe(true);
  expect(await app.journal.addNote(TODAY, note('  '))).toBeNull();
  expect(app.shown()).toBe(before);
  expect(app.storage.cost.calls).toBe(calls);
});

test('a page whose read failed is never written over, and opens at the next try', async () => {
  const app = await launchWithContent();
  jest.spyOn(app.store, 'readPages').mockRejectedValueOnce(new Error('No answer'));
  expect(await app.journal.addNote(TODAY, note('Blind'))).toBeNull();
  expect(takeProblems()).toEqual(['Part of the journal didn’t open']);
  expect(await app.journal.addNote(TODAY, note('Again'))).not.toBeNull();
  expect(await (await app.relaunch()).page(TODAY)).toHaveLength(4);
});

test('a new sticker is on the sheet and the page, and ends the tip', async () => {
  const app = await launch();
  await app.sheet();
  await app.journal.addNote(TODAY, note('Not a photo'));
  expect(app.shown().prefs.firstStickerTipDone).toBe(false);

  const id = await app.journal.addSticker(TODAY, draft());
  const { pages, sheet, stickers } = app.shown();
  expect(sheet).toMatchObject({ total: 1, stickers: [{ createdAt: NOW, kind: 'cutout' }] });
  expect(pages[TODAY]![1]).toMatchObject({ id, z: 2, stickerId: sheet!.stickers[0]!.id });
  expect(Object.values(stickers)).toEqual(sheet!.stickers);
  expect((await app.relaunch()).storedPrefs?.firstStickerTipDone).toBe(true);
});

test('a future page refuses every edit', async () => {
  const app = await launchWithContent();
  // Written further east, where it was already tomorrow.
  const { id } = placement(TOMORROW, 1);
  await app.store.savePage(TOMORROW, [{ ...placement(TOMORROW, 1), id }, placement(TOMORROW, 2)]);
  const before = await journalIn(app.storage);
  const { journal } = app;
  const results = await Promise.all([
    journal.addSticker(TOMORROW, draft()),
    journal.placeSticker(TOMORROW, (await app.sheet())[0]!),
    journal.addNote(TOMORROW, note('Soon')),
    journal.editNote(TOMORROW, id, note('Soon')),
    journal.setPose(TOMORROW, id, POSE),
    journal.moveLayer(TOMORROW, id, 1),
    journal.removePlacement(TOMORROW, id),
  ]);
  expect(results.filter(Boolean)).toEqual([]);
  expect(feedbackState.getState().toast?.message).toBe('This page can’t be written yet');
  expect(await journalIn(app.storage)).toEqual(before);
});

test('a page takes a 500th item and refuses a 501st', async () => {
  const app = await launchWithContent();
  const day = DAYS[1]!;
  const items = Array.from({ length: 499 }, (_, index) => placement(day, index + 1));
  await app.store.savePage(day, items);
  const last = await app.journal.addNote(day, note('The last'));

  expect(await app.journal.addNote(day, note('One more'))).toBeNull();
  expect(await app.journal.placeSticker(day, (await app.sheet())[0]!)).toBeNull();
  expect(await app.journal.addSticker(day, draft())).toBeNull();
  expect(takeProblems()).toEqual(['This page is full']);
  expect(await app.store.countStickers()).toBe(2);
  expect(await app.journal.setPose(day, last!, POSE)).toBe(true);
  expect(await (await app.relaunch()).page(day)).toHaveLength(MAX_ITEMS_PER_PAGE);
});

test('today moves on at midnight, and checking costs nothing until then', async () => {
  const app = await launch();
  const { refreshToday } = app.journal;
  const [before, calls] = [app.shown(), app.storage.cost.calls];
  refreshToday();
  await settle();
  expect([app.shown() === before, app.storage.cost.calls]).toEqual([true, calls]);

  app.clock.time = `${TOMORROW}T00:00:01.000+12:00`;
  refreshToday();
  expect(app.shown().today).toBe(TOMORROW);
  await settle();
  expect((await app.relaunch()).storedPrefs?.lastOpenedDay).toBe(TOMORROW);
});
