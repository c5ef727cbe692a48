import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionBooking } from '../../api/generated';
import { GuardianName } from '../family/GuardianName';
import { IconButton, PersonRow } from '../ui';

interface SessionBookingRowProps {
  booking: SessionBooking;
  /** Adds a button that removes the member from the session. */
  onRemove?: () => void;
}

export function SessionBookingRow({ booking, onRemove }: SessionBookingRowProps): ReactNode {
  const { t } = useTranslation(['templates', 'schedule']);
  const { display_name: name, waitlist_number: waitlistNumber } = booking;
  return (
    <PersonRow
      person={booking}
      subtitle={waitlistNumber ? t('schedule:status.waitlisted', { waitlistNumber }) : undefined}
      subtitleColor="warning"
      inlineActions
      actions={
        onRemove && (
          <IconButton
            icon="close-circle-outline"
            color="textSecondary"
            label={t('removeMember.action', { name })}
            onPress={onRemove}
          />
        )
      }
    >
      <GuardianName name={booking.guardian_name} />
    </PersonRow>
  );
}
