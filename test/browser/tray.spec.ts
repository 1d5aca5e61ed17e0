import { shiftDay } from '@stickleaf/types';
import { plantSeed } from '../seeding/plant-seed';
import { Seed, timeOn } from '../seeding/seed';
import { draftOf, DRAWINGS } from '../seeding/sticker-drafts';
import { centreOf, offset } from './support/fingers';
import { expect, test } from './support/test';

const FIRST_DAY = '2024-01-01';

const trayOf = (page) => page.getByRole('dialog', { name: 'Stickers' });

async function openTray(diary) {
  await diary.press('Add sticker');
  // Hovering waits for the tray to come to rest. On a tile it would also scroll the grid.
  await expect(diary.button('Camera')).toBeInViewport();
  await diary.page.getByRole('heading', { name: 'Stickers' }).hover();
}

/** Opens the tray on a sheet with one sticker a day. The newest is on the page of each given day. */
async function openSheet(diary, count, placedOn = []) {
  const seed = await Seed.begin(FIRST_DAY);
  const drafts = await Promise.all(DRAWINGS.map((drawing) => draftOf(drawing, 128)));
  let stickerId;
  for (let index = 0; index < count; index++) {
    const createdAt = timeOn(shiftDay(FIRST_DAY, index));
    stickerId = await seed.addSticker(drafts[index % drafts.length], createdAt);
  }
  for (const day of placedOn) await seed.addPage(day, [{ stickerId }, { stickerId }]);
  await plantSeed(diary.page, seed);
  await diary.page.goto(`/day/${FIRST_DAY}`);
  await openTray(diary);
  return diary.page.getByTestId('tray-sticker');
}

test('the tray closes by a swipe from any part of it, or a tap beside it', async ({
  page,
  diary,
  fingers,
}) => {
  const stickers = await openSheet(diary, 30);
  const heading = await centreOf(page.getByRole('heading', { name: 'Stickers' }));
  const grip = { x: 195, y: heading.y - 30 };
  const starts = [
    grip,
    heading,
    await centreOf(diary.button('Camera')),
    await centreOf(stickers.first()),
  ];

  async function dragMouse(from, to) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 30 });
    await page.mouse.up();
  }

  for (const drag of [(from, to) => fingers.drag(from, to, 12), dragMouse]) {
    for (const start of starts) {
      await drag(start, { ...start, y: 835 });
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await openTray(diary);
    }
  }
  await fingers.tap({ x: 195, y: 200 });
  await expect(trayOf(page)).toBeHidden();
  await expect(diary.placements).toHaveCount(0);
});

test('the newest sticker comes first, and a double tap places it once', async ({ page, diary }) => {
  const stickers = await openSheet(diary, 3);
  await expect(page.getByTestId('tray-count')).toHaveText('3');
  await expect(stickers.first()).toHaveAccessibleName('Sticker from 3 January 2024, 12:00');
  await expect(stickers.last()).toHaveAccessibleName('Sticker from 1 January 2024, 12:00');

  await stickers.first().dblclick();
  await expect(trayOf(page)).toBeHidden();
  await expect(diary.placements).toHaveCount(1);
});

test('deleting counts pages, not placements, and can be cancelled', async ({
  page,
  diary,
  fingers,
}) => {
  const stickers = await openSheet(diary, 1, [FIRST_DAY, '2024-02-01']);
  const question = page.getByRole('dialog', { name: 'Delete this sticker?' });

  await fingers.down(await centreOf(stickers));
  await expect(question).toContainText('2 pages');
  await fingers.up();
  await diary.press('Cancel');
  await expect(diary.placements).toHaveCount(2);

  await stickers.hover();
  await page.mouse.down();
  await expect(question).toBeVisible();
  await page.mouse.up();
  await diary.press('Delete');
  await expect(trayOf(page).getByText('Make your first sticker')).toBeVisible();
  await expect(diary.placements).toHaveCount(0);
});

test('a tray of 1,000 stickers scrolls to its end on a few recycled cells', async ({
  page,
  diary,
  fingers,
}) => {
  const stickers = await openSheet(diary, 1000);
  await expect(page.getByTestId('tray-count')).toHaveText('1000');

  const low = { x: 195, y: 800 };
  const high = offset(low, 0, -350);
  await fingers.drag(low, high, 12);
  await fingers.drag(low, high, 12);
  await expect(diary.button('Camera')).not.toBeInViewport();
  // Away from the top, a downward swipe scrolls back and leaves the tray open.
  await fingers.drag(high, offset(high, 0, 150), 12);

  const oldest = diary.button('Sticker from 1 January 2024, 12:00');
  await page.mouse.move(low.x, low.y);
  let mostCells = 0;
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    mostCells = Math.max(mostCells, await stickers.count());
    expect(await oldest.isVisible()).toBe(true);
  }).toPass({ intervals: [50], timeout: 90_000 });
  expect(mostCells).toBeLessThan(60);
  await expect(diary.placements).toHaveCount(0);
});
