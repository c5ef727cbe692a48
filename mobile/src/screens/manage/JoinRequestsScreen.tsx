import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '../../api/members';
import { useGymMembership } from '../../api/memberships';
import { getPaginationProps } from '../../api/pagination';
import { JoinRequestCard } from '../../components/members/JoinRequestCard';
import { CardListSkeleton } from '../../components/query/CardListSkeleton';
import { QueryState } from '../../components/query/QueryState';
import { EmptyState, List, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function JoinRequestsScreen({
  route,
  navigation,
}: RootScreenProps<'JoinRequests'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('manage');
  const gym = useGymMembership(gymId)?.gym;
  const query = useMembers(gymId, { state: 'pending' });

  return (
    <Screen layout="list" title={t('requests.title')} subtitle={gym?.name}>
      <QueryState query={query} skeleton={<CardListSkeleton />}>
        {(members) => (
          <List
            {...getPaginationProps(query)}
            variant="cards"
            data={members}
            keyExtractor={({ id }) => id}
            // The key keeps a recycled card from showing another request's pending answer.
            renderItem={({ item }) => <JoinRequestCard key={item.id} member={item} />}
            empty={
              <EmptyState
                icon="person-add"
                tone="warning"
                title={t('requests.emptyTitle')}
                message={t(gym?.is_listed ? 'requests.emptyListed' : 'requests.emptyUnlisted')}
                action={{
                  label: t('members.invite'),
                  onPress: () => navigation.navigate('InviteCodes', { gymId }),
                }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
