import type { AxiosError } from 'axios';

import { type Client, createClient } from '../../../mobile/src/api/generated/client';
import type { TestServer } from '../devServer';

/** Returns a client for the generated API functions. Its errors include the response body. */
export function createApiClient(server: TestServer, token?: string): Client {
  const client = createClient({ baseURL: server.baseUrl, proxy: false, throwOnError: true });
  if (token) client.setConfig({ headers: { Authorization: `Bearer ${token}` } });

  client.instance.interceptors.response.use(undefined, (error: AxiosError) => {
    const responseBody = JSON.stringify(error.response?.data);
    error.message += ` (${error.config?.method} ${error.config?.url}: ${responseBody})`;
    throw error;
  });
  return client;
}
