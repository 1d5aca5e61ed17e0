import { daysOfMonth } from '@stickleaf/types';
import { openJuly } from '../seeding/july-journal';
import { centreOf, offset } from './support/fingers';
import { expect, test } from './support/test';

const ON_THE_LIST = { x: 200, y: 700 };

const calendar = (page) => page.getByTestId('timeline-calendar');
const date = (page, name) => calendar(page).getByRole('button', { name });
const row = (page, day) => page.getByTestId(`timeline-row-${day}`);
const calendarHeight = (page) =>
  expect.poll(async () => (await calendar(page).boundingBox()).height);

async function expectFoldedTo(page, dates) {
  await calendarHeight(page).toBeLessThan(90);
  await expect(date(page)).toHaveText(dates.map(String));
  await expect(date(page).first()).toBeInViewport({ ratio: 0.95 });
}

const expectUnfolded = (page) => calendarHeight(page).toBeGreaterThan(260);

test('rows give each item its wall-clock time, open their day, and show an edit', async ({
  page,
  diary,
}) => {
  await openJuly(diary, '/timeline/2027-07-17', {
    '2027-07-03': [
      { text: 'landed', createdAt: '2027-07-03T09:14:00.000-07:00' },
      { text: 'took off', createdAt: '2027-07-03T15:30:00.000+12:00' },
    ],
  });
  await expect(row(page, '2027-07-03')).toHaveText('Saturday 315:30took off09:14landed');
  await expect(row(page, '2027-07-04')).toHaveText(
    'Sunday 4Independence Day09:14slow Sunday10:0218:02',
  );

  await date(page, 'Friday 2 July').tap();
  await diary.addNote('remembered later');
  await diary.openView('Timeline');
  await expect(row(page, '2027-07-02')).toContainText('remembered laterAdded 17 Jul');
  await expectUnfolded(page);

  await row(page, '2027-07-03').tap();
  await expect(diary.title).toContainText('3 July 2027');
});

test('the calendar folds over a single row, by touch, wheel and a drag on itself', async ({
  page,
  diary,
  fingers,
}) => {
  await openJuly(diary, '/timeline/2027-06-01', { '2027-06-30': [] });
  await expect(page.getByTestId(/^timeline-row-/)).toHaveCount(1);
  const onFirstWeek = await centreOf(date(page, 'Thursday 3 June'));

  await fingers.drag(ON_THE_LIST, offset(ON_THE_LIST, 0, -300));
  await expectFoldedTo(page, [28, 29, 30]);
  await expect(row(page, '2027-06-28')).toBeInViewport({ ratio: 1 });

  await fingers.drag(onFirstWeek, offset(onFirstWeek, 0, 300));
  await expectUnfolded(page);

  await page.mouse.move(onFirstWeek.x, onFirstWeek.y);
  await page.mouse.wheel(0, 300);
  await expectFoldedTo(page, [28, 29, 30]);

  await date(page, 'Tuesday 29 June').hover();
  await page.mouse.down();
  await page.mouse.move(95, onFirstWeek.y + 190, { steps: 12 });
  await page.mouse.up();
  await expectUnfolded(page);
  await expect(page).toHaveURL('/timeline/2027-06-01');
});

test('a date scrolls to its row past a page of 500 items, and another month starts open', async ({
  page,
  diary,
}) => {
  const fullPage = Array.from({ length: 500 }, (_, index) => ({ text: `note ${index}` }));
  await openJuly(diary, '/timeline/2027-07-17', { '2027-07-11': fullPage });

  await date(page, 'Sunday 11 July 2027, 500 items').tap();
  await expectFoldedTo(page, [5, 6, 7, 8, 9, 10, 11]);
  await expect(page.getByText('note 0')).toBeInViewport();
  expect(await page.getByText(/^note \d+$/).count()).toBeLessThan(150);

  await date(page, 'Wednesday 7 July').tap();
  await expect(row(page, '2027-07-07')).toBeInViewport({ ratio: 1 });
  await diary.press('Next month');
  await expect(page.getByText('August is still to come')).toBeVisible();
  await expectUnfolded(page);
});

test('a date that comes through a tab or Today is in sight, and the list keeps its place', async ({
  page,
  diary,
}) => {
  const everyDay = daysOfMonth('2027-07-01')
    .slice(0, 17)
    .map((day) => [day, [{ text: day }]]);
  await openJuly(diary, '/day/2027-07-17', Object.fromEntries(everyDay));
  const topOf = async (day) => (await row(page, day).boundingBox()).y;
  await diary.openView('Timeline');
  await expect(date(page, /17 July.*open/)).toBeVisible();
  await expect(row(page, '2027-07-01')).toBeInViewport();
  await expectUnfolded(page);

  await diary.press('Previous month');
  await expect(row(page, '2027-06-28')).toBeInViewport();
  await expectUnfolded(page);
  await diary.press('Today');
  await expectFoldedTo(page, [12, 13, 14, 15, 16, 17, 18]);
  await expect(row(page, '2027-07-17')).toBeInViewport({ ratio: 1 });

  await diary.openView('Week');
  await diary.press('Previous week');
  await diary.openView('Timeline');
  await expectFoldedTo(page, [5, 6, 7, 8, 9, 10, 11]);
  await expect(row(page, '2027-07-10')).toBeInViewport({ ratio: 1 });

  const place = await topOf('2027-07-13');
  await row(page, '2027-07-13').tap();
  await diary.openView('Timeline');
  await expect(page).toHaveURL('/timeline/2027-07-13');
  await row(page, '2027-07-13').hover();
  await page.mouse.wheel(0, 230);
  await expect.poll(() => topOf('2027-07-13')).toBeCloseTo(place - 230, -1);

  for (const screen of ['Settings', 'Search']) {
    await diary.press(screen);
    await expect(calendar(page)).toBeHidden();
    await diary.press('Back');
    await expect.poll(() => topOf('2027-07-13')).toBeCloseTo(place - 230, -1);
    await expectFoldedTo(page, [12, 13, 14, 15, 16, 17, 18]);
  }
});

test('the calendar stays half folded only while a finger holds the list', async ({
  page,
  diary,
  fingers,
}) => {
  await openJuly(diary, '/timeline/2027-07-17');
  await row(page, '2027-07-03').waitFor();
  async function dragAndHold(down) {
    await fingers.down(ON_THE_LIST);
    await fingers.moveTo([offset(ON_THE_LIST, 0, down)]);
    await page.waitForTimeout(400);
    await calendarHeight(page).toBeGreaterThan(100);
    await calendarHeight(page).toBeLessThan(240);
    await fingers.up();
  }
  await dragAndHold(-80);
  await expectFoldedTo(page, [1, 2, 3, 4]);
  await dragAndHold(80);
  await expectUnfolded(page);
});
