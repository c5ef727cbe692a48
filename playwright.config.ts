import { defineConfig } from '@playwright/test';

import { baseConfig } from './dev/testing/browser/baseConfig';

export default defineConfig(baseConfig, { testDir: 'e2e', outputDir: 'test-results/e2e' });
