import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InactiveMember } from '../../api/generated';
import type { CountedList } from '../../api/pagination';
import { QueryState, type QueryResult } from '../query/QueryState';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';
import { InactiveMemberRow } from './InactiveMemberRow';

const PREVIEW_ROW_COUNT = 3;

interface InactiveMembersSectionProps {
  gymId: string;
  query: QueryResult<CountedList<InactiveMember>>;
}

export function InactiveMembersSection({ gymId, query }: InactiveMembersSectionProps): ReactNode {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const totalCount = query.data?.totalCount ?? 0;
  const showAllAction = {
    label: t('inactive.showAll', { totalCount }),
    onPress: () => navigation.navigate('InactiveMembers', { gymId }),
  };

  return (
    <>
      <SectionHeader
        title={t('inactive.title')}
        action={totalCount > PREVIEW_ROW_COUNT ? showAllAction : undefined}
      />
      <QueryState hideStaleBanner query={query}>
        {({ items: members }) => (
          <RowGroup>
            {members.length === 0 && (
              <ListRow
                leading={<IconTile icon="checkmark" tone="success" />}
                title={t('inactive.emptyTitle')}
                subtitle={t('inactive.emptyMessage')}
              />
            )}
            {members.slice(0, PREVIEW_ROW_COUNT).map((member) => (
              <InactiveMemberRow key={member.membership_id} member={member} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
