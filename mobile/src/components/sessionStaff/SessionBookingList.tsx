import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionBooking } from '../../api/generated';
import { useCancelMemberBooking } from '../../api/sessionManagement';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { playSuccessHaptic } from '../../services/feedback';
import { joinDetails } from '../../utils/joinDetails';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { EmptyState, GroupedList } from '../ui';
import { SessionBookingRow } from './SessionBookingRow';

interface SessionBookingListProps {
  bookings: SessionBooking[];
  canRemove: boolean;
  onRefresh: () => Promise<unknown>;
}

/** The booked members of a session, then its waitlist. */
export function SessionBookingList({
  bookings,
  canRemove,
  onRefresh,
}: SessionBookingListProps): ReactNode {
  const { t } = useTranslation('templates');
  const cancelMutation = useCancelMemberBooking();
  const { subject: selectedBooking, openSheet, sheetProps } = useSheetSubject<SessionBooking>();

  const bookedCount = bookings.filter(({ state }) => state === 'booked').length;
  const bookedTitle = joinDetails(t('bookings.booked'), String(bookedCount));
  const waitlistTitle = joinDetails(t('bookings.waitlist'), String(bookings.length - bookedCount));
  const nextName = bookings.find(({ waitlist_number }) => waitlist_number === 1)?.display_name;

  function getRemovalMessage(): string {
    if (selectedBooking?.state !== 'booked') return t('removeMember.waitlistMessage');
    return nextName ? t('removeMember.promotionMessage', { nextName }) : t('removeMember.message');
  }

  return (
    <>
      <GroupedList
        data={bookings}
        keyExtractor={({ id }) => id}
        getGroupTitle={({ state }) => (state === 'booked' ? bookedTitle : waitlistTitle)}
        renderRow={(booking) => (
          <SessionBookingRow
            booking={booking}
            onRemove={canRemove ? () => openSheet(booking) : undefined}
          />
        )}
        onRefresh={onRefresh}
        empty={
          <EmptyState
            icon="people"
            title={t('bookings.emptyTitle')}
            message={t('bookings.emptyMessage')}
          />
        }
      />
      {selectedBooking && (
        <ConfirmActionSheet
          {...sheetProps}
          destructive

          title={t('removeMember.title', { name: selectedBooking.display_name })}
          message={getRemovalMessage()}
          confirmLabel={t('removeMember.confirm')}
          onConfirm={() => cancelMutation.mutateAsync(selectedBooking.id).then(playSuccessHaptic)}
        />
      )}
    </>
  );
}
