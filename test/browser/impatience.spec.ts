import { centreOf } from './support/fingers';
import { expect, test } from './support/test';

test('the second tap of a double tap can’t reach the screen that the first one opened', async ({
  diary,
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  const spot = await centreOf(diary.button('Start'));
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(spot.x + 30, spot.y);
  await page.clock.runFor(150);
  await page.getByRole('tab', { name: 'Month' }).waitFor();
  await page.mouse.click(spot.x + 30, spot.y);
  await page.clock.resume();
  await expect(page.getByText(/your first sticker/)).toBeVisible();
  await expect(page).toHaveURL(/\/day\//);
});

test('a tap right after a brisk swipe counts', async ({ diary, page, fingers }) => {
  await diary.start();
  await diary.title.waitFor();
  await fingers.drag({ x: 30, y: 400 }, { x: 370, y: 400 }, 4);
  await diary.button('Add text').tap();
  await expect(diary.button('Done')).toBeVisible();
});
