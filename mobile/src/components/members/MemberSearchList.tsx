import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/generated';
import { useIsGymAdmin } from '../../api/memberships';
import { getPaginationProps } from '../../api/pagination';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { QueryState } from '../query/QueryState';
import { EmptyState, List, SearchField } from '../ui';
import { MemberRow } from './MemberRow';

interface MemberSearchListProps {
  gymId: string;
  excludedMembershipId?: string;
  onSelect: (member: Member) => void;
}

/** A search field above the gym's active members, for a Screen in the list layout. */
export function MemberSearchList({
  gymId,
  excludedMembershipId,
  onSelect,
}: MemberSearchListProps): ReactNode {
  const { t } = useTranslation('manage');
  const navigation = useNavigation();
  const isAdmin = useIsGymAdmin(gymId);
  const { search, query, searchFieldProps } = useMemberSearch(gymId);
  const emptyReason = search ? 'noMatch' : 'noOthers';

  return (
    <>
      <SearchField placeholder={t('members.search')} {...searchFieldProps} />
      <QueryState query={query}>
        {(members) => (
          <List
            {...getPaginationProps(query)}
            data={members.filter(({ id }) => id !== excludedMembershipId)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <MemberRow member={item} onPress={() => onSelect(item)} />}
            empty={
              <EmptyState
                icon={search ? 'search' : 'people'}
                title={t(`members.${emptyReason}.title`)}
                message={t(`members.${emptyReason}.message`)}
                action={
                  isAdmin
                    ? {
                        label: t('members.invite'),
                        onPress: () => navigation.navigate('InviteCodes', { gymId }),
                      }
                    : undefined
                }
              />
            }
          />
        )}
      </QueryState>
    </>
  );
}
