import type { Page } from '@playwright/test';
import { plantSeed } from '../seeding/plant-seed';
import { Seed, timeOn } from '../seeding/seed';
import { draftOf } from '../seeding/sticker-drafts';
import type { Diary } from './support/diary';
import { centreOf, offset } from './support/fingers';
import { expect, test } from './support/test';

const TODAY = '2027-07-17';

/** Opens a journal of one note under one sticker, after doing it some harm. */
async function openHarmed(diary: Diary, harm: (seed: Seed) => Promise<void>): Promise<Seed> {
  const seed = await Seed.begin(TODAY);
  const stickerId = await seed.addSticker(await draftOf('leaf'), timeOn(TODAY));
  await seed.addPage(TODAY, [{ text: 'Kept twice' }, { stickerId }]);
  await harm(seed);
  await plantSeed(diary.page, seed);
  await diary.setTime(timeOn(TODAY, '15:00'));
  await diary.page.goto('/');
  return seed;
}

/** Makes one request of a table in dev/stand-ins/database.ts. */
function ask(page: Page, table: 'keyValues' | 'files', method: string, ...details: unknown[]) {
  return page.evaluate(
    (call) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('stickleaf');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(call.table, 'readwrite');
          const store = transaction.objectStore(call.table);
          const request = Reflect.get(store, call.method).apply(store, call.details);
          transaction.oncomplete = () => resolve(request.result);
        };
      }),
    { table, method, details },
  );
}

test('a wiped record store loses nothing, and Delete all leaves nothing', async ({
  page,
  diary,
}) => {
  await openHarmed(diary, async ({ keyValues }) => keyValues.contents.clear());
  await expect(diary.placements).toHaveCount(2);
  await expect(diary.placements.first()).toHaveAccessibleName('Kept twice');
  await diary.placeFromTray();
  await expect(diary.placements).toHaveCount(3);

  await diary.press('Settings');
  await page.getByRole('button', { name: 'Delete all journal data' }).click();
  const confirm = page.getByRole('dialog');
  await confirm.getByRole('textbox').fill('delete');
  await confirm.getByRole('button', { name: 'Delete' }).click();
  await expect(diary.button('Add sticker')).toBeVisible();
  await expect(diary.placements).toHaveCount(0);
  const left = [
    ...(await ask(page, 'keyValues', 'getAllKeys')),
    ...(await ask(page, 'files', 'getAllKeys')),
  ];
  // The empty page has looked up its holidays again.
  expect(left.filter((name) => !name.includes('holidays/'))).toEqual([
    'format',
    'prefs',
    'journal/records/format.json',
    'journal/records/prefs.json',
  ]);
});

test('a move survives a reload just after the finger lifts', async ({ page, diary, fingers }) => {
  await diary.start();
  await diary.addNote('Quick');
  await expect.poll(() => ask(page, 'keyValues', 'get', 'counters')).toContain('noteAdded');
  const from = await centreOf(diary.placements);
  await fingers.drag(from, offset(from, 0, -90));
  await page.reload();
  await expect.poll(async () => (await centreOf(diary.placements)).y).toBeCloseTo(from.y - 90, -1);
});

test('a missing image shows a placeholder', async ({ page, diary }) => {
  await openHarmed(diary, ({ files }) => files.remove('journal/images'));
  await expect(diary.placements).toHaveCount(2);
  await diary.openView('Week');
  await expect(page.getByTestId(`week-cell-${TODAY}`).getByTestId('missing-image')).toBeVisible();
});

test('a journal from a newer version is left untouched', async ({ page, diary }) => {
  const seed = await openHarmed(diary, ({ keyValues }) => keyValues.setItem('format', '2'));
  await expect(page.getByText('Update Stickleaf')).toBeVisible();
  const stored = await ask(page, 'keyValues', 'getAll');
  expect(stored.sort()).toEqual([...seed.keyValues.contents.values()].sort());
});

test('a save that is refused or fails says so, and loses no typing', async ({
  page,
  diary,
  fingers,
}) => {
  await diary.start();
  await diary.addNote('Stays put');
  const from = await centreOf(diary.placements);

  await test.step('a failed write takes the move back', async () => {
    const mend = await page.evaluateHandle(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The disk failed', 'UnknownError');
      };
      return () => void (IDBObjectStore.prototype.put = put);
    });
    await fingers.drag(from, offset(from, 0, -90));
    await expect(page.getByRole('dialog', { name: 'That couldn’t be saved' })).toBeVisible();
    await diary.press('OK');
    await expect.poll(async () => (await centreOf(diary.placements)).y).toBeCloseTo(from.y, 0);
    await mend.evaluate((restore) => restore());
  });

  await test.step('under 50 MB a note is refused, and removing still works', async () => {
    await page.evaluate(() => {
      navigator.storage.estimate = async () => ({ quota: 49 * 1024 * 1024, usage: 0 });
    });
    const field = page.getByRole('textbox', { name: 'Sticker text' });
    await diary.press('Add text');
    await field.fill('No room');
    await diary.press('Done');
    await expect(page.getByRole('dialog', { name: 'Not enough space' })).toContainText('50 MB');
    await diary.press('OK');
    await expect(field).toHaveValue('No room');
    await diary.press('Cancel');
    await diary.press('Discard');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(diary.placements).toHaveCount(1);

    await fingers.tap(from);
    await diary.press('Remove from page');
    await expect
      .poll(async () => (await ask(page, 'keyValues', 'getAllKeys')).join())
      .not.toContain('pages/');
  });
});
