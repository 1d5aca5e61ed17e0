import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  // Skia needs WebGL, which a machine with no GPU draws in software.
  return { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}

export const phoneContext = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;
