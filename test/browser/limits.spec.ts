import { colors } from '@stickleaf/tokens';
import { shiftDay } from '@stickleaf/types';
import { openJuly } from '../seeding/july-journal';
import { plantSeed } from '../seeding/plant-seed';
import { Seed, timeOn } from '../seeding/seed';
import { draftOf } from '../seeding/sticker-drafts';
import { shareOfColour } from './support/pixels';
import { expect, test } from './support/test';

const DAY = '2026-03-20';

test('paging through large stickers frees their pixels without the collector', async ({
  diary,
  page,
}) => {
  const PAGES = 12;
  const [seed, draft] = await Promise.all([Seed.begin(DAY), draftOf('cat')]);
  for (let ago = 0; ago < PAGES; ago++) {
    const items = [];
    for (let count = 0; count < 4; count++) {
      items.push({ stickerId: await seed.addSticker(draft, timeOn(DAY)), scale: 4 });
    }
    await seed.addPage(shiftDay(DAY, -ago), items);
  }
  await plantSeed(page, seed);
  await page.addInitScript('FinalizationRegistry = class { register() {} unregister() {} }');
  await page.goto(`/day/${DAY}`);
  await expect(diary.placements).toHaveCount(4);
  const skiaHeap = () => page.evaluate('CanvasKit.HEAPU8.length');
  const atFirst = await skiaHeap();

  for (let turn = 1; turn < PAGES; turn++) {
    await diary.press('Previous day');
    await page.waitForTimeout(1000);
  }
  expect(await skiaHeap()).toBe(atFirst);
});

test('a sticker draws from either of its files, and is a placeholder with neither', async ({
  diary,
  page,
}) => {
  const [seed, draft] = await Promise.all([Seed.begin(DAY), draftOf('cat')]);
  const ids = [
    await seed.addSticker(draft, timeOn(DAY)),
    await seed.addSticker(draft, timeOn(DAY)),
  ];
  await seed.addPage(
    DAY,
    ids.map((stickerId, index) => ({ stickerId, y: 0.35 + index / 4 })),
  );
  const [[halved], [lost]] = await Promise.all(ids.map((id) => seed.store.readStickers([id])));
  await seed.files.remove(halved.thumbPath);
  await seed.files.remove(lost.imagePath);
  await seed.files.write(lost.thumbPath, draft.thumbPng.slice(0, 3000));
  await plantSeed(page, seed);
  await page.goto(`/day/${DAY}`);

  const blankShareOf = (index) => shareOfColour(diary.placements.nth(index), colors.control);
  await expect.poll(() => blankShareOf(1)).toBeGreaterThan(0.03);
  expect(await blankShareOf(0)).toBeLessThan(0.02);
  expect(await shareOfColour(diary.placements.first(), colors.page)).toBeLessThan(0.6);
});

test('a 501st item is refused before any work goes into it', async ({ diary, page }) => {
  const notes = Array.from({ length: 500 }, () => ({ text: 'x', scale: 0.5 }));
  await openJuly(diary, '/', { '2027-07-17': notes });
  await expect(diary.placements).toHaveCount(500);
  await diary.press('Add text');
  await expect(page.getByRole('dialog')).toContainText('A page holds 500 items');
});
