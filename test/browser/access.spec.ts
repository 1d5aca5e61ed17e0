import { openJuly } from '../seeding/july-journal';
import { plantSeed } from '../seeding/plant-seed';
import { Seed } from '../seeding/seed';
import { expectAccessible } from './support/access';
import { photoFixture } from './support/diary';
import { test } from './support/test';

test('the screens for making a page are accessible', async ({ diary, page }) => {
  test.slow();
  await page.goto('/');
  await diary.button('Start').waitFor();
  await expectAccessible(page, 'Welcome');
  await diary.press('Start');
  await diary.title.waitFor();
  await expectAccessible(page, 'an empty page');
  const emptyViews = {
    Week: page.getByTestId(/^week-cell/).first(),
    Month: page.getByText('No stickers in'),
    Timeline: page.getByText('Nothing in'),
  };
  for (const [view, content] of Object.entries(emptyViews)) {
    await diary.openView(view);
    await content.waitFor();
    await expectAccessible(page, `an empty ${view}`);
  }
  await diary.openView('Day');

  await diary.press('Add text');
  await expectAccessible(page, 'the text editor');
  await diary.press('Cancel');
  await diary.title.click();
  await expectAccessible(page, 'the date jump');
  await page.getByRole('button', { name: 'choose month and year' }).click();
  await page.getByRole('radiogroup', { name: 'Year' }).getByRole('radio').first().waitFor();
  await expectAccessible(page, 'the month chooser');
  await diary.press('Cancel');

  await diary.press('Add sticker');
  await diary.button('Camera').click({ trial: true });
  await expectAccessible(page, 'the empty tray');
  await diary.press('Camera');
  await diary.button('Open Settings').waitFor();
  await expectAccessible(page, 'the denied camera');
  await diary.pickPhoto(__filename);
  await page.getByText('This photo can’t be read').waitFor();
  await expectAccessible(page, 'an unreadable photo');
  await diary.pickPhoto(photoFixture('wall.jpg'), 'Retry');
  await page.getByText('No subject found').waitFor();
  await expectAccessible(page, 'no subject');
  await diary.pickPhoto(photoFixture('coffee.jpg'), 'Retry');
  await diary.button('Use sticker').click({ trial: true });
  await expectAccessible(page, 'the preview');
  for (const tool of ['Choose subject', 'Touch up']) {
    await diary.press(tool);
    await expectAccessible(page, tool);
    await diary.press('Cancel');
  }
  await diary.press('Use sticker');
  await diary.button('Remove from page').waitFor();
  await expectAccessible(page, 'a selected sticker');
});

test('the screens for looking back, and Settings, are accessible', async ({ diary, page }) => {
  test.slow();
  await openJuly(diary, '/', { '2026-07-17': [{ text: 'a year ago' }] });
  await diary.button('On this day 2026').waitFor();
  await expectAccessible(page, 'Day');
  await diary.press('Add sticker');
  await page.getByTestId('tray-sticker').first().click({ trial: true });
  await expectAccessible(page, 'the tray');
  await page.getByTestId('tray-sticker').first().click();

  const contents = { Week: /^week-cell/, Month: 'pile-sticker', Timeline: /^timeline-row/ };
  for (const [view, content] of Object.entries(contents)) {
    await diary.openView(view);
    await page.getByTestId(content).first().waitFor();
    await expectAccessible(page, view);
  }

  await diary.press('Search');
  await page.getByRole('textbox', { name: 'Search notes' }).fill('day');
  await page.getByTestId('search-result').first().waitFor();
  await expectAccessible(page, 'Search');
  await page.goBack();

  await diary.press('Settings');
  await diary.button('Delete all journal data').waitFor();
  await expectAccessible(page, 'Settings');
  for (const row of ['Holiday region', 'Licences']) {
    await page.getByRole('button', { name: row }).click();
    await diary.button('Delete all journal data').waitFor({ state: 'hidden' });
    await expectAccessible(page, row);
    await page.goBack();
  }
  await diary.press('Delete all journal data');
  await expectAccessible(page, 'a confirm');
});

test('the message about a newer journal is accessible', async ({ page }) => {
  const seed = await Seed.begin('2027-07-17');
  await seed.keyValues.setItem('format', '999');
  await plantSeed(page, seed);
  await page.goto('/');
  await page.getByText('Update Stickleaf').waitFor();
  await expectAccessible(page, 'a newer format');
});
