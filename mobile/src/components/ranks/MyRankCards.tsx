import type { ReactNode } from 'react';

import { useSelectedGym } from '../../api/memberships';
import { useMyRanks } from '../../api/ranks';
import { RankCard } from './RankCard';

export function MyRankCards(): ReactNode {
  const { gym } = useSelectedGym();
  const { data: ranks = [] } = useMyRanks();
  return ranks.map((rank) => (
    <RankCard key={rank.belt.system_id} rank={rank} showsGym={rank.gym_id !== gym?.id} />
  ));
}
