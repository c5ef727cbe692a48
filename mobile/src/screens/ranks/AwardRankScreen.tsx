import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../api/members';
import { useMemberRanks, useRankSystems } from '../../api/ranks';
import { QueryState, type QueryResult } from '../../components/query/QueryState';
import { AwardForm } from '../../components/ranks/AwardForm';
import { Banner, Screen } from '../../components/ui';
import { useGymDate } from '../../hooks/useGymDate';
import type { RootScreenProps } from '../../navigation/types';
import { findCurrentBelt, listAwardableBelts } from '../../utils/ranks';

export function AwardRankScreen({ route }: RootScreenProps<'AwardRank'>): ReactNode {
  const { gymId, membershipId, mode } = route.params;
  const { t } = useTranslation('ranks');
  const today = useGymDate(gymId);
  const memberQuery = useMember(membershipId);
  const ranksQuery = useMemberRanks(membershipId);
  const systemsQuery = useRankSystems(gymId);

  const belts = ranksQuery.data?.map(({ belt }) => belt);
  const systems = (systemsQuery.data?.items ?? []).filter(
    (system) => mode === 'existing' || listAwardableBelts(system, belts).length > 0,
  );
  const initialSystem = systems.find((system) => findCurrentBelt(system, belts)) ?? systems[0];
  if (memberQuery.data && ranksQuery.data && initialSystem) {
    return (
      <AwardForm
        mode={mode}
        member={memberQuery.data}
        memberRanks={ranksQuery.data}
        systems={systems}
        initialSystem={initialSystem}
        today={today}
      />
    );
  }

  const awaitedQuery: QueryResult<unknown> =
    [memberQuery, ranksQuery].find(({ data }) => !data) ?? systemsQuery;
  return (
    <Screen title={t(`${mode}.title`)}>
      <QueryState query={awaitedQuery}>
        {() => <Banner message={t('award.noHigherRank')} />}
      </QueryState>
    </Screen>
  );
}
