import { colors } from '@stickleaf/tokens';
import { openJuly } from '../seeding/july-journal';
import { centreOf, offset } from './support/fingers';
import { shareOfColour } from './support/pixels';
import { NEW_STICKER, PAGE_CENTRE as CENTRE, poseOf } from './support/poses';
import { expect, test } from './support/test';

test.describe('one sticker on today’s page', () => {
  test.beforeEach(async ({ diary }) => {
    await openJuly(diary, '/', { '2027-07-17': [] });
    await diary.placeFromTray(4);
    await expect.poll(() => poseOf(diary.placements)).toEqual(NEW_STICKER);
  });

  test('lifting a finger makes no jump, and the next launch goes on from there', async ({
    diary,
    fingers,
  }) => {
    await fingers.down(offset(CENTRE, -30, 0), offset(CENTRE, 30, 0));
    await fingers.moveTo([offset(CENTRE, 0, -60), offset(CENTRE, 0, 60)]);
    await fingers.lift(0);
    await fingers.moveTo([offset(CENTRE, 20, 50)]);
    await fingers.up();
    const saved = { ...offset(CENTRE, 20, -10), side: 328, degrees: 90 };
    await expect.poll(() => poseOf(diary.placements)).toEqual(saved);

    await diary.relaunch();
    await expect.poll(() => shareOfColour(diary.placements, colors.dieCut)).toBeGreaterThan(0.03);
    await fingers.down(offset(saved, -60, 0), offset(saved, 60, 0));
    await fingers.moveTo([offset(saved, -30, 0), offset(saved, 30, 0)]);
    await fingers.up();
    await expect.poll(() => poseOf(diary.placements)).toEqual({ ...saved, side: 164 });
  });

  test('a drag is drawn at once, written only on release, and is one undo step', async ({
    diary,
    fingers,
    page,
  }) => {
    await diary.relaunch();
    await diary.placements.waitFor();
    const pageWrites = await page.evaluateHandle(() => {
      const keys = [];
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (value, key) {
        if (String(key).includes('2027-07-17')) keys.push(key);
        return put.call(this, value, key);
      };
      return keys;
    });

    await fingers.down(CENTRE);
    await fingers.moveTo([offset(CENTRE, 0, -200)], 12);
    await expect.poll(() => shareOfColour(diary.placements, colors.page)).toBeGreaterThan(0.95);
    expect(await pageWrites.jsonValue()).toEqual([]);
    await fingers.up();
    await expect.poll(() => pageWrites.jsonValue()).not.toEqual([]);

    await diary.press('Undo');
    await expect.poll(() => poseOf(diary.placements)).toEqual(NEW_STICKER);
    await expect(diary.button('Undo')).toBeDisabled();
    await diary.press('Redo');
    await expect.poll(() => poseOf(diary.placements)).toMatchObject(offset(CENTRE, 0, -200));
  });

  test('a mouse scales and turns it by the handle, and keys nudge it', async ({ diary, page }) => {
    const handle = await centreOf(page.getByTestId('corner-handle'));
    await page.mouse.move(handle.x, handle.y);
    await page.mouse.down();
    const turned = offset(CENTRE, (CENTRE.y - handle.y) / 2, (handle.x - CENTRE.x) / 2);
    await page.mouse.move(turned.x, turned.y, { steps: 4 });
    await page.mouse.up();
    await expect.poll(() => poseOf(diary.placements)).toEqual({ ...CENTRE, side: 82, degrees: 90 });

    for (const key of ['ArrowRight', '+', ']']) await diary.placements.press(key);
    const nudged = { ...offset(CENTRE, 20, 0), side: 98, degrees: 105 };
    await expect.poll(() => poseOf(diary.placements)).toEqual(nudged);
  });

  test('a tap through a clear corner selects what shows, and paper deselects', async ({
    diary,
    fingers,
  }) => {
    const box = (await diary.placements.boundingBox())!;
    const corner = { x: box.x + 8, y: box.y + 8 };
    await fingers.drag(CENTRE, corner);
    await diary.placeFromTray(4);
    await expect(diary.placements.nth(1)).toHaveAttribute('aria-pressed', 'true');

    await fingers.tap(corner);
    await expect(diary.placements.first()).toHaveAttribute('aria-pressed', 'true');
    await fingers.tap({ x: 360, y: 240 });
    await expect(diary.button('Remove from page')).toBeHidden();
  });

  test('removing it from the page can be undone, and keeps it in the tray', async ({
    diary,
    page,
  }) => {
    await diary.press('Remove from page');
    await expect(diary.placements).toHaveCount(0);
    await diary.press('Undo');
    await diary.placements.click();
    await diary.press('Remove from page');
    await diary.press('Add sticker');
    await expect(page.getByTestId('tray-sticker')).toHaveCount(5);
  });
});

test('on a crowded page the held item is drawn under the finger', async ({
  diary,
  fingers,
  page,
}) => {
  const crowd = Array.from({ length: 30 }, (_, index) => ({
    text: `${index}`,
    x: index / 30,
    y: 0.7,
  }));
  const violet = { text: 'mine', fontId: 'plain', colorHex: '#6A45A0', scale: 2 } as const;
  await openJuly(diary, '/', { '2027-07-17': [violet, ...crowd] });
  const violetOver = (locator) => expect.poll(() => shareOfColour(locator, violet.colorHex));
  await violetOver(diary.button('mine')).toBeGreaterThan(0.05);
  await fingers.down(CENTRE);
  await fingers.moveTo([offset(CENTRE, 0, -180)]);
  await violetOver(diary.button('mine')).toBe(0);
  await violetOver(page.locator('body')).toBeGreaterThan(0.002);
});

test('the bar takes no tap that was meant for the item beneath it', async ({ diary, fingers }) => {
  await openJuly(diary, '/', {
    '2027-07-17': [{ text: 'wall to wall '.repeat(4).trim(), fontId: 'type', scale: 4, y: 0.49 }],
  });
  await diary.placements.waitFor();
  await fingers.tap({ x: 300, y: 645 });
  await diary.press('Edit text');
  await expect(diary.placements).toHaveCount(1);
});

test('layers swap with their neighbour, and stop at the top and bottom', async ({
  diary,
  page,
}) => {
  const notes = ['one', 'two', 'three'].map((text, index) => ({ text, y: 0.3 + index / 8 }));
  await openJuly(diary, '/', { '2027-07-17': notes });
  const order = () => diary.placements.evaluateAll((all) => all.map((each) => each.ariaLabel));

  await diary.press('one');
  await expect(diary.button('Send back')).toBeDisabled();
  await diary.press('Bring forward');
  await expect(page.getByText('Layer 2 of 3')).toBeVisible();
  await expect.poll(order).toEqual(['two', 'one', 'three']);
  await diary.press('Bring forward');
  await expect(page.getByText('Week cover')).toBeVisible();
  await expect(diary.button('Bring forward')).toBeDisabled();
  await diary.press('Send back');

  await diary.relaunch();
  await expect.poll(order).toEqual(['two', 'one', 'three']);
});
