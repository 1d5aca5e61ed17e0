import type { Page } from '@playwright/test';
import { openJuly } from '../seeding/july-journal';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

/** The name of every record and file that the browser holds for the app. */
function storedNames(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('stickleaf'));
    const tables = [...database.objectStoreNames].map((table) =>
      result(database.transaction(table).objectStore(table).getAllKeys()),
    );
    return (await Promise.all(tables)).flat().map(String);
  });
}

test('the region starts as the device’s, and can be changed or set to None', async ({
  diary,
  page,
}) => {
  async function chooseRegion(query: string, name: string) {
    await diary.press('Settings');
    await page.getByRole('button', { name: 'Holiday region' }).click();
    await page.getByRole('textbox', { name: 'Search regions' }).fill(query);
    await page.getByRole('radio', { name }).click();
    await expect(diary.button(`Holiday region ${name}`)).toBeVisible();
    await diary.press('Back');
  }
  await diary.start('/day/2027-07-04');
  await expect(page.getByText('Independence Day', { exact: true })).toBeInViewport();
  await diary.press('Next day');
  await expect(page.getByText('Independence Day (observed)')).toBeInViewport();

  await chooseRegion('czech', 'Czechia');
  await expect(page.getByText('Cyril and Methodius')).toBeInViewport();
  await expect(page.getByText('Independence Day')).toHaveCount(0);

  await chooseRegion('', 'None');
  await expect(page.getByText('Cyril and Methodius')).toHaveCount(0);
  await diary.relaunch('/settings');
  await expect(diary.button('Holiday region None')).toBeVisible();
});

test('Delete all needs the typed word, and leaves only an empty today', async ({ diary, page }) => {
  await openJuly(diary, '/day/2027-07-04');
  await expect(diary.placements).toHaveCount(3);
  await diary.openView('Week');
  await diary.press('Settings');
  const statistics = page.getByRole('switch', { name: 'Usage statistics' });
  await statistics.uncheck();
  const word = page.getByRole('textbox', { name: 'Type DELETE to confirm' });

  await diary.press('Delete all journal data');
  await word.fill('delet');
  await expect(diary.button('Delete')).toBeDisabled();
  await word.fill('delete');
  await diary.press('Cancel');
  const before = (await storedNames(page)).join();
  for (const part of ['2027-07-04', '.png', 'holidays', 'counters']) expect(before).toContain(part);

  await diary.press('Delete all journal data');
  await word.fill('delete');
  await diary.press('Delete');
  await expect(diary.title).toHaveText([/17 July 2027/]);
  await expect(diary.button('Add sticker')).toBeVisible();
  await expect(diary.placements).toHaveCount(0);
  await expect(page.getByText('There is no backup')).toHaveCount(0);
  const kept = /(^|\/)(format|prefs|reserve)(\.json)?$/;
  expect((await storedNames(page)).filter((name) => !kept.test(name))).toEqual([]);

  // Welcome stays seen and statistics stay off, so this launch counts nothing either.
  await diary.relaunch('/settings');
  await expect(statistics).not.toBeChecked();
  await expect(diary.button('Holiday region United States')).toBeVisible();
  expect(await storedNames(page)).not.toContain('counters');
});

test('About shows the licences, and Back leads home from a link', async ({ diary, page }) => {
  await diary.start('/settings/about');
  await expect(diary.button('date-holidays CC BY-SA 4.0')).toBeVisible();
  await expect(diary.button('Caveat OFL-1.1')).toBeVisible();
  await diary.press('U²-Netp Apache-2.0');
  await expect(page.getByText('Apache License Version 2.0, January 2004')).toBeVisible();
  await expectAccessible(page, 'a licence');

  await diary.press('Back');
  await expect(page.getByRole('heading', { name: 'About' })).toBeVisible();
  await diary.press('Back');
  await expect(page.getByRole('switch', { name: 'Lock the journal' })).not.toBeChecked();
  await diary.press('Back');
  await expect(diary.title).toContainText('Today');
});
