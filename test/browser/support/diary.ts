import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';

export const photoFixture = (name: string): string =>
  path.join(__dirname, '../../fixtures/photos', name);

/** The app as its user sees it. */
export class Diary {
  readonly placements: Locator;
  readonly title: Locator;

  constructor(readonly page: Page) {
    this.placements = page.getByTestId('placement');
    this.title = page.getByTestId('day-title');
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async press(name: string): Promise<void> {
    await this.button(name).click();
  }

  async openView(name: 'Day' | 'Week' | 'Month' | 'Timeline'): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Sets the wall clock, which goes on running, and leaves timers and frames alone. */
  async setTime(isoTime: string): Promise<void> {
    const script = `{
      window.clockShift = ${Date.parse(isoTime) - Date.now()};
      const Real = (window.RealDate ??= Date);
      window.Date = class extends Real {
        constructor(...parts) { super(...(parts.length ? parts : [Date.now()])); }
        static now() { return Real.now() + window.clockShift; }
      };
      void 0;
    }`;
    await this.page.addInitScript(script);
    await this.page.evaluate(script);
  }

  /** A first launch, through Welcome. */
  async start(route = '/'): Promise<void> {
    await this.page.goto(route);
    await this.press('Start');
    await expect(this.button('Start')).toBeHidden();
  }

  /** Waits for the writes under way, then closes the app and opens it again. */
  async relaunch(route = this.page.url()): Promise<void> {
    await this.page.waitForTimeout(500);
    await this.page.goto(route);
  }

  async pickPhoto(file: string, buttonName = 'Library'): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await chooser).setFiles(file);
  }

  async makeSticker(file: string, buttonName = 'Use sticker'): Promise<void> {
    const count = await this.placements.count();
    await this.press('Add sticker');
    await this.pickPhoto(file);
    await this.press(buttonName);
    await expect(this.placements).toHaveCount(count + 1);
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async placeFromTray(index = 0): Promise<void> {
    await this.press('Add sticker');
    await this.page.getByTestId('tray-sticker').nth(index).click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async addNote(text: string, ...choices: string[]): Promise<void> {
    await this.press('Add text');
    await this.page.getByRole('textbox', { name: 'Sticker text' }).fill(text);
    for (const name of choices) await this.page.getByRole('radio', { name, exact: true }).click();
    await this.press('Done');
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }
}
