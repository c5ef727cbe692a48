import * as api from '../../../mobile/src/api/generated';
import { createApiClient } from './client';
import type { TestGym } from './gyms';
import { joinGym, type TestMember } from './members';
import { createUser, type TestUser } from './users';

export interface TestFamily {
  guardian: TestUser;
  emma: TestMember;
  theo: TestMember;
}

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

/** Creates Julia Brandt, who is not a member of `gym`, and her two children, who are. */
export async function addFamily(gym: TestGym): Promise<TestFamily> {
  const guardian = await createUser(gym.admin.server, { display_name: 'Julia Brandt' });
  const emma = await joinGym(await addChild(guardian, 'Emma Brandt'), gym);
  const theo = await joinGym(await addChild(guardian, 'Theo Brandt'), gym);
  return { guardian, emma, theo };
}
