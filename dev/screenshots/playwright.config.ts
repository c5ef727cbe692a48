import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../paths';
import { baseConfig } from '../testing/browser/baseConfig';
import type { AppFixtures } from '../testing/browser/fixtures';

export default defineConfig<AppFixtures>(baseConfig, {
  testDir: 'scenarios',
  testMatch: '*.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', 'screenshots'),
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'dark' },
    { name: 'light', use: { appearance: 'light' } },
    {
      name: 'de-small',
      use: {
        locale: 'de-DE',
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
      },
    },
  ],
});
