import { colors } from '@stickleaf/tokens';
import { openJuly } from '../seeding/july-journal';
import { centreOf, offset } from './support/fingers';
import { photoFixture } from './support/diary';
import { shareOfColour } from './support/pixels';
import { NEW_STICKER, PAGE_CENTRE, poseOf } from './support/poses';
import { expect, test } from './support/test';

const COFFEE = photoFixture('coffee.jpg');

test('1. a fresh install greets, then shows an empty today with the tip', async ({
  diary,
  page,
}) => {
  await diary.setTime('2027-07-01T10:00-04:00');
  await page.goto('/');
  await expect(page.getByText(/Stays on this phone/)).toBeVisible();
  await expect(page.getByText(/No backup/)).toBeVisible();
  await diary.press('Start');

  await expect(diary.title).toContainText(/Thursday.*1 July 2027/);
  await expect(page.getByText(/your first sticker/)).toBeVisible();
  await expect(diary.placements).toHaveCount(0);

  await diary.relaunch('/');
  await expect(diary.title).toContainText('Thursday');
  await expect(diary.button('Start')).toBeHidden();
});

test('2. a library photo of a cup becomes a sticker at the centre', async ({ diary, page }) => {
  await diary.start();
  await diary.press('Add sticker');
  await diary.pickPhoto(COFFEE);
  const preview = page.getByTestId('sticker-preview');
  await preview.waitFor();
  await expect.poll(() => shareOfColour(preview, colors.dieCut)).toBeGreaterThan(0.02);
  await diary.press('Use sticker');

  await expect.poll(() => poseOf(diary.placements)).toEqual(NEW_STICKER);
  await expect.poll(() => shareOfColour(diary.placements, colors.dieCut)).toBeGreaterThan(0.05);
  expect(await shareOfColour(diary.placements, colors.page)).toBeGreaterThan(0.1);

  await diary.press('Previous day');
  await expect(diary.placements).toHaveCount(0);
  await expect(page.getByText(/your first sticker/)).toBeHidden();
  await diary.press('Add sticker');
  await expect(page.getByTestId('tray-sticker')).toHaveCount(1);
});

test('3. with the camera denied, an explainer shows and Library works', async ({ diary }) => {
  await diary.start();
  await diary.press('Add sticker');
  await diary.press('Camera');
  await expect(diary.button('Open Settings')).toBeVisible();
  await diary.pickPhoto(COFFEE);
  await diary.press('Use sticker');
  await expect(diary.placements).toHaveCount(1);
});

test('4. a blank wall has no subject, and makes a rectangular sticker', async ({ diary, page }) => {
  await diary.start();
  await diary.press('Add sticker');
  await diary.pickPhoto(photoFixture('wall.jpg'));
  await page.getByText('No subject found').waitFor();
  await diary.press('Use whole photo');

  const { width, height } = (await diary.placements.boundingBox())!;
  expect(width / height).toBeCloseTo(3 / 4, 1);
  await expect.poll(() => shareOfColour(diary.placements, colors.dieCut)).toBeGreaterThan(0.08);
});

test('5. a drag, pinch and turn are still there after a relaunch', async ({ diary, fingers }) => {
  await openJuly(diary, '/', { '2027-07-17': [] });
  await diary.placeFromTray();
  await expect.poll(() => poseOf(diary.placements)).toEqual(NEW_STICKER);

  const moved = offset(PAGE_CENTRE, -30, -60);
  await fingers.drag(PAGE_CENTRE, moved);
  await fingers.down(offset(moved, -40, 0), offset(moved, 40, 0));
  await fingers.moveTo([offset(moved, 0, -60), offset(moved, 0, 60)]);
  await fingers.up();
  const posed = { ...moved, side: 246, degrees: 90 };
  await expect.poll(() => poseOf(diary.placements)).toEqual(posed);

  await diary.relaunch();
  await expect.poll(() => poseOf(diary.placements)).toEqual(posed);
});

test('6. text stops at 60, and shows in the chosen font and colour', async ({ diary, page }) => {
  const typed = 'a long day '.repeat(7).slice(0, 70);
  await diary.start();
  await diary.press('Add text');
  const field = page.getByRole('textbox', { name: 'Sticker text' });
  await field.pressSequentially(typed);
  await expect(field).toHaveValue(typed.slice(0, 60));
  await expect(page.getByText('60/60')).toBeVisible();
  await page.getByRole('radio', { name: 'Marker' }).click();
  await page.getByRole('radio', { name: 'Blue' }).click();
  await diary.press('Done');

  await expect(diary.button(typed.slice(0, 60))).toBeVisible();
  await expect.poll(() => shareOfColour(diary.placements, '#2456A6')).toBeGreaterThan(0.08);
  await diary.press('Edit text');
  await expect(page.getByRole('radio', { name: 'Marker' })).toBeChecked();
});

