import { test as base } from '@playwright/test';

import { i18n } from '../../mobile/src/i18n/i18n';
import { matchLanguage } from '../../mobile/src/i18n/languages';
import { setServerTime } from '../testing/api/clock';
import { type AppFixtures, appFixtures } from '../testing/browser/fixtures';
import { type DevServer, startDevServer, type TestServer } from '../testing/devServer';
import { type DemoData, loadDemoData } from './demoData';

export { expect } from '@playwright/test';
export { captureScreen } from './capture';

/** A Tuesday afternoon at the demo gym, before the evening classes. */
const SCREENSHOT_TIME = new Date('2027-01-12T16:20:00+01:00');

interface ScenarioFixtures {
  server: TestServer;
  demo: DemoData;
  /** Translates "namespace:key" into the variant's language. */
  t: ReturnType<typeof i18n.getFixedT>;
}

export const test = base
  .extend<ScenarioFixtures, { getServerForFile: (file: string) => Promise<TestServer> }>({
    // Each file gets fresh demo data, so that its writes do not show in another file's pictures.
    getServerForFile: [
      async ({}, use) => {
        let current: { file: string; server: DevServer } | undefined;
        await use(async (file) => {
          if (current?.file !== file) {
            await current?.server.stop();
            const server = await startDevServer({ hasDemoData: true, startTime: SCREENSHOT_TIME });
            current = { file, server };
          }
          return current.server;
        });
        await current?.server.stop();
      },
      { scope: 'worker' },
    ],

    server: async ({ getServerForFile }, use, { file }) => {
      const server = await getServerForFile(file);
      await setServerTime(server, SCREENSHOT_TIME);
      await use(server);
    },

    demo: async ({ server }, use) => use(await loadDemoData(server)),
    t: ({ locale }, use) => use(i18n.getFixedT(matchLanguage([locale ?? 'en']))),
  })
  .extend<AppFixtures>(appFixtures);
