import { defineConfig } from '@playwright/test';
import { launchOptions, phoneContext } from './test/browser/support/chromium';

const PORT = 4317;
/** Set this to test a running `npm run dev` instead of the export in dist/preview. */
const runningUrl = process.env.STICKLEAF_URL;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  outputDir: 'test-results/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: [['list'], ['json', { outputFile: 'test-results/playwright.json' }]],
  use: {
    ...phoneContext,
    baseURL: runningUrl ?? `http://localhost:${PORT}`,
    launchOptions: launchOptions(),
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningUrl ? undefined : { command: `npm run preview -- ${PORT}`, port: PORT },
});
