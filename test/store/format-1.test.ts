import { createJournalStore } from '@stickleaf/mobile/src/infrastructure/records/create-journal-store';
import type { FileStore } from '@stickleaf/types';
import fixture from '../fixtures/journals/format-1.json';
import { FaultyStorage } from '../stand-ins/faulty-storage';
import { createMemoryFiles } from '../stand-ins/memory-files';
import { createMemoryKeyValues } from '../stand-ins/memory-key-values';
import {
  journalIn,
  launch,
  leftovers,
  settle,
  takeProblems,
  withRecordsWiped,
} from './support/launch';
import { draft, idAt, NOW } from './support/samples';

/** Written by version 1.0, which was stopped while deleting a third sticker. Never regenerate it. */
function formatOneJournal() {
  const decoded = (files: Record<string, string>, encoding: BufferEncoding) =>
    Object.entries(files).map(([path, text]): [string, Uint8Array] => [
      path,
      Buffer.from(text, encoding),
    ]);
  return new FaultyStorage(
    createMemoryKeyValues(Object.entries(fixture.records)),
    createMemoryFiles([
      ...decoded(fixture.textFiles, 'utf8'),
      ...decoded(fixture.base64Files, 'base64'),
    ]),
  );
}

test.each([
  ['as it was left', formatOneJournal()],
  ['from its files alone', withRecordsWiped(formatOneJournal())],
])('a journal of format 1 opens whole, %s', async (_, storage) => {
  const { prefs, pages, sheet, total } = await journalIn(storage);
  const png = { image: expect.stringContaining('PNG'), thumbnail: expect.stringContaining('PNG') };
  const newYearsEve = '2025-12-31T23:50:00.000-05:00';
  expect(prefs).toMatchObject({ welcomeSeen: true, regionCode: 'NZ', lockEnabled: true });
  expect(total).toBe(2);
  expect(sheet).toMatchObject([
    {
      ...png,
      width: 6,
      source: 'library',
      kind: 'wholePhoto',
      outline: [[0, 0, 6, 0, 6, 8, 0, 8]],
    },
    { ...png, width: 8, source: 'camera', kind: 'cutout', createdAt: newYearsEve },
  ]);
  expect(pages).toMatchObject([
    [
      { dayKey: '2026-05-27', z: 1, stickerId: sheet[1]!.id },
      {
        ...{ z: 2, text: 'Café 한 👨‍👩‍👧', fontId: 'marker', colorHex: '#B3362B' },
        ...{ x: 0.25, y: 0.75, scale: 1.5, rotation: -0.5 },
        createdAt: '2026-05-27T09:14:00.000+12:00',
        updatedAt: '2026-05-27T18:02:00.000+12:00',
      },
      { z: 3, stickerId: sheet[0]!.id },
    ],
    [{ dayKey: '2025-12-31', stickerId: sheet[1]!.id, createdAt: newYearsEve }],
  ]);

  const { store } = await launch(storage);
  expect(await store.readCounters()).toEqual({ appOpened: 2, stickerMade: 3 });
  expect(await store.readHolidays('NZ', 2026)).toMatchObject({ items: [{ name: 'Waitangi Day' }] });
  await settle();
  expect([...takeProblems(), ...(await leftovers(storage))]).toEqual([]);
});

test('every sticker shows after the storage root has moved', async () => {
  const [keyValues, disk] = [createMemoryKeyValues(), createMemoryFiles()];
  const under = (root: string): FileStore => ({
    ...disk,
    readBytes: (path) => disk.readBytes(`${root}/${path}`),
    readText: (path) => disk.readText(`${root}/${path}`),
    write: (path, content) => disk.write(`${root}/${path}`, content),
    remove: (path) => disk.remove(`${root}/${path}`),
    list: (folder) => disk.list(folder ? `${root}/${folder}` : root),
  });
  const ids = [idAt(NOW), idAt(NOW)];
  const before = createJournalStore({ keyValues, files: under('first-container') });
  await before.open();
  for (const [index, id] of ids.entries()) await before.addSticker(id, NOW, draft(index + 1));

  await disk.move('first-container', 'second-container');
  const files = under('second-container');
  const after = createJournalStore({ keyValues, files });
  await after.open();
  const paths = (await after.readStickers(ids)).flatMap((each) => [each.imagePath, each.thumbPath]);
  expect(await Promise.all(paths.map(files.readText))).toEqual([
    'image 1 wide',
    'thumbnail 1 wide',
    'image 2 wide',
    'thumbnail 2 wide',
  ]);
});
