import type { FaultyStorage } from '../stand-ins/faulty-storage';
import {
  journalIn,
  launch,
  launchWithContent,
  mirrorOf,
  settle,
  takeProblems,
  type App,
} from './support/launch';
import { DAYS, note, TODAY } from './support/samples';

const TODAY_KEY = `pages/${TODAY}`;
const refuse = () => Promise.reject(new Error('Failed to read storage file'));

function refuseToRead({ keyValues }: FaultyStorage, key: string) {
  const { multiGet } = keyValues;
  keyValues.multiGet = (keys) => (keys.includes(key) ? refuse() : multiGet(keys));
}

/** Of the three pages and an empty day, read together. */
async function itemCounts(app: App) {
  const days = [...DAYS, '2026-05-25' as const];
  app.journal.watchDays(days);
  await settle();
  return days.map((day) => app.shown().pages[day]?.length);
}

test('a record store that never answers leaves the journal readable', async () => {
  const storage = (await launchWithContent()).storage.copy();
  Object.assign(storage.keyValues, { multiGet: refuse, getAllKeys: refuse, setItem: refuse });
  const app = await launch(storage);
  expect(app.storedPrefs).toMatchObject({ regionCode: 'NZ' });
  expect(await itemCounts(app)).toEqual([3, 2, 2, 0]);
  expect(await app.sheet()).toHaveLength(2);
  expect(await app.store.listDays()).toEqual(DAYS);
  expect([takeProblems(), storage.cost.charactersWritten]).toEqual([[], 0]);
});

test.each([TODAY_KEY, 'stickers/2026-05'])(
  'with %s unreadable, every page opens and a sticker can be deleted',
  async (key) => {
    const app = await launchWithContent();
    refuseToRead(app.storage, key);
    expect(await itemCounts(app)).toEqual([3, 2, 2, 0]);
    expect(Object.keys(app.shown().stickers)).toHaveLength(2);

    const { id } = (await app.sheet())[1]!;
    expect(await app.journal.countPagesWithSticker(id)).toBe(3);
    expect(await app.journal.deleteSticker(id)).toBe(true);
    expect(JSON.stringify(await journalIn(app.storage))).not.toContain(id);
    expect(takeProblems()).toEqual([]);
  },
);

test('an unreadable page with no mirror takes no edit, and its neighbours open', async () => {
  const app = await launchWithContent();
  refuseToRead(app.storage, TODAY_KEY);
  for (const day of DAYS) await app.storage.disk.remove(mirrorOf(`pages/${day}`));
  expect(await itemCounts(app)).toEqual([undefined, 2, 2, 0]);
  expect(takeProblems()).toEqual(['Part of the journal didn’t open']);
  expect(await app.journal.addNote(TODAY, note('Over it'))).toBeNull();
  expect(await (await app.relaunch()).page(TODAY)).toHaveLength(3);
});

test('a stopped Delete all keeps the lock when the stored prefs are unreadable', async () => {
  const app = await launchWithContent();
  await app.journal.setPrefs({ lockEnabled: true });
  app.storage.arm('stop', 1);
  await app.journal.deleteEverything();

  const storage = app.storage.copy();
  refuseToRead(storage, 'prefs');
  const next = await launch(storage);
  expect(next.storedPrefs).toMatchObject({ lockEnabled: true, regionCode: 'NZ' });
  expect(await next.store.listDays()).toEqual([]);
});
