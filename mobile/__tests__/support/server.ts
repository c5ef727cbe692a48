import type { TestServer } from '../../../dev/testing/devServer';

/** The shared dev server. A test that sets the server's clock starts its own with startDevServer. */
export const server: TestServer = { baseUrl: String(process.env.TEST_API_BASE_URL) };
