import { rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { QUARTER_COLOURS, quarters, readQuarters } from '../fixtures/formats/quarters';
import { photoFixture } from './support/diary';
import { storedFiles } from './support/stored-files';
import { expect, test } from './support/test';

/** Reading Display P3 as sRGB is off by 18 or more. */
const COLOUR_TOLERANCE = 10;

async function wholePhotoSticker(diary, file) {
  await diary.makeSticker(file, 'Use whole photo');
  const files = await storedFiles(diary.page, 'files');
  return files.findLast(({ name }) => /(?<!\.thumb)\.png$/.test(name)).bytes;
}

async function saved(name, image) {
  const file = test.info().outputPath(name);
  await image.toFile(file);
  return file;
}

async function expectQuarters(sticker, name) {
  const found = await readQuarters(sticker);
  const errors = QUARTER_COLOURS.flatMap((colour, quarter) =>
    colour.map((value, channel) => Math.abs(value - found[quarter][channel])),
  );
  expect(Math.max(...errors), name).toBeLessThanOrEqual(COLOUR_TOLERANCE);
  const { width, height } = await sharp(sticker).metadata();
  expect(height, name).toBeGreaterThan(width);
}

test('a turned, mirrored or wide-gamut photo gives an upright sRGB sticker', async ({ diary }) => {
  const photos = {
    'orientation-6.jpg': sharp(await quarters().png().toBuffer())
      .rotate(270)
      .withMetadata({ orientation: 6 }),
    'orientation-2-p3.jpg': quarters().flop().withMetadata({ orientation: 2 }).withIccProfile('p3'),
    'sixteen-bit.png': quarters().toColourspace('rgb16'),
  };
  await diary.start();
  for (const [name, image] of Object.entries(photos)) {
    await expectQuarters(await wholePhotoSticker(diary, await saved(name, image)), name);
  }
});

test('a HEIC gives an upright sRGB sticker, and only then is its decoder loaded', async ({
  page,
  diary,
}) => {
  const decoderRequests = [];
  page.on('request', (request) => /heic-to/.test(request.url()) && decoderRequests.push(request));
  await diary.start();
  await expectQuarters(await wholePhotoSticker(diary, await saved('a.avif', quarters())), 'AVIF');
  expect(decoderRequests).toHaveLength(0);

  const heic = path.join(__dirname, '../fixtures/formats/quarters.heic');
  await expectQuarters(await wholePhotoSticker(diary, heic), 'HEIC');
  expect(decoderRequests).toHaveLength(1);
});

test('an 8,000 × 16,000 photo gives a sticker of at most 1024 px', async ({ diary }) => {
  const file = await saved('huge.jpg', quarters(8000, 16_000).jpeg({ optimiseCoding: false }));
  await diary.start();
  const sticker = await wholePhotoSticker(diary, file);
  await expectQuarters(sticker, 'huge');
  const { height } = await sharp(sticker).metadata();
  expect(height).toBeGreaterThan(1000);
  expect(height).toBeLessThanOrEqual(1024);
});

test('a photo over 250 megapixels or 100 MB is refused, and Retry takes another', async ({
  page,
  diary,
}) => {
  // Only a header, so a decoder would call it unreadable instead.
  const tooManyPixels = test.info().outputPath('vast.png');
  const header = (await quarters().png().toBuffer()).subarray(0, 33);
  for (const sideAt of [16, 20]) header.writeUInt32BE(16_000, sideAt);
  await writeFile(tooManyPixels, header);
  const tooManyBytes = await saved('heavy.jpg', quarters());
  await truncate(tooManyBytes, 100_000_001);
  const refusal = page.getByText('This photo is too large');

  await diary.start();
  await diary.press('Add sticker');
  await diary.pickPhoto(tooManyPixels);
  await expect(refusal).toBeVisible();
  await diary.pickPhoto(photoFixture('wall.jpg'), 'Retry');
  await expect(diary.button('Use whole photo')).toBeVisible();
  await diary.pickPhoto(tooManyBytes, 'Retry');
  await expect(refusal).toBeVisible();
  await expect(diary.button('Use whole photo')).toBeHidden();
});

test('backing out of the picker loses nothing, and Cancel leaves no copy', async ({
  page,
  diary,
}) => {
  async function backOutOf(buttonName) {
    const chooser = page.waitForEvent('filechooser');
    await diary.press(buttonName);
    await (await chooser).element().dispatchEvent('cancel');
  }
  await diary.start();
  await diary.press('Add sticker');
  await backOutOf('Library');
  await diary.pickPhoto(photoFixture('coffee.jpg'));
  await expect(diary.button('Use sticker')).toBeEnabled();
  await backOutOf('Retry');
  await expect(diary.button('Use sticker')).toBeEnabled();

  expect(await storedFiles(page, 'scratch')).not.toHaveLength(0);
  await diary.press('Cancel');
  await expect.poll(() => storedFiles(page, 'scratch')).toHaveLength(0);
  await expect(diary.placements).toHaveCount(0);
});

test('a sticker outlives its photo, and a launch clears what a stopped flow left', async ({
  page,
  diary,
}) => {
  const tagged = quarters().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  });
  const file = await saved('tagged.jpg', tagged);
  await diary.start();
  const sticker = await wholePhotoSticker(diary, file);
  expect((await sharp(sticker).metadata()).exif).toBeUndefined();
  await expect.poll(() => storedFiles(page, 'scratch')).toHaveLength(0);

  await diary.press('Add sticker');
  await diary.pickPhoto(file);
  await expect.poll(() => storedFiles(page, 'scratch')).not.toHaveLength(0);
  await rm(file);
  await diary.relaunch();

  await expect.poll(() => storedFiles(page, 'scratch')).toHaveLength(0);
  await expect(async () => expectQuarters(await diary.placements.screenshot(), 'page')).toPass();
});
