import { randomBytes } from 'node:crypto';

import * as api from '../../../mobile/src/api/generated';
import type { Client } from '../../../mobile/src/api/generated/client';
import type { TestServer } from '../devServer';
import { createApiClient } from './client';
import { waitForLoginCode } from './emails';

export interface TestUser {
  id: string;
  email: string;
  password: string;
  token: string;
  user: api.User;
  /** Pass it as `client` to call any generated API function as this user. */
  client: Client;
  server: TestServer;
}

export interface UserOptions extends Partial<api.SignUpRequest> {
  /** The default is true. */
  isEmailVerified?: boolean;
}

export async function logIn(server: TestServer, credentials: api.LogInRequest): Promise<TestUser> {
  const { data } = await api.logIn({ client: createApiClient(server), body: credentials });
  const client = createApiClient(server, data.token);
  return { ...credentials, id: data.user.id, token: data.token, user: data.user, client, server };
}

async function verifyEmail(server: TestServer, email: string, token: string): Promise<void> {
  const client = createApiClient(server, token);
  await api.requestLoginCode({ client, body: { email } });
  const code = await waitForLoginCode(server, email);
  await api.verifyLoginCode({ client, body: { email, code } });
}

/** Signs up a user with a unique email, and signs them in by password. */
export async function createUser(server: TestServer, options: UserOptions = {}): Promise<TestUser> {
  const {
    isEmailVerified = true,
    email = `user-${randomBytes(5).toString('hex')}@example.com`,
    password = 'correct horse battery',
    ...fields
  } = options;
  const { data } = await api.signUp({
    client: createApiClient(server),
    body: { email, password, display_name: 'Alex Kim', ...fields },
  });
  if (isEmailVerified) await verifyEmail(server, email, data.token);
  return logIn(server, { email, password });
}
