import { writeFileSync } from 'node:fs';
import { colors } from '@stickleaf/tokens';
import sharp from 'sharp';
import { photoFixture } from './support/diary';
import { centreOf, offset } from './support/fingers';
import { storedFiles } from './support/stored-files';
import { expect, test } from './support/test';

const COFFEE = photoFixture('coffee.jpg');

const preview = (page) => page.getByTestId('sticker-preview').locator('img');
const heading = (page, name) => page.getByRole('heading', { name });

const pngsIn = async (page) =>
  (await storedFiles(page, 'files')).filter(({ name }) => name.endsWith('.png'));

async function shownPng(page) {
  await page.getByTestId('sticker-preview').waitFor();
  await expect(preview(page)).toHaveCount(1);
  const bytes = await preview(page).evaluate(
    async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()),
  );
  return Buffer.from(bytes);
}

/** Where the canvas's middle row has pixels that pass this test, in points. */
async function spanOn(canvas, passes) {
  const shot = sharp(await canvas.screenshot({ scale: 'css' })).removeAlpha();
  const { data, info } = await shot.raw().toBuffer({ resolveWithObject: true });
  let [left, right] = [info.width, 0];
  const row = (info.height >> 1) * info.width;
  for (let x = 0; x < info.width; x++) {
    if (passes(data.subarray((row + x) * 3, (row + x + 1) * 3))) {
      [left, right] = [Math.min(left, x), x + 1];
    }
  }
  return { left, width: right - left };
}

async function pick(diary, file) {
  await diary.start();
  await diary.press('Add sticker');
  await diary.pickPhoto(file);
}

test('touch-ups can be undone, are not lost unasked, and are saved once, as shown', async ({
  page,
  diary,
  fingers,
}) => {
  await pick(diary, COFFEE);
  await diary.press('Touch up');
  const middle = await centreOf(page.getByTestId('photo-canvas'));

  await fingers.tap(offset(middle, 0, -40));
  await diary.press('Undo');
  await expect(diary.button('Undo')).toBeDisabled();

  // Two fingers zoom in three times, and paint nothing.
  await page.getByRole('radio', { name: 'Erase' }).click();
  await fingers.down(offset(middle, -30, 0), offset(middle, 30, 0));
  await fingers.moveTo([offset(middle, -90, 0), offset(middle, 90, 0)], 3);
  await fingers.up();
  await fingers.drag(offset(middle, -60, 60), offset(middle, 60, 60), 3);
  await diary.press('Undo');
  await expect(diary.button('Undo')).toBeDisabled();
  await diary.press('Redo');

  await diary.press('Cancel');
  await diary.press('Keep');
  await diary.press('Done');
  await diary.press('Retry');
  await diary.press('Keep');

  // At that zoom the stroke is a sixth of the cup's width. Too thin for a hole, it shows as white.
  const shown = await shownPng(page);
  const { width, height } = await sharp(shown).metadata();
  const inner = { left: width >> 2, top: height >> 1, width: width >> 1, height: height >> 2 };
  const white = await sharp(shown).extract(inner).removeAlpha().median(7).threshold(255).toBuffer();
  const { info: stroke } = await sharp(white).trim().toBuffer({ resolveWithObject: true });
  expect(stroke.width / width).toBeCloseTo(1 / 6, 1);

  await diary.button('Use sticker').dblclick();
  await expect(diary.placements).toHaveCount(1);
  await expect.poll(() => storedFiles(page, 'scratch')).toEqual([]);
  const saved = await pngsIn(page);
  expect(saved.map(({ bytes }) => bytes.equals(shown)).sort()).toEqual([false, true]);
});

