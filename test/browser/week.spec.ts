import { LONGEST_NOTE, openJuly } from '../seeding/july-journal';
import { expect, test } from './support/test';

test('Week marks holidays and today, fits the longest note, and steps by weeks', async ({
  page,
  diary,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openJuly(diary, '/week/2027-07-01');
  const cells = page.getByTestId(/^week-cell-/);
  await expect(cells).toHaveText([
    '28Mon',
    '29Tue',
    '30Wed',
    '1Thu',
    '2Fri',
    '3Sat',
    '4SunIndependence Day',
  ]);
  await expect(cells.last()).toBeInViewport({ ratio: 1 });

  // expo-image keeps the previous picture until a redrawn one has loaded.
  const note = await page
    .getByRole('img', { name: LONGEST_NOTE })
    .locator('img')
    .last()
    .boundingBox();
  const cell = await cells.nth(2).boundingBox();
  expect(note.width).toBeLessThanOrEqual(cell.width);
  expect(note.y + note.height).toBeLessThanOrEqual(cell.y + cell.height);

  await diary.press('Previous week');
  await expect(page.getByRole('heading', { name: '21 – 27 Jun' })).toBeVisible();
  await expect(page.getByText('Nothing this week yet')).toBeVisible();

  await diary.press('Today');
  await expect(cells.nth(5)).toHaveAccessibleName('17 Sat, today, 1 item');
  await diary.press('Next week');
  await expect(page.getByText('This week is still to come')).toBeVisible();
});

test('a cell opens its day, and its cover follows the top layer at once', async ({
  page,
  diary,
}) => {
  await openJuly(diary, '/week/2027-07-17');
  const tuesday = page.getByTestId('week-cell-2027-07-13');
  await tuesday.tap();
  await expect(diary.title).toContainText('13 July 2027');

  await diary.addNote('on top');
  await diary.addNote('sent back');
  await diary.press('Send back');
  await diary.openView('Week');
  await expect(tuesday.getByRole('img', { name: 'on top' })).toBeVisible();
  await expect(tuesday).toHaveAccessibleName('13 Tue, 3 items: on top');
});
