import { setServerTime } from '../../../dev/testing/api/clock';
import { type DevServer, startDevServer, type TestServer } from '../../../dev/testing/devServer';

/** A Tuesday. */
const START_TIME = new Date('2027-01-12T12:00:00Z');

/**
 * Gives the test file its own server, whose clock is reset to START_TIME before each test and may
 * be moved by it. The returned `baseUrl` is set before the first test.
 */
export function setUpIsolatedServer(): TestServer {
  const server = { baseUrl: '' };
  let devServer: DevServer;

  beforeAll(async () => {
    devServer = await startDevServer({ startTime: START_TIME });
    server.baseUrl = devServer.baseUrl;
  });
  beforeEach(() => setServerTime(server, START_TIME));
  afterAll(() => devServer.stop());

  return server;
}
