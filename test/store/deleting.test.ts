import {
  journalIn,
  launchWithContent,
  leftovers,
  settle,
  takeProblems,
  type App,
} from './support/launch';
import { DAYS, draft, note, PREFS, TODAY } from './support/samples';

const MEGABYTE = 1024 * 1024;
const onThreePages = async (app: App) => (await app.sheet())[1]!;

describe('deleting a sticker', () => {
  test('counts pages, not placements', async () => {
    const app = await launchWithContent();
    const sticker = await onThreePages(app);
    await app.journal.placeSticker(TODAY, sticker);
    expect(await app.journal.countPagesWithSticker(sticker.id)).toBe(3);
  });

  test('shows at once, and leaves no file, record or placement of it', async () => {
    const app = await launchWithContent();
    const { id } = await onThreePages(app);
    await app.page(TODAY);
    const beingRead = app.page(DAYS[1]!);
    const deleting = app.journal.deleteSticker(id);
    expect(app.shown().pages[TODAY]).toHaveLength(2);
    expect(app.shown().sheet).toMatchObject({ stickers: [{ width: 102 }], total: 1 });
    expect(await beingRead).toHaveLength(1);

    expect(await deleting).toBe(true);
    expect([...app.storage.records.values(), ...app.storage.paths()].join()).not.toContain(id);
    expect(await leftovers(app.storage)).toEqual([]);
  });

  test('keeps an edit made while it is under way', async () => {
    const app = await launchWithContent();
    const sticker = await onThreePages(app);
    const results = await Promise.all([
      app.journal.deleteSticker(sticker.id),
      app.journal.addNote(DAYS[2]!, note('Meanwhile')),
      app.journal.placeSticker(DAYS[2]!, sticker),
    ]);
    expect(results).toEqual([true, expect.any(String), null]);
    const page = await (await app.relaunch()).page(DAYS[2]!);
    expect(page.map(({ text }) => text)).toEqual([`Secret of ${DAYS[2]}`, 'Meanwhile']);
  });

  test.each([1, 2])('that fails at write %p keeps its placement and an edit', async (nthWrite) => {
    const app = await launchWithContent();
    const [page, sticker] = [await app.page(TODAY), await onThreePages(app)];
    app.storage.arm('fail', nthWrite);
    const [deleted, id] = await Promise.all([
      app.journal.deleteSticker(sticker.id),
      app.journal.addNote(TODAY, note('Meanwhile')),
    ]);
    expect([deleted, takeProblems()]).toEqual([false, ['That couldn’t be saved']]);
    expect(app.shown().pages[TODAY]).toMatchObject([...page, { id }]);
    expect(await (await app.relaunch()).page(TODAY)).toEqual(app.shown().pages[TODAY]);
  });

  test('is not what removing a placement does', async () => {
    const app = await launchWithContent();
    for (const { id } of await app.page(TODAY)) await app.journal.removePlacement(TODAY, id);
    expect((await journalIn(app.storage)).sheet).toHaveLength(2);
    expect(await app.store.listDays()).toEqual(DAYS.slice(1));
  });
});

describe('Delete all', () => {
  test('leaves only the format and the user’s choices', async () => {
    const app = await launchWithContent();
    const choices = { regionCode: 'US', lockEnabled: true, analyticsEnabled: false };
    await app.journal.setPrefs(choices);
    await app.storage.disk.write('journal/set-aside/1-prefs.txt', 'damaged');
    await Promise.all([
      app.page(TODAY),
      app.sheet(),
      app.journal.addNote(DAYS[1]!, note('Undo me')),
    ]);

    expect(await app.journal.deleteEverything()).toBe(true);
    const prefs = { ...PREFS, ...choices, welcomeSeen: true, firstStickerTipDone: false };
    expect(app.shown()).toEqual({
      prefs,
      today: TODAY,
      pages: { [TODAY]: [] },
      stickers: {},
      sheet: { stickers: [], total: 0 },
      history: null,
    });
    expect([...app.storage.records.keys()].sort()).toEqual(['format', 'prefs']);
    expect(app.storage.paths()).toEqual([
      'journal/records/format.json',
      'journal/records/prefs.json',
    ]);
    expect(await journalIn(app.storage)).toEqual({ prefs, pages: [], sheet: [], total: 0 });
  });

  test('is not undone by reads and edits that overlap it', async () => {
    const app = await launchWithContent();
    await app.page(TODAY);
    app.journal.watchDays(DAYS);
    await Promise.all([
      app.sheet(),
      app.journal.deleteEverything(),
      app.journal.addNote(TODAY, note('After')),
    ]);
    await settle();
    expect(Object.values(app.shown().pages).flat()).toMatchObject([{ text: 'After' }]);
    expect(await app.sheet()).toEqual([]);
    expect((await journalIn(app.storage)).pages).toMatchObject([[{ text: 'After' }]]);
  });
});

describe('free space', () => {
  test('under 50 MB, saving stops with a message', async () => {
    const app = await launchWithContent();
    const [before, page] = [await journalIn(app.storage), await app.page(TODAY)];
    app.storage.leaveFree(50 * MEGABYTE - 1);
    const saves = [
      () => app.journal.addSticker(TODAY, draft()),
      async () => app.journal.placeSticker(TODAY, await onThreePages(app)),
      () => app.journal.addNote(TODAY, note('No room')),
      () => app.journal.moveLayer(TODAY, page[0]!.id, 1),
    ];
    for (const save of saves) {
      expect(await save()).toBeFalsy();
      expect(takeProblems()).toEqual(['Not enough space']);
    }
    expect(app.shown().pages[TODAY]).toEqual(page);
    expect(await journalIn(app.storage)).toEqual(before);
  });

  test.each([50 * MEGABYTE, null])('with %p bytes free, saving goes on', async (free) => {
    const app = await launchWithContent();
    app.storage.files.freeBytes = async () => free;
    expect(await app.journal.addSticker(TODAY, draft())).not.toBeNull();
  });

  test.each([49 * MEGABYTE, 0])('with %p bytes free, deleting and settings work', async (free) => {
    const first = await launchWithContent();
    first.storage.leaveFree(free);
    const app = await first.relaunch();
    const changes = [
      async () => app.journal.removePlacement(TODAY, (await app.page(TODAY))[2]!.id),
      () => app.journal.setPrefs({ analyticsEnabled: false }),
      async () => app.journal.deleteSticker((await onThreePages(app)).id),
      () => app.journal.deleteEverything(),
    ];
    const itemsLeft = [];
    for (const change of changes) {
      app.storage.leaveFree(free);
      expect(await change()).toBe(true);
      itemsLeft.push((await journalIn(app.storage)).pages.flat().length);
    }
    expect(itemsLeft).toEqual([6, 6, 3, 0]);
    expect(takeProblems()).toEqual([]);
  });

  test.each([0, 10])('a reserve torn at %p bytes is whole after the next save', async (length) => {
    const app = await launchWithContent();
    await app.storage.disk.write('journal/reserve', new Uint8Array(length));
    await app.journal.addNote(TODAY, note('Any save'));
    app.storage.leaveFree(0);
    expect(await app.journal.deleteSticker((await onThreePages(app)).id)).toBe(true);
  });

  test('Delete all works on a full phone even with no reserve', async () => {
    const app = await launchWithContent();
    await app.storage.disk.remove('journal/reserve');
    app.storage.leaveFree(0);
    expect(await app.journal.deleteEverything()).toBe(true);
    expect(app.storage.paths()).toHaveLength(2);
  });
});
