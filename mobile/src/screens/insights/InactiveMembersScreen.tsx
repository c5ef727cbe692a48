import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInactiveMembers } from '../../api/insights';
import { getPaginationProps } from '../../api/pagination';
import { InactiveMemberRow } from '../../components/insights/InactiveMemberRow';
import { QueryState } from '../../components/query/QueryState';
import { EmptyState, List, Screen, Text } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function InactiveMembersScreen({ route }: RootScreenProps<'InactiveMembers'>): ReactNode {
  const { t } = useTranslation('insights');
  const query = useInactiveMembers(route.params.gymId);

  return (
    <Screen layout="list" title={t('inactive.title')}>
      <QueryState query={query}>
        {({ items: members }) => (
          <List
            {...getPaginationProps(query)}
            data={members}
            keyExtractor={(member) => member.membership_id}
            renderItem={({ item }) => <InactiveMemberRow member={item} />}
            header={<Text variant="caption">{t('inactive.definition')}</Text>}
            empty={
              <EmptyState
                icon="checkmark"
                tone="success"
                title={t('inactive.emptyTitle')}
                message={t('inactive.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