test('7. Week shows covers on Monday and Wednesday, and blank dates', async ({ diary, page }) => {
  await openJuly(diary, '/day/2027-06-14');
  await diary.placeFromTray(0);
  await diary.press('Next day');
  await diary.press('Next day');
  await diary.placeFromTray(1);
  await diary.openView('Week');

  const cells = page.getByTestId(/^week-cell-/);
  await expect(cells).toHaveCount(7);
  await expect(cells.filter({ has: page.locator('img') })).toHaveText([/14\s*Mon/, /16\s*Wed/]);
});

test('8. five stickers slide left on a tilt, and scatter on a shake', async ({ diary, page }) => {
  await openJuly(diary, '/month/2027-07-17', { '2027-07-04': [], '2027-07-13': [] });
  const pile = page.getByTestId('pile-sticker');
  await expect(pile).toHaveCount(5);

  // Feeds the sensor a reading on each frame, and gives the pile's middle on each.
  const middlesWhileFeeling = (x: number, y: number) =>
    pile.evaluateAll(
      async (stickers, accelerationIncludingGravity) => {
        const middles = [];
        for (let frame = 0; frame < 30; frame++) {
          dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }));
          await new Promise(requestAnimationFrame);
          const boxes = stickers.map((sticker) => sticker.getBoundingClientRect());
          middles.push({
            x: boxes.reduce((sum, box) => sum + box.x + box.width / 2, 0) / boxes.length,
            y: boxes.reduce((sum, box) => sum + box.y + box.height / 2, 0) / boxes.length,
          });
        }
        return middles;
      },
      { x, y, z: 0 },
    );
  const middleAfter = async (x: number, y: number) => (await middlesWhileFeeling(x, y)).at(-1)!;

  await expect.poll(async () => (await middleAfter(-9, 4)).x).toBeGreaterThan(230);
  await expect.poll(async () => (await middleAfter(9, 4)).x).toBeLessThan(160);

  await expect.poll(async () => (await middleAfter(0, 9.8)).y).toBeGreaterThan(560);
  const resting = await middleAfter(0, 9.8);
  const shaken = await middlesWhileFeeling(22, 22);
  expect(Math.min(...shaken.map(({ y }) => y))).toBeLessThan(resting.y - 40);
});

test('9. Timeline lists a day in time order, and its calendar folds', async ({
  diary,
  page,
  fingers,
}) => {
  await openJuly(diary, '/day/2027-05-12');
  await diary.title.waitFor();
  await diary.setTime('2027-05-12T09:14-04:00');
  await diary.addNote('slow morning');
  await diary.setTime('2027-05-12T18:02-04:00');
  await diary.placeFromTray();
  await diary.openView('Timeline');

  const row = page.getByTestId('timeline-row-2027-05-12');
  await expect(row).toHaveText(/09:14\s*slow morning\s*18:02/);
  const calendarHeight = async () =>
    (await page.getByTestId('timeline-calendar').boundingBox())!.height;
  expect(await calendarHeight()).toBeGreaterThan(220);
  await fingers.drag({ x: 195, y: 700 }, { x: 195, y: 300 }, 10);
  await expect.poll(calendarHeight).toBeLessThan(100);
});

test('10. 4 July is named in the US, also with no network', async ({ diary, page, context }) => {
  await diary.start('/day/2025-07-04');
  await expect(page.getByText('Independence Day')).toBeVisible();

  // On a phone the app's own files are on the device. Everything else is cut off.
  await context.route(
    ({ hostname }) => hostname !== 'localhost',
    (route) => route.abort(),
  );
  await diary.relaunch();
  await expect(page.getByText('Independence Day')).toBeVisible();
});

test('11. deleting a sticker that is on 3 pages says so, and clears them', async ({
  diary,
  page,
}) => {
  await openJuly(diary, '/day/2027-06-01');
  await diary.makeSticker(COFFEE);
  await diary.placeFromTray();
  for (let turn = 0; turn < 2; turn++) {
    await diary.press('Next day');
    await diary.placeFromTray();
  }

  await diary.press('Add sticker');
  await page.getByTestId('tray-sticker').first().click({ delay: 1200 });
  await expect(page.getByText(/\b3 pages/)).toBeVisible();
  await diary.press('Delete');
  await expect(page.getByTestId('tray-sticker')).toHaveCount(5);
  await expect(diary.placements).toHaveCount(0);

  await diary.relaunch('/timeline/2027-06-01');
  await expect(page.getByTestId(/^timeline-row-/)).toHaveText([/Monday 28/, /Wednesday 30/]);
});

test('12. a downward swipe closes the tray', async ({ diary, page, fingers }) => {
  await diary.start();
  await diary.press('Add sticker');
  await diary.button('Library').click({ trial: true });
  const heading = await centreOf(page.getByRole('heading', { name: 'Stickers' }));
  await fingers.drag(heading, offset(heading, 0, 200), 10);
  await expect(diary.button('Library')).toBeHidden();
  await expect(diary.button('Add sticker')).toBeVisible();
});
