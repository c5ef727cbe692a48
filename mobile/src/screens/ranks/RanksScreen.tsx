import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RankSystemList } from '../../api/generated';
import { useIsGymAdmin } from '../../api/memberships';
import { getPaginationProps } from '../../api/pagination';
import { useGradingCandidates, useRankSystems } from '../../api/ranks';
import { QueryState } from '../../components/query/QueryState';
import { GradingCandidateRow } from '../../components/ranks/GradingCandidateRow';
import { NoRankSystems } from '../../components/ranks/NoRankSystems';
import { RankSettingsSection } from '../../components/ranks/RankSettingsSection';
import { EmptyState, List, Screen, SectionHeader, Text } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function RanksScreen({ route, navigation }: RootScreenProps<'Ranks'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('ranks');
  const isAdmin = useIsGymAdmin(gymId);
  const systemsQuery = useRankSystems(gymId);
  const candidatesQuery = useGradingCandidates(gymId);
  const openMembers = () => navigation.navigate('Members', { gymId });

  const renderCandidates = (systemList: RankSystemList) => (
    <List
      {...getPaginationProps(candidatesQuery)}
      onRefresh={() => Promise.all([systemsQuery.refetch(), candidatesQuery.refetch()])}
      header={
        <>
          {isAdmin && <RankSettingsSection gymId={gymId} systemList={systemList} />}
          <SectionHeader
            title={t('candidates.title')}
            action={{ label: t('candidates.allMembers'), onPress: openMembers }}
          />
          <Text variant="caption">{t('candidates.explanation')}</Text>
        </>
      }
      data={candidatesQuery.data?.items ?? []}
      keyExtractor={({ user_id, belt }) => `${user_id}:${belt.system_id}`}
      renderItem={({ item }) => (
        <GradingCandidateRow candidate={item} showsDiscipline={systemList.items.length > 1} />
      )}
      empty={
        <QueryState hideStaleBanner query={candidatesQuery}>
          {() => (
            <EmptyState
              icon="hourglass"
              title={t('candidates.emptyTitle')}
              message={t('candidates.emptyMessage')}
            />
          )}
        </QueryState>
      }
    />
  );

  return (
    <Screen layout={systemsQuery.data?.items.length ? 'list' : 'scroll'} title={t('title')}>
      <QueryState query={systemsQuery}>
        {(systemList) =>
          systemList.items.length > 0 ? (
            renderCandidates(systemList)
          ) : (
            <NoRankSystems gymId={gymId} />
          )
        }
      </QueryState>
    </Screen>
  );
}
