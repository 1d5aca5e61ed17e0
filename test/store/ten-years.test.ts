import { daysOfMonth, shiftDay, type DayKey } from '@stickleaf/types';
import type { FaultyStorage } from '../stand-ins/faulty-storage';
import { launch, settle } from './support/launch';
import { draft, idAt, PREFS, placement, TODAY } from './support/samples';

/** Counts back from today, so that a short journal is the newest part of a long one. */
async function journalOf(dayCount: number) {
  const { store, storage } = await launch();
  await store.savePrefs({ ...PREFS, firstStickerTipDone: true });
  const stickersWithin = (days: number) => Math.floor((days * 5000) / 3650);
  for (let back = dayCount - 1; back >= 0; back--) {
    const day = shiftDay(TODAY, -back);
    const noon = `${day}T12:00:00.000Z`;
    const made = Array.from({ length: stickersWithin(back + 1) - stickersWithin(back) }, () =>
      idAt(noon),
    );
    for (const id of made) await store.addSticker(id, noon, draft());
    await store.savePage(
      day,
      Array.from({ length: 10 }, (_, index) => placement(day, index + 1, made[index % 3])),
    );
  }
  return storage;
}

/** The calls to storage, and the characters read and written, for each thing a user does. */
async function costsIn(storage: FaultyStorage) {
  const costs: Record<string, FaultyStorage['cost']> = {};
  async function count<T>(name: string, action: () => T) {
    const result = await action();
    await settle();
    costs[name] = { ...storage.cost };
    Object.assign(storage.cost, { calls: 0, charactersRead: 0, charactersWritten: 0 });
    return result;
  }
  const { journal, page, sheet } = await count('launch', () => launch(storage));
  const [item] = await count('page', () => page(TODAY));
  await count('move', () => journal.setPose(TODAY, item!.id, { ...item!, x: 0.25 }));
  const [sticker] = await count('tray', sheet);
  await count('place', () => journal.placeSticker(TODAY, sticker!));
  await count('new sticker', () => journal.addSticker(TODAY, draft()));
  await count('month', () => journal.watchDays(daysOfMonth(TODAY)));
  return costs;
}

let tenYears: FaultyStorage;
beforeAll(async () => void (tenYears = await journalOf(3650)));

test('each screen and edit costs the same at ten years as at one month', async () => {
  const [young, old] = [
    await costsIn((await journalOf(30)).copy()),
    await costsIn(tenYears.copy()),
  ];
  for (const [name, cost] of Object.entries(young)) {
    expect([name, cost.calls > 0, old[name]!.calls]).toEqual([name, true, cost.calls]);
    // The sheet's total has two more digits, and is read or written up to three times.
    expect(old[name]!.charactersRead - cost.charactersRead).toBeLessThanOrEqual(6);
    expect(old[name]!.charactersWritten - cost.charactersWritten).toBeLessThanOrEqual(6);
  }
});

test('no key grows with the journal', async () => {
  const longest = ({ records }: FaultyStorage) =>
    Math.max(...[...records.values()].map((text) => text.length));
  expect(longest(tenYears)).toBe(longest(await journalOf(365)));
});

test('the tray reads 5,000 stickers a stretch at a time, newest first', async () => {
  const app = await launch(tenYears.copy());
  const first = await app.sheet();
  expect([first.length, app.shown().sheet!.total]).toEqual([36, 5000]);

  for (let stretch = 0; stretch < 120; stretch++) await Promise.all([app.sheet(), app.sheet()]);
  const ids = (await app.sheet()).map(({ id }) => id);
  expect(ids).toHaveLength(5000);
  expect(ids).toEqual([...new Set(ids)].sort().reverse());
});

test('paging through years keeps few pages and stickers in memory', async () => {
  const app = await launch(tenYears.copy());
  const [onToday] = await app.page(TODAY);
  const edited: DayKey = '2026-05-01';
  const [[removed]] = await app.store.readPages([edited]);
  await app.journal.removePlacement(edited, removed!.id);
  for (let back = 1; back <= 24; back++) {
    const leave = app.journal.watchDays(daysOfMonth(shiftDay(TODAY, -back, 'month')));
    await settle();
    leave();
  }
  expect(Object.keys(app.shown().pages).length).toBeLessThan(140);
  expect(Object.keys(app.shown().stickers).length).toBeLessThan(200);
  expect(app.shown().pages[TODAY]![0]).toBe(onToday);

  await app.journal.undo(edited);
  const { pages, stickers } = app.shown();
  expect(pages[edited]![0]).toEqual(removed);
  const placed = Object.values(pages).flatMap((page) =>
    page!.flatMap(({ stickerId }) => stickerId ?? []),
  );
  expect(placed.filter((id) => !stickers[id])).toEqual([]);
});

test('a save doesn’t wait for a delete to search ten years', async () => {
  const app = await launch(tenYears.copy());
  const page = await app.page(TODAY);
  const finished: string[] = [];
  const deleting = app.journal
    .deleteSticker(page[0]!.stickerId!)
    .then(() => finished.push('delete'));
  for (const x of [0.1, 0.2, 0.3, 0.4])
    await app.journal.setPose(TODAY, page[2]!.id, { ...page[2]!, x });
  finished.push('saves');
  await deleting;
  expect(finished).toEqual(['saves', 'delete']);
  expect((await (await app.relaunch()).page(TODAY)).filter(({ x }) => x === 0.4)).toHaveLength(1);
});
