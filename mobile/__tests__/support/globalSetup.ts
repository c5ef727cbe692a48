import { buildDevServer, startDevServer, type DevServer } from '../../../dev/testing/devServer';

declare global {
  var devServer: DevServer | undefined;
}

/** Starts the one dev server that all test files share. */
export default async function startTestServer(): Promise<void> {
  buildDevServer();
  globalThis.devServer = await startDevServer();
  process.env.TEST_API_BASE_URL = globalThis.devServer.baseUrl;
}
