import { test as base, expect } from '@playwright/test';
import { Diary } from './diary';
import { Fingers } from './fingers';

const GL_DRIVER_NOISE = /GL Driver Message|GPU stall|software WebGL/;

/** Every test also fails on a console warning, a thrown error or a request off localhost. */
export const test = base.extend<{ diary: Diary; fingers: Fingers; faults: string[] }>({
  faults: [
    async ({ page, context }, provide) => {
      const faults: string[] = [];
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const serious = ['warning', 'error'].includes(message.type());
        if (serious && !GL_DRIVER_NOISE.test(message.text())) faults.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== 'localhost') faults.push(request.url());
      });
      // Against `npm run dev`, an edit must not reload the page in the middle of a test.
      if (process.env.STICKLEAF_URL) await context.routeWebSocket(/\/hot/, () => undefined);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  diary: ({ page }, provide) => provide(new Diary(page)),
  fingers: async ({ page }, provide) => provide(await Fingers.on(page)),
});

export { expect };
