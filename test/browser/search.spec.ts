import { shiftDay } from '@stickleaf/types';
import { openJuly } from '../seeding/july-journal';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

test('search finds notes and holidays as the user types, and opens their day', async ({
  diary,
  page,
}) => {
  await openJuly(diary, '/day/2027-07-17', {
    '2026-02-03': [{ text: 'Café by the river', fontId: 'marker', colorHex: '#2456A6' }],
    '2027-05-01': [{ text: 'CAFE again' }, { text: '今天喝了咖啡' }],
  });
  const field = page.getByRole('textbox', { name: 'Search notes' });
  const results = page.getByTestId('search-result');
  await diary.press('Search');
  await expect(field).toBeFocused();
  await expect(page.getByText('Find a day')).toBeVisible();

  await field.pressSequentially('cafe');
  await expect(results).toHaveCount(2);
  const [newer, older] = [page.getByText('CAFE again'), page.getByText('Café by the river')];
  expect((await newer.boundingBox())!.y).toBeLessThan((await older.boundingBox())!.y);
  await expect(older).toHaveCSS('color', 'rgb(36, 86, 166)');
  await expect(older).toHaveCSS('font-family', /PermanentMarker/);

  await field.fill('咖啡');
  await expect(results).toHaveText([/1 May 2027今天喝了咖啡/]);
  await field.fill('Thanksgiving');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await expectAccessible(page, 'nothing found');
  await diary.press('Clear');
  await expect(field).toHaveValue('');

  await field.fill('independence');
  await expect(results).toHaveText([/4 July 2027Independence Day/]);
  await results.tap();
  // One title in the whole document, hidden screens included: the views weren't stacked again.
  await expect(diary.title).toHaveText([/4 July 2027/]);
  await expect(diary.placements).toHaveCount(3);
  await expect(results).toHaveCount(0);

  await diary.press('Search');
  await expect(results).toHaveText([/Independence Day/]);
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty('selectionEnd', 'independence'.length);
  await page.keyboard.type('river');
  await expect(field).toHaveValue('river');
});

test('opened by a link, a long list of results scrolls to its oldest', async ({ diary, page }) => {
  const walks = Array.from({ length: 130 }, (_, ago) => [
    shiftDay('2027-06-01', -ago),
    [{ text: `stroll ${ago + 1}` }],
  ]);
  await openJuly(diary, '/search', Object.fromEntries(walks));
  const results = page.getByTestId('search-result');
  await page.getByRole('textbox', { name: 'Search notes' }).fill('stroll');
  await results.first().hover();

  const oldest = results.filter({ hasText: 'stroll 130' });
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await results.count()).toBeLessThan(50);
  await oldest.click();
  await expect(diary.title).toHaveText([/23 January 2027/]);
});
