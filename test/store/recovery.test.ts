import { createJournalStore } from '@stickleaf/mobile/src/infrastructure/records/create-journal-store';
import type { FaultyStorage } from '../stand-ins/faulty-storage';
import {
  damageBothCopies,
  journalIn,
  launch,
  launchWithContent,
  settle,
  takeProblems,
  withRecordsWiped,
} from './support/launch';
import { DAYS, draft, note, TODAY } from './support/samples';

const TODAY_KEY = `pages/${TODAY}`;

const setAsideIn = (storage: FaultyStorage) =>
  Promise.all(
    storage
      .paths()
      .filter((path) => path.includes('set-aside'))
      .map(storage.disk.readText),
  );

describe('from the mirror', () => {
  test('an emptied record store is filled again, prefs included, with no message', async () => {
    const { storage } = await launchWithContent();
    expect(await journalIn(withRecordsWiped(storage))).toEqual(await journalIn(storage));

    const app = await launch(withRecordsWiped(storage));
    await settle();
    expect(app.storage.records).toEqual(storage.records);
    expect(takeProblems()).toEqual([]);
  });

  test('a record store that empties itself while the app is open loses nothing', async () => {
    const app = await launchWithContent();
    app.storage.records.clear();
    await app.journal.addSticker(TODAY, draft(103));
    const { pages, sheet } = await journalIn(app.storage);
    expect(pages.map((page) => page.length)).toEqual([4, 2, 2]);
    expect(sheet.map(({ width }) => width)).toEqual([103, 102, 101]);
  });

  test.each(['', 'null', '[{"id":1}]', '{"cut'])(
    'any one record that reads %p',
    async (damaged) => {
      const { storage } = await launchWithContent();
      const whole = await journalIn(storage);
      for (const key of storage.records.keys()) {
        const harmed = storage.copy();
        harmed.records.set(key, damaged);
        expect(await journalIn(harmed)).toEqual(whole);
      }
      expect(takeProblems()).toEqual([]);
    },
  );

  test('nothing that the user deleted comes back', async () => {
    const app = await launchWithContent();
    for (const { id } of await app.page(DAYS[1]!)) await app.journal.removePlacement(DAYS[1]!, id);
    // The delete has to reach pages that only the mirror still has.
    app.storage.records.delete(TODAY_KEY);
    app.storage.records.set(`pages/${DAYS[2]}`, '?');
    const { id } = (await app.sheet())[1]!;
    expect(await (await app.relaunch()).journal.countPagesWithSticker(id)).toBe(2);
    await app.journal.deleteSticker(id);

    const recovered = JSON.stringify(await journalIn(withRecordsWiped(app.storage)));
    expect(recovered).toContain(`Secret of ${TODAY}`);
    expect(recovered).not.toContain(`Secret of ${DAYS[1]}`);
    expect(recovered).not.toContain(id);
  });
});

describe('when both copies are damaged', () => {
  test.each([
    ['a value out of range', (text: string) => text.replace('"scale":1', '"scale":99'), [2, 3]],
    ['broken JSON', (text: string) => text.replace('"z":2', '"z"\0\0'), [1, 3]],
    ['a missing end', (text: string) => text.slice(0, -30), [1, 2]],
  ])('%s costs one item, and the record is set aside', async (_, damage, layersLeft) => {
    const app = await launchWithContent();
    const damaged = await damageBothCopies(app.storage, TODAY_KEY, damage);
    expect((await app.page(TODAY)).map(({ z }) => z)).toEqual(layersLeft);
    expect(takeProblems()).toEqual(['Something was damaged']);

    await app.journal.addNote(TODAY, note('Later'));
    const next = await app.relaunch();
    expect(await next.page(TODAY)).toHaveLength(3);
    expect(await setAsideIn(next.storage)).toEqual([damaged]);
    expect(takeProblems()).toEqual([]);
  });

  test('the user is told once, and nothing set aside is written over', async () => {
    const app = await launchWithContent();
    await damageBothCopies(app.storage, TODAY_KEY, () => 'first');
    await app.journal.addNote(TODAY, note('Again'));
    expect(takeProblems()).toEqual(['Something was damaged']);

    await damageBothCopies(app.storage, TODAY_KEY, () => 'second');
    expect((await app.store.readPages(DAYS)).map((page) => page.length)).toEqual([0, 2, 2]);
    expect(await setAsideIn(app.storage)).toEqual(['first', 'second']);
    expect(takeProblems()).toEqual([]);
  });

  test('a record that can’t be set aside is left where it is', async () => {
    const app = await launchWithContent();
    await damageBothCopies(app.storage, TODAY_KEY, () => 'damaged');
    app.storage.arm('fail', 1);
    expect(await app.journal.addNote(TODAY, note('Over it'))).toBeNull();
    expect(app.storage.records.get(TODAY_KEY)).toBe('damaged');
  });

  test('the sheet is counted again when its summary is lost', async () => {
    const { storage } = await launchWithContent();
    const whole = await journalIn(storage);
    await damageBothCopies(storage, 'sheet', () => '?');
    expect(await journalIn(storage)).toEqual(whole);
  });

  const choices = { regionCode: 'US', analyticsEnabled: true, lockEnabled: false };
  test.each([
    ['their end', (text: string) => text.slice(0, -3), choices],
    [
      'the lock’s value',
      (text: string) => text.replace('"lockEnabled":false', '"lockEnabled":null'),
      { ...choices, lockEnabled: true },
    ],
    ['everything', () => '', { regionCode: null, analyticsEnabled: false, lockEnabled: true }],
  ])('prefs that lost %s keep the rest, and turn private', async (_, damage, expected) => {
    const app = await launchWithContent();
    await app.journal.setPrefs(choices);
    await damageBothCopies(app.storage, 'prefs', damage);
    expect((await app.relaunch()).storedPrefs).toMatchObject({ ...expected, welcomeSeen: true });
  });

  test('the lock stays on if either copy of the prefs says so', async () => {
    const { storage } = await launchWithContent();
    await damageBothCopies(storage, 'prefs', () => '{"lockEnabled":true,');
    storage.records.set('prefs', '{"lockEnabled":false,');
    expect((await launch(storage)).storedPrefs!.lockEnabled).toBe(true);
  });

  test('pages and image files outlive lost prefs and sticker records', async () => {
    const { storage } = await launchWithContent();
    await damageBothCopies(storage, 'prefs', () => '?');
    await damageBothCopies(storage, 'stickers/2026-05', (text) => text.replace(':102', ':0'));
    const app = await launch(storage);
    expect(await app.page(TODAY)).toHaveLength(3);
    expect((await app.sheet()).map(({ width }) => width)).toEqual([101]);
    expect(app.shown().sheet!.total).toBe(1);
    expect(storage.paths().filter((path) => path.endsWith('.png'))).toHaveLength(4);
  });
});

test.each(['kept', 'wiped'])('a newer format is left untouched, record store %s', async (store) => {
  const { storage } = await launchWithContent();
  await damageBothCopies(storage, 'format', () => '2');
  await damageBothCopies(storage, 'prefs', () => '{"shape":"new"}');
  await storage.disk.write('journal/pending.json', 'a newer kind of change');
  if (store === 'wiped') storage.records.clear();

  const opened = storage.copy();
  expect(await createJournalStore(opened).open()).toEqual({ status: 'newerFormat' });
  await settle();
  expect(opened.records).toEqual(storage.records);
  expect(opened.paths()).toEqual(storage.paths());
  expect(opened.cost.charactersWritten).toBe(0);
});
