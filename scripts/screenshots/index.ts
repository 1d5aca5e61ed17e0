import { chromium, type Page } from '@playwright/test';
import type { Point } from '@stickleaf/types';
import { servePreview } from '../../dev/preview-server';
import { launchOptions, phoneContext } from '../../test/browser/support/chromium';
import { Diary, photoFixture } from '../../test/browser/support/diary';
import { Fingers, offset } from '../../test/browser/support/fingers';
import { PAGE_CENTRE } from '../../test/browser/support/poses';
import { saveStrip } from './strip';

const DESK = { width: 1000, height: 900 };

async function onceStill(page: Page, settleMs = 1500): Promise<Buffer> {
  await page.waitForTimeout(settleMs);
  return page.screenshot();
}

/** Pinches the new item, which lies selected at the centre, to where it belongs. */
async function arrange(page: Page, to: Point, scale: number, tilt: number): Promise<void> {
  const fingers = await Fingers.on(page);
  await page.waitForTimeout(500);
  await fingers.down(offset(PAGE_CENTRE, -20, 0), offset(PAGE_CENTRE, 20, 0));
  await fingers.moveTo([offset(to, -20 * scale, -tilt), offset(to, 20 * scale, tilt)]);
  await fingers.up();
}

async function makeAPage(diary: Diary): Promise<Buffer[]> {
  const { page } = diary;
  await diary.press('Add sticker');
  const tray = await onceStill(page);
  await diary.pickPhoto(photoFixture('coffee.jpg'));
  await page.getByTestId('sticker-preview').waitFor();
  const preview = await onceStill(page);
  await diary.press('Use sticker');
  await diary.button('Remove from page').waitFor();
  await arrange(page, { x: 125, y: 290 }, 1.25, -2);
  await diary.placeFromTray(1);
  await arrange(page, { x: 290, y: 420 }, 1.1, 3);
  await diary.placeFromTray(3);
  await arrange(page, { x: 115, y: 510 }, 1.05, -2);
  await diary.addNote('slow Saturday, second coffee', 'Red');
  await arrange(page, { x: 195, y: 650 }, 1, -1);
  await page.touchscreen.tap(360, 280);
  return [tray, preview, await onceStill(page)];
}

async function lookBack(diary: Diary): Promise<Buffer[]> {
  const views: Buffer[] = [];
  for (const view of ['Week', 'Month', 'Timeline'] as const) {
    await diary.openView(view);
    views.push(await onceStill(diary.page, 6000));
  }
  return views;
}

async function main(): Promise<void> {
  const { server, url } = await servePreview();
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ ...phoneContext, baseURL: url, deviceScaleFactor: 2 });
  const diary = new Diary(page);
  await diary.setTime('2027-07-30T18:00-04:00');
  await page.goto('/');
  await diary.button('Start').waitFor();
  const welcome = await onceStill(page);
  await diary.press('Start');

  await page.setViewportSize(DESK);
  await Promise.all([page.waitForEvent('load', { timeout: 0 }), diary.press('Add a sample month')]);
  await page.setViewportSize(phoneContext.viewport);
  await diary.setTime('2027-07-31T09:14-04:00');
  await page.goto('/');

  await saveStrip([welcome, ...(await makeAPage(diary))], 'docs/pictures/making.webp');
  const views = await lookBack(diary);
  await diary.press('Settings');
  await saveStrip([...views, await onceStill(page)], 'docs/pictures/looking-back.webp');
  await browser.close();
  server.close();
}

void main();
