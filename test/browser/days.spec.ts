import { openJuly } from '../seeding/july-journal';
import { Diary } from './support/diary';
import { centreOf, offset } from './support/fingers';
import { shareOfColour } from './support/pixels';
import { PAGE_CENTRE, poseOf } from './support/poses';
import { expect, test } from './support/test';

const VIOLET = '#6A45A0';

test('a swipe turns the page under the finger, with the next one drawn', async ({
  diary,
  fingers,
  page,
}) => {
  const note = { text: 'rain', fontId: 'plain', colorHex: VIOLET, x: 0.75, scale: 3 } as const;
  await openJuly(diary, '/', { '2027-07-16': [note] });
  await diary.placements.waitFor();
  await fingers.down({ x: 40, y: 620 });
  await fingers.moveTo([{ x: 260, y: 620 }]);
  await expect.poll(() => shareOfColour(page.locator('body'), VIOLET)).toBeGreaterThan(0.003);
  await expect(diary.title).toContainText('17 July');
  await fingers.up();
  await expect(diary.title).toContainText(/Yesterday.*Friday.*16 July/);

  const date = page.getByRole('button', { name: '16 July 2027' });
  await date.hover();
  await page.mouse.down();
  await page.mouse.move(330, (await centreOf(date)).y, { steps: 5 });
  await page.mouse.up();
  await expect(diary.title).toContainText(/2 days ago.*15 July/);

  await diary.press('Today');
  await expect(diary.title).toContainText('17 July');
  await expect(diary.button('Today')).toBeHidden();
});

test('a future page can be seen but not changed', async ({ diary, fingers, page }) => {
  await openJuly(diary, '/day/2027-07-18', { '2027-07-18': [{ text: 'written further east' }] });
  await expect(page.getByText('This page can’t be written yet')).toBeVisible();
  await diary.placements.click();
  await fingers.drag(PAGE_CENTRE, offset(PAGE_CENTRE, 0, -100));
  for (const name of ['Add sticker', 'Add text', 'Remove from page']) {
    await expect(diary.button(name)).toBeHidden();
  }
  await diary.relaunch();
  expect(await poseOf(diary.placements)).toMatchObject(PAGE_CENTRE);
});

test('a bad date opens today, and the views share one date', async ({ diary, page }) => {
  await openJuly(diary, '/day/2027-02-30');
  await expect(diary.title).toContainText('17 July 2027');
  await diary.openView('Week');
  await diary.press('Previous week');
  const hiddenButton = page.locator('[aria-label="Add text"]');
  await hiddenButton.focus();
  await expect(hiddenButton).not.toBeFocused();
  await diary.openView('Month');
  await diary.press('Previous month');
  await diary.openView('Timeline');
  await expect(page).toHaveURL('/timeline/2027-06-10');
  await diary.openView('Day');
  await expect(diary.title).toContainText('10 June 2027');
});

test('midnight turns an idle page, but leaves an edit on the page it began on', async ({
  diary,
  page,
}) => {
  await openJuly(diary, '/');
  await expect(diary.title).toContainText('17 July');
  await diary.setTime('2027-07-18T00:00:01-04:00');
  await expect(diary.title).toContainText(/Today.*18 July/);

  await diary.press('Add text');
  await page.getByRole('textbox').fill('up late');
  await diary.setTime('2027-07-19T00:00:01-04:00');
  await expect(diary.title).toContainText(/Yesterday.*18 July/);
  await diary.press('Done');
  await expect(diary.button('up late')).toBeVisible();
  await diary.press('Today');
  await expect(diary.title).toContainText('19 July');
  await expect(diary.placements).toHaveCount(0);
});

test.describe(() => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a note from Auckland keeps its day and time in Los Angeles', async ({
    diary,
    browser,
    context,
    page,
  }) => {
    const auckland = await browser.newContext({ timezoneId: 'Pacific/Auckland' });
    const there = new Diary(await auckland.newPage());
    await there.setTime('2026-05-27T09:14+12:00');
    await there.start();
    await there.addNote('kia ora');
    await context.setStorageState(await auckland.storageState({ indexedDB: true }));
    await auckland.close();

    await diary.setTime('2026-05-27T10:00+12:00');
    await page.goto('/timeline/2026-05-27');
    await expect(page.getByTestId('timeline-row-2026-05-27')).toHaveText(/09:14\s*kia ora/);
  });
});

test('today shows a tab for the same date in an earlier year, if it has content', async ({
  diary,
  page,
}) => {
  const tab = page.getByRole('button', { name: /^On this day/ });
  await openJuly(diary, '/', { '2024-07-17': [{ text: 'moving day' }] });
  await tab.click();
  await expect(diary.title).toContainText('17 July 2024');
  await expect(tab).toBeHidden();

  await diary.press('moving day');
  await diary.press('Remove from page');
  await diary.press('Today');
  await expect(diary.title).toContainText('17 July 2027');
  await expect(tab).toBeHidden();
});

test('nothing is cut off on a Wednesday at 320×568', async ({ diary, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openJuly(diary, '/day/2026-09-30');
  await diary.addNote('midweek');
  const weekday = diary.title.getByRole('heading', { name: 'Wednesday' });
  expect(await weekday.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  for (const control of await page.getByRole('button').or(page.getByRole('tab')).all()) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
  }
});
