import type { Page } from '@playwright/test';
import { daysOfMonth } from '@stickleaf/types';
import { plantSeed } from '../seeding/plant-seed';
import { Seed, timeOn } from '../seeding/seed';
import { draftOf } from '../seeding/sticker-drafts';
import { expectAccessible } from './support/access';
import type { Diary } from './support/diary';
import { centreOf, offset } from './support/fingers';
import { expect, test } from './support/test';

const TODAY = '2027-10-20';
const WIDE = { width: 1000, height: 880 };

/** Opens September, with this many stickers dealt over its days from the 1st. */
async function openPile(diary: Diary, count: number): Promise<void> {
  const seed = await Seed.begin(TODAY);
  const stickerId = await seed.addSticker(await draftOf('coffee', 512), timeOn(TODAY));
  for (const [index, day] of daysOfMonth('2027-09-01').slice(0, count).entries()) {
    const images = Array(Math.ceil((count - index) / 30)).fill({ stickerId });
    await seed.addPage(day, [...images, { text: 'not in the pile' }]);
  }
  await plantSeed(diary.page, seed);
  await diary.setTime(timeOn(TODAY));
  await diary.page.goto('/month/2027-09-15');
  await expect(diary.page.getByTestId('pile-sticker')).toHaveCount(Math.min(count, 60));
}

const centres = (page: Page) =>
  page.getByTestId('pile-sticker').evaluateAll((stickers) =>
    stickers.map((sticker) => {
      const { x, y, width, height } = sticker.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );

/** Waits until the app has asked for no animation frame in ten, and gives where the stickers lie. */
async function atRest(page: Page) {
  await page.evaluate(async () => {
    const request = window.requestAnimationFrame;
    let quietFrames = 0;
    window.requestAnimationFrame = (callback) => {
      quietFrames = 0;
      return request(callback);
    };
    while (quietFrames++ < 10) await new Promise(request);
    window.requestAnimationFrame = request;
  });
  return centres(page);
}

async function restingMiddle(page: Page, axis: 'x' | 'y'): Promise<number> {
  const points = await atRest(page);
  return points.reduce((sum, point) => sum + point[axis], 0) / points.length;
}

test('with no sensor the pile rests above the tabs, and a tap opens a day', async ({
  diary,
  page,
  fingers,
}) => {
  await openPile(diary, 5);
  await expect(page.getByText('2027 · 5 stickers')).toBeVisible();
  await expect.poll(() => restingMiddle(page, 'y')).toBeGreaterThan(600);
  const pile = await centres(page);
  const tabs = await page.getByRole('tablist').boundingBox();
  for (const { y } of pile) expect(y).toBeLessThan(tabs!.y - 40);

  await fingers.tap(await centreOf(diary.button('Sticker from Friday 3 September')));
  await expect(page).toHaveURL('/day/2027-09-03');
  await diary.openView('Month');
  await expect.poll(() => centres(page)).toEqual(pile);

  await diary.button('Sticker from Sunday 5 September').press('Enter');
  await expect(page).toHaveURL('/day/2027-09-05');
  await diary.placeFromTray();
  await diary.openView('Month');
  await expect(diary.button('Sticker from Sunday 5 September')).toHaveCount(2);
});

test('a full month keeps its newest sixty, and an empty one says so', async ({ diary, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPile(diary, 90);
  await expect(diary.button('Sticker from Saturday 11 September')).toHaveCount(3);
  await expect(diary.button('Sticker from Friday 10 September')).toHaveCount(0);
  const labelEnd = await page.getByText('2027 · 60 of 90').evaluate((label) => {
    const range = new Range();
    range.selectNodeContents(label);
    return range.getBoundingClientRect().right;
  });
  expect(labelEnd).toBeLessThan((await diary.button('Today').boundingBox())!.x);
  await atRest(page);
  await expectAccessible(page, 'a full month');

  await diary.press('Next month');
  await expect(page.getByText('No stickers in October yet')).toBeVisible();
  await expect(page.getByTestId('pile-sticker')).toHaveCount(0);
  await diary.press('Next month');
  await expect(page.getByText('November is still to come')).toBeVisible();
  await diary.press('Today');
  await diary.press('Open 20 October');
  await expect(page).toHaveURL(`/day/${TODAY}`);
});

test('stickers that fall past the arrows take no touches from them', async ({ diary, page }) => {
  await openPile(diary, 30);
  await diary.press('Next month');
  const coveredFrames = await diary
    .button('Previous month')
    .evaluate(async (arrow: HTMLElement) => {
      const { x, y, width, height } = arrow.getBoundingClientRect();
      const frames = { passed: 0, stolen: 0 };
      arrow.click();
      for (let frame = 0; frame < 90; frame++) {
        await new Promise(requestAnimationFrame);
        const stack = document.elementsFromPoint(x + width / 2, y + height / 2);
        if (stack.some((element) => element.matches('[data-testid=pile-sticker]'))) frames.passed++;
        if (!arrow.contains(stack[0]!)) frames.stolen++;
      }
      return frames;
    });
  expect(coveredFrames.passed).toBeGreaterThan(0);
  expect(coveredFrames.stolen).toBe(0);
});

test('under Reduce Motion the pile lies still at the bottom', async ({ diary, page, faults }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPile(diary, 5);
  await expect.poll(() => restingMiddle(page, 'y')).toBeGreaterThan(600);
  const pile = await centres(page);
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('s');
  expect(await atRest(page)).toEqual(pile);
  // A development build of Reanimated announces the setting.
  if (faults[0]?.includes('Reduced motion setting is enabled')) faults.shift();
});

test('the tilt pad, the Shake button and the keys move the pile', async ({ diary, page }) => {
  await page.setViewportSize(WIDE);
  await openPile(diary, 5);
  const pad = offset(await centreOf(page.getByTestId('tilt-pad')), -70, 10);
  await page.mouse.click(pad.x, pad.y);
  await expect.poll(() => restingMiddle(page, 'x')).toBeLessThan(WIDE.width / 2 - 50);
  await page.keyboard.press('ArrowUp');
  await expect.poll(() => restingMiddle(page, 'y')).toBeLessThan(WIDE.height / 3);

  for (const shake of [() => diary.press('Shake'), () => page.keyboard.press('s')]) {
    const pile = await centres(page);
    await shake();
    await expect.poll(() => atRest(page)).not.toEqual(pile);
  }
});

test('the sample month spares written and future pages, and makes each sticker once', async ({
  diary,
  page,
}) => {
  const seed = await Seed.begin(TODAY);
  await seed.addPage(TODAY, [{ text: 'my own words' }]);
  await plantSeed(page, seed);
  await page.setViewportSize(WIDE);

  // A day later, the sample falls on other pages.
  for (const [today, label] of [
    [TODAY, '2027 · 22 stickers'],
    ['2027-10-21', '2027 · 34 stickers'],
  ] as const) {
    await diary.setTime(timeOn(today));
    await page.goto(`/month/${TODAY}`);
    await diary.press('Add a sample month');
    // The window is about to reload, so no draft may be begun.
    await expect(page.locator('main')).toHaveAttribute('inert');
    await expect(page.getByText(label)).toBeVisible({ timeout: 90_000 });
  }
  await expect(diary.button('Sticker from Friday 22 October')).toHaveCount(0);

  await diary.openView('Day');
  await expect(diary.placements).toHaveAccessibleName('my own words');
  await diary.press('Today');
  await expect(page.getByRole('button', { name: /On this day.*2026/ })).toBeVisible();
  await diary.press('Add sticker');
  await expect(page.getByRole('dialog').getByText(/\b14\b/)).toBeVisible();
});
