import { openJuly } from '../seeding/july-journal';
import { expect, test } from './support/test';

const datesOf = (page, month) =>
  page.getByRole('dialog').getByRole('button', { name: new RegExp(`day \\d+ ${month}`) });

test('the date opens a calendar that marks days and jumps by month and year', async ({
  page,
  diary,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openJuly(diary, '/day/2027-07-08');
  await diary.press('8 July 2027');
  await expect(diary.button('Sunday 4 July 2027, Independence Day, 3 items')).toBeVisible();
  await expect(diary.button('Thursday 8 July 2027, 2 items, open')).toBeVisible();
  const today = await diary.button('Saturday 17 July 2027, today, 1 item').boundingBox();
  expect(today).toMatchObject({ width: 44, height: 44 });

  await diary.press('Previous month');
  await expect(datesOf(page, 'June 2027')).toHaveCount(30);
  await diary.press('Cancel');
  await diary.press('8 July 2027');

  await diary.press('July 2027, choose month and year');
  await page.getByRole('radio', { name: '2024' }).tap();
  await page.getByRole('radio', { name: 'February' }).tap();
  await diary.press('Thursday 29 February 2024');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(diary.title).toContainText('29 February 2024');
});

test.describe('in Berlin, where the clocks go back in October', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('October 2025 has 31 pages and 31 dates, none twice', async ({ page, diary }) => {
    const dates = Array.from({ length: 31 }, (_, index) => String(index + 1));
    await diary.start('/day/2025-09-30');
    await diary.button('Next day').focus();
    for (const date of dates) {
      await page.keyboard.press('Enter');
      await expect(diary.title).toContainText(`day${date} October 2025`);
    }
    // The last page may still be sliding in.
    await expect.poll(async () => (await diary.title.boundingBox()).x).toBe(0);
    await diary.press('31 October 2025');
    await expect(datesOf(page, 'October 2025')).toHaveText(dates);
  });
});
