import { EVERY_FAULT, type FaultyStorage } from '../stand-ins/faulty-storage';
import {
  journalIn,
  launch,
  launchWithContent,
  leftovers,
  settle,
  takeProblems,
  withRecordsWiped,
  type App,
} from './support/launch';
import { DAYS, draft, note, TODAY } from './support/samples';

const firstItem = async (app: App) => (await app.page(TODAY))[0]!.id;

const CHANGES: Record<string, (app: App) => Promise<unknown>> = {
  'a new sticker': ({ journal }) => journal.addSticker(DAYS[1]!, draft(103)),
  'a first note on a page': ({ journal }) => journal.addNote('2026-01-01', note('New year')),
  'a move': async (app) =>
    app.journal.setPose(TODAY, await firstItem(app), { x: 0.1, y: 0.9, scale: 2, rotation: 1 }),
  'a removal': async (app) => app.journal.removePlacement(TODAY, await firstItem(app)),
  'a setting': ({ journal }) => journal.setPrefs({ lockEnabled: true }),
  'deleting a sticker from three pages': async (app) =>
    app.journal.deleteSticker((await app.sheet())[1]!.id),
  'Delete all': ({ journal }) => journal.deleteEverything(),
};

/** Each run makes its own ids, so they are numbered in the order they appear. */
async function contentOf(storage: FaultyStorage) {
  const text = JSON.stringify(await journalIn(storage));
  const anyId = /[\da-f]{8}-[\da-f-]{27}/g;
  const ids = [...new Set(text.match(anyId))];
  return text.replace(anyId, (id) => `id${ids.indexOf(id)}`);
}

describe.each(Object.entries(CHANGES))('%s', (_, change) => {
  let start: FaultyStorage, before: string, after: string;

  beforeAll(async () => {
    const app = await launchWithContent();
    start = app.storage.copy();
    await change(app);
    [before, after] = [await contentOf(start), await contentOf(app.storage)];
    expect(after).not.toBe(before);
  });

  test.each(EVERY_FAULT)('is whole after a %s at each write', async (fault) => {
    let nthWrite = 1;
    for (; ; nthWrite++) {
      const app = await launch(start.copy());
      app.storage.arm(fault, nthWrite);
      const reportedDone = Boolean(await change(app));
      if (!app.storage.struck) break;

      const found = await contentOf(app.storage);
      if (reportedDone) expect(found).toBe(after);
      else expect(app.storage.stopped ? [before, after] : [before]).toContain(found);
      expect(await contentOf(withRecordsWiped(app.storage))).toBe(found);

      // The user hears of every failure, unless the same change went on to repeat the write.
      if (takeProblems().length === 0) {
        expect([reportedDone, await leftovers(app.storage)]).toEqual([true, []]);
      }
      const next = await app.relaunch();
      await settle();
      expect([...takeProblems(), ...(await leftovers(next.storage))]).toEqual([]);
    }
    expect(nthWrite).toBeGreaterThan(4);
  });

  test('is whole when the launch that finishes it is stopped too', async () => {
    for (let first = 1; ; first++) {
      const app = await launch(start.copy());
      app.storage.arm('stopHalfway', first);
      await change(app);
      if (!app.storage.struck) break;
      const expected = await contentOf(app.storage);

      for (let second = 1; ; second++) {
        const storage = app.storage.copy();
        storage.arm('stopHalfway', second);
        await launch(storage).catch(() => undefined);
        await settle();
        expect(await contentOf(storage)).toBe(expected);
        if (!storage.struck) break;
      }
    }
  });
});

test('a write that tears inside a character is a change that never began', async () => {
  const { storage } = await launchWithContent();
  let tornCharacters = 0;
  for (let letters = 0; letters < 4; letters++) {
    const app = await launch(storage.copy());
    app.storage.arm('stopHalfway', 1);
    await app.journal.addNote('2026-01-01', note('👨‍👩‍👧'.repeat(50) + 'a'.repeat(letters)));
    const pending = await app.storage.disk.readText('journal/pending.json');
    if (pending!.endsWith('\ufffd')) tornCharacters++;
    expect(await contentOf(app.storage)).toBe(await contentOf(storage));
  }
  expect(tornCharacters).toBeGreaterThan(0);
});
