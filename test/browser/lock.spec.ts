import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const lockSwitch = (page) => page.getByRole('switch', { name: 'Lock the journal' });

/** Switches to another app and back. */
async function leaveAndReturn(page) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

test.beforeEach(async ({ page, diary }) => {
  await diary.start('/settings');
  await expect(lockSwitch(page)).not.toBeChecked();
  await lockSwitch(page).click();
  await diary.press('Pass the check');
  await expect(lockSwitch(page)).toBeChecked();
});

test('a link shows no page before the lock opens, and locking again loses no note', async ({
  page,
  diary,
}) => {
  await diary.relaunch('/day/2025-03-05');
  await diary.press('Fail the check');
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
  await expect(diary.title).toHaveCount(0);
  await expectAccessible(page, 'the lock screen');

  await diary.press('Unlock');
  await diary.press('Pass the check');
  await expect(diary.title).toContainText('5 March 2025');

  const field = page.getByRole('textbox', { name: 'Sticker text' });
  await diary.press('Add text');
  await field.fill('Half a tho');
  await leaveAndReturn(page);
  await diary.press('Fail the check');
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
  await expect(field).toHaveCount(0);
  await page.keyboard.type('xyz');
  await page.keyboard.press('Escape');

  await diary.press('Unlock');
  await diary.press('Pass the check');
  await expect(field).toHaveValue('Half a tho');
});

test('a phone whose passcode was removed opens, and says why it can’t lock', async ({
  page,
  diary,
}) => {
  await leaveAndReturn(page);
  await diary.press('Remove this tab’s passcode');
  await diary.press('Unlock');
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).not.toBeChecked();

  await lockSwitch(page).click();
  await expect(page.getByRole('dialog', { name: 'Set a passcode first' })).toBeVisible();
  await diary.press('OK');
  await expect(lockSwitch(page)).not.toBeChecked();
});
