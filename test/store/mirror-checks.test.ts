import {
  journalIn,
  launch,
  launchWithContent,
  leftovers,
  mirrorOf,
  settle,
  takeProblems,
  withRecordsWiped,
  type App,
} from './support/launch';
import { note, TODAY } from './support/samples';

const TODAY_MIRROR = mirrorOf(`pages/${TODAY}`);

test.each([
  ['lost', null],
  ['emptied', ''],
  ['out of date', '[]'],
])('mirrors that are %s are rewritten once their records are read', async (_, text) => {
  const storage = (await launchWithContent()).storage.copy();
  const whole = await journalIn(storage);
  for (const path of [TODAY_MIRROR, mirrorOf('stickers/2026-05'), mirrorOf('prefs')]) {
    await (text === null ? storage.disk.remove(path) : storage.disk.write(path, text));
  }
  await (await launch(storage)).page(TODAY);
  expect(await journalIn(withRecordsWiped(storage))).toEqual(whole);
  expect(takeProblems()).toEqual([]);
});

test('a sound mirror is read once a launch, and not written', async () => {
  const { store, storage } = await launchWithContent();
  await settle();
  const readText = jest.spyOn(storage.files, 'readText');
  for (let reads = 0; reads < 3; reads++) await store.readPages([TODAY]).then(settle);
  expect([readText.mock.calls, storage.cost.charactersWritten]).toEqual([[[TODAY_MIRROR]], 0]);
});

test('a damaged record is never copied over its mirror', async () => {
  const app = await launchWithContent();
  const text = app.storage.records.get('stickers/2026-05')!;
  app.storage.records.set('stickers/2026-05', text.slice(1));
  await app.page(TODAY);
  expect(await app.storage.disk.readText(mirrorOf('stickers/2026-05'))).toBe(text);
});

test.each<[string, (app: App) => Promise<unknown>]>([
  ['a save', ({ journal }) => journal.addNote(TODAY, note('Newer'))],
  ['emptying the page', ({ store }) => store.savePage(TODAY, [])],
  ['Delete all', ({ journal }) => journal.deleteEverything()],
])('a slow check neither delays nor undoes %s', async (_, change) => {
  const app = await launchWithContent();
  await settle();
  let reportMissing!: () => void;
  jest
    .spyOn(app.storage.files, 'readText')
    .mockImplementationOnce(() => new Promise((resolve) => (reportMissing = () => resolve(null))));
  expect(await app.page(TODAY)).toHaveLength(3);
  await change(app);

  reportMissing();
  await settle();
  expect([...takeProblems(), ...(await leftovers(app.storage))]).toEqual([]);
});
