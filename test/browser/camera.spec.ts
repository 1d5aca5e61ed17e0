import { expectAccessible } from './support/access';
import { launchOptions } from './support/chromium';
import { expect, test } from './support/test';

const options = launchOptions();
test.use({
  launchOptions: { ...options, args: [...options.args, '--use-fake-device-for-media-stream'] },
});

async function openCamera(diary) {
  await diary.start();
  await diary.press('Add sticker');
  await diary.press('Camera');
}

async function livePicture(page) {
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  return video;
}

test('Open Settings says how to allow the camera, and Cancel returns to the tray', async ({
  page,
  context,
  diary,
}) => {
  await openCamera(diary);
  await diary.press('Open Settings');
  await expect(page.getByText('Allow the camera in your browser')).toBeVisible();
  await diary.press('OK');
  await diary.press('Cancel');

  await context.grantPermissions(['camera']);
  await diary.press('Camera');
  await expect(diary.button('Take photo')).toBeEnabled();
});

test('a denied camera keeps its buttons in sight with large text', async ({ page, diary }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCamera(diary);
  await diary.button('Open Settings').waitFor();
  await page.addStyleTag({ content: '[dir=auto] { zoom: 2 }' });
  for (const name of ['Open Settings', 'Library']) {
    await expect(diary.button(name)).toBeInViewport({ ratio: 1 });
  }
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('a photo becomes a sticker, and Retry returns to the camera', async ({ page, diary }) => {
    await openCamera(diary);
    const stream = await (await livePicture(page)).evaluateHandle((video) => video.srcObject);
    await expectAccessible(page, 'the live camera');
    await diary.press('Take photo');
    await expect(diary.button('Use whole photo')).toBeVisible();
    expect(await stream.evaluate(({ active }) => active)).toBe(false);

    await diary.press('Retry');
    await livePicture(page);
    await diary.press('Cancel');
    await diary.press('Use whole photo');
    await expect(diary.placements).toHaveCount(1);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
