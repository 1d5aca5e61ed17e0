import sharp from 'sharp';
import type { FaultyStorage } from '../stand-ins/faulty-storage';
import { damageBothCopies, journalIn, launch, leftovers, mirrorOf, settle } from './support/launch';
import { draft, NOW, TODAY } from './support/samples';

const MAY = 'stickers/2026-05';

async function drawn(width: number) {
  const create = { width, height: 80, channels: 4 as const, background: 'green' };
  const imagePng = await sharp({ create }).png().toBuffer();
  return { ...draft(width), imagePng, outline: [[0, 0, width, 0, 0, 80]] };
}

/** Today's page shows sticker 100, from February, and 101 and 102, from May. */
async function threeStickers() {
  const app = await launch();
  app.clock.time = '2026-02-10T12:00:00.000Z';
  await app.journal.addSticker('2026-02-10', await drawn(100));
  app.clock.time = NOW;
  await app.journal.placeSticker(TODAY, (await app.sheet())[0]!);
  for (const width of [101, 102]) await app.journal.addSticker(TODAY, await drawn(width));
  return app.storage.copy();
}

async function lose(storage: FaultyStorage, ...keys: string[]) {
  for (const key of keys) {
    storage.records.delete(key);
    await storage.disk.remove(mirrorOf(key));
  }
}

async function widthsAndTotal(storage: FaultyStorage) {
  const { sheet, total } = await journalIn(storage);
  return [sheet.map(({ width }) => width), total];
}

describe.each<[string, (storage: FaultyStorage) => Promise<unknown>]>([
  ['gone', (storage) => lose(storage, MAY)],
  ['gone with the summary', (storage) => lose(storage, MAY, 'sheet')],
  ['emptied', (storage) => damageBothCopies(storage, MAY, () => '')],
  ['cut short', (storage) => damageBothCopies(storage, MAY, (text) => text.slice(0, -30))],
  [
    'emptied and wiped',
    (storage) => (storage.records.clear(), storage.disk.write(mirrorOf(MAY), '')),
  ],
])('when both copies of a month are %s', (_, harm) => {
  async function harmed() {
    const storage = await threeStickers();
    await harm(storage);
    return storage;
  }

  test('its stickers return from their images, and can be deleted', async () => {
    const app = await launch(await harmed());
    const id = (await app.page(TODAY))[1]!.stickerId!;
    expect(app.shown().stickers[id]).toMatchObject({
      width: 101,
      height: 80,
      outline: [[0, 0, 101, 0, 101, 80, 0, 80]],
      createdAt: new Date(NOW).toISOString(),
    });
    expect(await widthsAndTotal(app.storage)).toEqual([[102, 101, 100], 3]);

    expect(await app.journal.deleteSticker(id)).toBe(true);
    expect(await widthsAndTotal(app.storage)).toEqual([[102, 100], 2]);
    expect((await leftovers(app.storage)).filter((path) => !/set-aside/.test(path))).toEqual([]);
  });

  test('a new sticker doesn’t hide them', async () => {
    const app = await launch(await harmed());
    await app.journal.addSticker('2026-05-01', await drawn(103));
    expect(await widthsAndTotal(app.storage)).toEqual([[103, 102, 101, 100], 4]);
  });

  test('a stop at any write of the rebuilding loses none', async () => {
    const start = await harmed();
    for (let nthWrite = 1, struck = true; struck; nthWrite++) {
      const storage = start.copy();
      storage.arm('stopHalfway', nthWrite);
      await launch(storage).then(
        ({ journal }) => journal.readMoreOfSheet(),
        () => undefined,
      );
      await settle();
      expect(await widthsAndTotal(storage)).toEqual([[102, 101, 100], 3]);
      struck = storage.struck;
    }
  });

  test('a deleted sticker whose image is still there stays deleted', async () => {
    const app = await launch(await threeStickers());
    const { id, imagePath } = (await app.sheet())[0]!;
    const { remove } = app.storage.files;
    app.storage.files.remove = (path) =>
      path === imagePath ? Promise.reject(new Error('Busy')) : remove(path);
    expect(await app.journal.deleteSticker(id)).toBe(true);

    await harm(app.storage);
    expect(await app.store.readStickerMonth('2026-05')).toMatchObject([{ width: 101 }]);
    expect(await widthsAndTotal(app.storage)).toEqual([[101, 100], 2]);
  });

  test('a sticker that lost its image too is no longer counted', async () => {
    const storage = await threeStickers();
    await storage.disk.write((await journalIn(storage)).sheet[1]!.imagePath, '');
    await harm(storage);
    expect(await widthsAndTotal(storage)).toEqual([[102, 100], 2]);
  });
});

test('months without stickers cost one listing of the images, and no write', async () => {
  const app = await launch(await threeStickers());
  const list = jest.spyOn(app.storage.files, 'list');
  expect(await app.sheet()).toHaveLength(3);
  expect([list.mock.calls, app.storage.cost.charactersWritten]).toEqual([[['journal/images']], 0]);
});
