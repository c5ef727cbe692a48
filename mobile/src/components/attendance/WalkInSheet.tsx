import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberNames } from '../../api/attendance';
import type { MarkHandler } from '../../hooks/useRosterMarking';
import type { MemberName } from '../../utils/attendanceQueue';
import type { RosterMember } from '../../utils/roster';
import { matchesSearchQuery } from '../../utils/searchText';
import { QueryState } from '../query/QueryState';
import { Button, EmptyState, Icon, List, PersonRow, SearchField, Sheet } from '../ui';

interface WalkInSearchProps {
  gymId: string;
  rosterMembers: RosterMember[];
  onMark: MarkHandler;
}

interface WalkInSheetProps extends WalkInSearchProps {
  visible: boolean;
  onClose: () => void;
  errorBanner: ReactNode;
}

/** Marks any member present. It stays open, so that several walk-ins can be added in a row. */
export function WalkInSheet({
  visible,
  onClose,
  errorBanner,
  ...searchProps
}: WalkInSheetProps): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <Sheet
      layout="list"
      visible={visible}
      onClose={onClose}
      title={t('walkIn.title')}
      footer={
        <>
          {errorBanner}
          <Button label={t('walkIn.done')} onPress={onClose} />
        </>
      }
    >
      <WalkInSearch {...searchProps} />
    </Sheet>
  );
}

function WalkInSearch({ gymId, rosterMembers, onMark }: WalkInSearchProps): ReactNode {
  const { t } = useTranslation('attendance');
  const namesQuery = useMemberNames(gymId);
  const [searchText, setSearchText] = useState('');
  const matchingMembers = useMemo(
    () => namesQuery.data?.filter((member) => matchesSearchQuery(member.display_name, searchText)),
    [namesQuery.data, searchText],
  );

  function renderMember(member: MemberName): ReactElement {
    const name = member.display_name;
    const rosterMember = rosterMembers.find(({ user_id }) => user_id === member.user_id);

    if (rosterMember?.status === 'present') {
      return (
        <PersonRow
          person={member}
          subtitle={t('status.present')}
          subtitleColor="success"
          trailing={<Icon name="checkmark-circle" size={28} color="success" />}
        />
      );
    }
    return (
      <PersonRow
        aria-label={t('walkIn.markPresent', { name })}
        person={member}
        subtitle={rosterMember?.is_walk_in === false ? t('walkIn.booked') : undefined}
        trailing={<Icon name="add-circle" size={28} color="primary" />}
        onPress={() => onMark([rosterMember ?? member], 'present')}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('walkIn.searchByName')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState hideStaleBanner query={{ ...namesQuery, data: matchingMembers }}>
        {(members) => (
          <List
            // A new search starts at the top of the list.
            key={searchText}
            data={members}
            keyExtractor={(member) => member.user_id}
            renderItem={({ item }) => renderMember(item)}
            empty={
              <EmptyState
                icon="search"
                title={t('walkIn.emptyTitle')}
                message={t('walkIn.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </>
  );
}
