import { openJuly } from '../seeding/july-journal';
import { expect, test } from './support/test';

const focusIn = (page, name) => page.getByRole('dialog', { name }).locator(':focus');

test('Escape closes the latest layer, which gives the focus back', async ({ page, diary }) => {
  await openJuly(diary, '/');
  await diary.button('Add sticker').press('Enter');
  await expect(focusIn(page, 'Stickers')).toHaveCount(1);

  const sticker = page.getByTestId('tray-sticker').first();
  await sticker.hover();
  await sticker.press('Delete');
  await expect(focusIn(page, 'Delete this sticker?')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(sticker).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(diary.button('Add sticker')).toBeFocused();

  const field = page.getByRole('textbox', { name: 'Sticker text' });
  await diary.button('Add text').press('Enter');
  await expect(field).toBeFocused();
  await page.keyboard.type('Keys');
  await page.keyboard.press('Escape');
  await expect(focusIn(page, 'Discard this text?')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(focusIn(page, 'Text editor')).toHaveCount(1);
  await expect(field).toHaveValue('Keys');

  await field.press('Enter');
  await expect(diary.button('Remove from page')).toBeVisible();
  await expect(diary.button('Add text')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(diary.button('Remove from page')).toBeHidden();
});

test('the focus comes back from a layer that replaced another', async ({ page, diary }) => {
  await diary.start();
  await diary.button('Add sticker').press('Enter');
  await diary.pickPhoto(__filename);
  await expect(focusIn(page, 'New sticker')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(diary.button('Add sticker')).toBeFocused();
});

test('Space presses radios, tabs and switches', async ({ page, diary }) => {
  await diary.start();
  await diary.button('Add text').press('Space');
  const serif = page.getByRole('radio', { name: 'Serif' });
  await serif.press('Space');
  await expect(serif).toBeChecked();
  await diary.press('Cancel');

  await page.getByRole('tab', { name: 'Week' }).press('Space');
  await expect(page).toHaveURL(/week/);

  await diary.press('Settings');
  const statistics = page.getByRole('switch', { name: 'Usage statistics' });
  await statistics.press('Space');
  await expect(statistics).not.toBeChecked();
});
