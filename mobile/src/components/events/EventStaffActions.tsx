import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelEvent } from '../../api/events';
import type { Event } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getErrorMessage } from '../../i18n/errorMessages';
import { isEventEditable } from '../../utils/events';
import { ConfirmSheet, IconTile, ListRow, RowGroup, SectionHeader } from '../ui';

/** The attendee list for the staff of the event's gym, and editing for its admins. */
export function EventStaffActions({ event }: { event: Event }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const membership = useGymMembership(event.gym_id);
  const currentTime = useCurrentTime();
  const cancellation = useCancelEvent(event.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (membership?.state !== 'active' || membership.role === 'student') return null;

  const canEdit = membership.role === 'admin' && isEventEditable(event, currentTime);
  const eventId = event.id;

  function closeConfirmation(): void {
    setIsConfirming(false);
    cancellation.reset();
  }

  return (
    <>
      <SectionHeader variant="overline" title={t('staff.title')} />
      <RowGroup>
        <ListRow
          title={t('attendees.title')}
          leading={<IconTile icon="people" />}
          onPress={() => navigation.navigate('EventAttendees', { eventId })}
        />
        {canEdit && (
          <ListRow
            title={t('form.editTitle')}
            leading={<IconTile icon="create" tone="teal" />}
            onPress={() => navigation.navigate('EditEvent', { eventId })}
          />
        )}
        {canEdit && (
          <ListRow
            title={t('cancel.action')}
            titleColor="danger"
            leading={<IconTile icon="close-circle" tone="danger" />}
            chevron={false}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('cancel.title')}
        message={
          event.signup_count > 0
            ? t('cancel.message', { count: event.signup_count })
            : t('cancel.messageWithoutSignups')
        }
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        pending={cancellation.isPending}
        error={cancellation.error ? getErrorMessage(cancellation.error) : undefined}
        onConfirm={() => cancellation.mutate(undefined, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
    </>
  );
}
