import type { Belt, Membership, RankSystem } from '../api/generated';

/** Returns the belt of every step of system, lowest first. */
export function listBelts(system: RankSystem): Belt[] {
  return system.ranks.flatMap(({ id, name, color, secondary_color, max_stripe_count }) =>
    Array.from({ length: max_stripe_count + 1 }, (_, stripeCount) => ({
      system_id: system.id,
      rank_id: id,
      name,
      color,
      secondary_color,
      max_stripe_count,
      stripe_count: stripeCount,
    })),
  );
}

export function findCurrentBelt(system: RankSystem, memberBelts: Belt[] = []): Belt | undefined {
  return memberBelts.find((belt) => belt.system_id === system.id);
}

/** Returns the steps of system above the current one of a member with memberBelts, lowest first. */
export function listAwardableBelts(system: RankSystem, memberBelts: Belt[] | undefined): Belt[] {
  const current = findCurrentBelt(system, memberBelts);
  const belts = listBelts(system);
  const currentIndex = belts.findIndex(
    (belt) => belt.rank_id === current?.rank_id && belt.stripe_count === current.stripe_count,
  );
  return belts.slice(currentIndex + 1);
}

/** Reports whether the holder of staffMembership may award userId. Only admins award themselves. */
export function canAwardUser(staffMembership: Membership | undefined, userId: string): boolean {
  return staffMembership?.role === 'admin' || staffMembership?.user_id !== userId;
}
