import * as api from '../../../mobile/src/api/generated';
import { createApiClient } from './client';
import type { TestUser } from './users';

/** Creates a child profile. The result acts for it, and can be passed to the other API helpers. */
export async function addChild(guardian: TestUser, displayName: string): Promise<TestUser> {
  const { data: child } = await api.createChildProfile({
    client: guardian.client,
    body: { display_name: displayName },
  });
  const client = createApiClient(guardian.server, guardian.token);
  client.setConfig({ headers: { 'X-Profile-Id': child.id } });
  return { ...guardian, id: child.id, client };
}
