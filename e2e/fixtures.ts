import { test as base } from '@playwright/test';

import { setServerTime } from '../dev/testing/api/clock';
import { type AppFixtures, appFixtures } from '../dev/testing/browser/fixtures';
import { startDevServer, type TestServer } from '../dev/testing/devServer';

export { expect } from '@playwright/test';

/** Every test starts at this time, a Tuesday noon, on the server and on its phones. */
const TEST_START_TIME = new Date('2027-01-12T12:00:00+01:00');

export const test = base
  .extend<{ server: TestServer }, { workerServer: TestServer }>({
    // A worker runs one test at a time, so a test may move its server's clock.
    workerServer: [
      async ({}, use) => {
        const server = await startDevServer({ startTime: TEST_START_TIME });
        await use(server);
        await server.stop();
      },
      { scope: 'worker' },
    ],

    server: async ({ workerServer }, use) => {
      await setServerTime(workerServer, TEST_START_TIME);
      await use(workerServer);
    },
  })
  .extend<AppFixtures>(appFixtures);