test('Touch up opens on the subject, a drag pans, and the wheel zooms out to the whole photo', async ({
  page,
  diary,
  fingers,
}, testInfo) => {
  const file = testInfo.outputPath('disc.png');
  const disc =
    '<svg width="1000" height="600"><circle cx="600" cy="300" r="100" fill="red"/></svg>';
  await sharp(Buffer.from(disc)).flatten({ background: '#208060' }).toFile(file);
  await pick(diary, file);
  await diary.press('Touch up');
  const canvas = page.getByTestId('photo-canvas');
  const paper = Buffer.from(colors.page.slice(1), 'hex');
  const subject = () => spanOn(canvas, ([red, green]) => red > 200 && green < 60);
  const photo = () => spanOn(canvas, (pixel) => !pixel.equals(paper));
  const withinMargins = { left: 28, width: 390 - 2 * 28 };
  await expect.poll(async () => (await subject()).width).toBeGreaterThan(150);
  expect(await photo()).toEqual(withinMargins);

  const { left } = await subject();
  const middle = await centreOf(canvas);
  await fingers.drag(offset(middle, 120, 0), offset(middle, 60, 0), 2);
  await expect.poll(async () => (await subject()).left).toBe(left - 60);
  await fingers.tap({ x: 10, y: middle.y });

  await canvas.hover();
  await page.mouse.wheel(0, 3000);
  await expect.poll(async () => (await subject()).width).toBeLessThan(70);
  expect(await photo()).toEqual(withinMargins);
  await expect(diary.button('Undo')).toBeDisabled();

  // A tap that wobbles is still a tap.
  await fingers.drag(offset(middle, -100, 0), offset(middle, -92, 0), 2);
  await expect(diary.button('Undo')).toBeEnabled();
});

test('Choose subject is offered after "No subject found", and cuts what is in the box', async ({
  page,
  diary,
  fingers,
}) => {
  await pick(diary, photoFixture('wall.jpg'));
  await heading(page, 'No subject found').waitFor();
  await diary.press('Choose subject');
  const middle = await centreOf(page.getByTestId('photo-canvas'));
  await fingers.tap(middle);
  await expect(page.getByText('Drag from one corner')).toBeVisible();
  await diary.press('Cancel');

  await diary.pickPhoto(COFFEE, 'Retry');
  await expect(diary.button('Undo')).toBeHidden();
  const cupAndSaucer = await sharp(await shownPng(page)).metadata();
  await diary.press('Choose subject');
  await page.getByTestId('photo-canvas').hover();
  await page.mouse.move(middle.x - 95, middle.y - 125);
  await page.mouse.down();
  await page.mouse.move(middle.x + 85, middle.y - 10, { steps: 3 });
  await page.mouse.up();
  const rim = await sharp(await shownPng(page)).metadata();
  expect(cupAndSaucer.width / cupAndSaucer.height).toBeLessThan(1.2);
  expect(rim.width / rim.height).toBeGreaterThan(1.25);

  await diary.press('Undo');
  const restored = await sharp(await shownPng(page)).metadata();
  expect(restored.width / restored.height).toBeLessThan(1.2);
});

test('a file that can’t be decoded says so, saves nothing, and Retry works', async ({
  page,
  diary,
}, testInfo) => {
  const damaged = testInfo.outputPath('damaged.jpg');
  writeFileSync(damaged, 'not a photo');
  await pick(diary, damaged);
  await expect(heading(page, 'This photo can’t be read')).toBeVisible();
  await expect(diary.button('Use whole photo')).toBeHidden();

  // The longest message of all, at 200% on the smallest phone.
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByText(/can’t be read|is damaged|^Retry$/).evaluateAll((texts) => {
    for (const text of texts) text.style.zoom = 2;
  });
  await expect(diary.button('Retry')).toBeInViewport({ ratio: 1 });

  await diary.pickPhoto(COFFEE, 'Retry');
  await expect(diary.button('Use whole photo')).toBeEnabled();
  await diary.press('Cancel');
  await expect.poll(() => storedFiles(page, 'scratch')).toEqual([]);
  expect(await pngsIn(page)).toEqual([]);
});

test('a model that fails to load offers the whole photo, and the next photo tries again', async ({
  page,
  diary,
}) => {
  await page.route(/\.onnx/, (route) => route.fulfill({ body: 'not a model' }));
  await pick(diary, COFFEE);
  await expect(heading(page, 'The cutout didn’t work')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(diary.button('Use whole photo')).toBeEnabled();

  await page.unrouteAll();
  await diary.pickPhoto(COFFEE, 'Retry');
  await diary.press('Use sticker');
  await expect(diary.placements).toHaveCount(1);
});

test('a slow model shows progress on the photo, and can be cancelled', async ({ page, diary }) => {
  await page.route(/\.onnx/, () => undefined);
  await pick(diary, COFFEE);
  await expect(page.getByRole('progressbar', { name: 'Finding the subject' })).toBeVisible();
  await expect(diary.button('Use sticker')).toBeDisabled();
  await expect(diary.button('Use whole photo')).toBeEnabled();
  await diary.press('Cancel');
  await expect(page.getByRole('dialog', { name: 'New sticker' })).toBeHidden();
  await expect.poll(() => storedFiles(page, 'scratch')).toEqual([]);
});
