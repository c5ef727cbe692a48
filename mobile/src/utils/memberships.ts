import type { Membership } from '../api/generated';

export function isActiveMembership({ state }: Membership): boolean {
  return state === 'active';
}

/** Reports whether membership is that of an active trainer or admin. */
export function isStaffMembership(membership: Membership): boolean {
  return isActiveMembership(membership) && membership.role !== 'student';
}

export function hasActiveMembership(memberships: Membership[], gymId: string | undefined): boolean {
  return memberships.some(
    (membership) => membership.gym_id === gymId && isActiveMembership(membership),
  );
}
