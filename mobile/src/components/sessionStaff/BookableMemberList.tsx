import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Session } from '../../api/generated';
import { useMembers } from '../../api/members';
import { getPaginationProps } from '../../api/pagination';
import { useBookMember, useSessionBookings } from '../../api/sessionManagement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getErrorMessage } from '../../i18n/errorMessages';
import { showSuccessToast } from '../../services/feedback';
import { QueryState } from '../query/QueryState';
import { Avatar, Banner, Button, EmptyState, List, ListRow, SearchField, StatusPill } from '../ui';

const MAX_SEARCH_LENGTH = 100;

interface BookableMemberListProps {
  session: Session;
  onBooked: () => void;
}

/** Searches the gym's members and books one into session. */
export function BookableMemberList({ session, onBooked }: BookableMemberListProps) {
  const { t } = useTranslation(['templates', 'schedule']);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useMembers(session.gym_id, { search });
  const { data: bookings = [] } = useSessionBookings(session.id);
  const bookMutation = useBookMember(session.id);

  function bookMember({ user_id, display_name }: Member): void {
    bookMutation.mutate(user_id, {
      onSuccess: () => {
        showSuccessToast(t('bookMember.done', { name: display_name }));
        onBooked();
      },
    });
  }

  function renderMember({ item: member }: { item: Member }) {
    const { user_id: userId, display_name: name } = member;
    const isBooked = bookings.some(
      ({ user_id, state }) => user_id === userId && state === 'booked',
    );
    return (
      <ListRow
        title={name}
        leading={<Avatar name={name} photoUrl={member.photo_url} />}
        inlineActions
        actions={
          isBooked ? (
            <StatusPill tone="success" icon="checkmark" label={t('schedule:status.booked')} />
          ) : (
            <Button
              compact
              variant="tonal"
              label={t('schedule:actions.book')}
              aria-label={t('bookMember.action', { name })}
              pending={bookMutation.isPending && bookMutation.variables === userId}
              disabled={bookMutation.isPending && bookMutation.variables !== userId}
              onPress={() => bookMember(member)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('bookMember.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      {bookMutation.error && <Banner tone="danger" message={getErrorMessage(bookMutation.error)} />}
      <QueryState query={query}>
        {(members) => (
          <List
            // A new search starts at the top.
            key={search}
            {...getPaginationProps(query)}
            data={members}
            keyExtractor={({ id }) => id}
            renderItem={renderMember}
            empty={
              <EmptyState
                icon="search"
                title={t('bookMember.emptyTitle')}
                message={t('bookMember.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </>
  );
}
