import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findExecutable } from '../../executables';

/** The headless shell comes first because it opens a page about twice as fast. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable(...CHROMIUM_NAMES);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** The Playwright settings that the end-to-end tests and the screenshots share. */
export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // Each worker runs a browser and a dev server with its own connection pool.
  workers: 2,
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Text is drawn as on Android: unhinted Roboto.
      args: ['--disable-gpu', '--font-render-hinting=none', '--system-font-family=Roboto'],
    },
  },
};
