import * as api from '../../../mobile/src/api/generated';
import type { TestGym } from './gyms';
import { createUser, type TestUser, type UserOptions } from './users';

export interface TestMember extends TestUser {
  membershipId: string;
}

export async function createInviteCode(
  gym: TestGym,
  body: api.CreateInviteCodeRequest = {},
): Promise<api.InviteCode> {
  const { data } = await api.createInviteCode({
    client: gym.admin.client,
    path: { id: gym.id },
    body,
  });
  return data;
}

/** Makes an existing user an active member of `gym`. */
export async function joinGym(
  user: TestUser,
  gym: TestGym,
  role: api.Role = 'student',
): Promise<TestMember> {
  const { code } = await createInviteCode(gym, { max_uses: 1 });
  const { data: membership } = await api.redeemInviteCode({ client: user.client, body: { code } });
  if (role !== 'student') {
    await api.updateMembership({
      client: gym.admin.client,
      path: { id: membership.id },
      body: { role },
    });
  }
  return { ...user, membershipId: membership.id };
}

/** Creates a user who is an active member of `gym`, by default a student. */
export async function addMember(
  gym: TestGym,
  { role, ...userOptions }: UserOptions & { role?: api.Role } = {},
): Promise<TestMember> {
  return joinGym(await createUser(gym.admin.server, userOptions), gym, role);
}

export async function removeMember(gym: TestGym, member: TestMember): Promise<void> {
  await api.endMembership({ client: gym.admin.client, path: { id: member.membershipId } });
}

export async function createJoinRequest(user: TestUser, gym: TestGym): Promise<api.Membership> {
  const { data } = await api.createJoinRequest({ client: user.client, path: { id: gym.id } });
  return data;
}
