import { listMyMemberships } from '../../mobile/src/api/generated';
import type { TestGym } from '../testing/api/gyms';
import { logIn, type TestUser } from '../testing/api/users';
import type { TestServer } from '../testing/devServer';

const DEMO_PASSWORD = 'matspot-demo';

/** The test logins and the gym that server/dev/demo seeds. */
export interface DemoData {
  visitor: TestUser;
  student: TestUser;
  parent: TestUser;
  trainer: TestUser;
  admin: TestUser;
  gym: TestGym;
}

export async function loadDemoData(server: TestServer): Promise<DemoData> {
  const logInAs = (role: string) =>
    logIn(server, { email: `${role}@matspot.test`, password: DEMO_PASSWORD });
  const [visitor, student, parent, trainer, admin] = await Promise.all([
    logInAs('visitor'),
    logInAs('student'),
    logInAs('parent'),
    logInAs('trainer'),
    logInAs('admin'),
  ]);

  const { data: memberships } = await listMyMemberships({ client: admin.client });
  const gym = memberships.items.find(({ role }) => role === 'admin')?.gym;
  if (!gym) throw new Error(`${admin.email} is not the admin of any gym`);
  return { visitor, student, parent, trainer, admin, gym: { ...gym, admin } };
}
