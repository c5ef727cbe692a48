import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Session } from '../../api/generated';
import { getPaginationProps } from '../../api/pagination';
import { useBookMember, useSessionBookings } from '../../api/sessionManagement';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { getErrorMessage } from '../../i18n/errorMessages';
import { showSuccessToast } from '../../services/feedback';
import { QueryState } from '../query/QueryState';
import { Banner, Button, EmptyState, List, PersonRow, SearchField, StatusPill } from '../ui';

interface BookableMemberListProps {
  session: Session;
  onBooked: () => void;
}

/** Searches the gym's members and books one into session. */
export function BookableMemberList({ session, onBooked }: BookableMemberListProps): ReactNode {
  const { t } = useTranslation(['templates', 'schedule']);
  const { search, query, searchFieldProps } = useMemberSearch(session.gym_id);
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

  function renderMember({ item: member }: { item: Member }): ReactElement {
    const { user_id: userId, display_name: name } = member;
    const isBooked = bookings.some(
      ({ user_id, state }) => user_id === userId && state === 'booked',
    );
    return (
      <PersonRow
        person={member}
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
      <SearchField placeholder={t('bookMember.search')} {...searchFieldProps} />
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
