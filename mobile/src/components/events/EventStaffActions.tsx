import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelEvent } from '../../api/events';
import type { Event } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { isEventEditable } from '../../utils/events';
import { isStaffMembership } from '../../utils/memberships';
import { SendAnnouncementRow } from '../announcements/SendAnnouncementRow';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';

/** The attendee list for the staff of the event's gym, and editing for its admins. */
export function EventStaffActions({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation(['events', 'ranks']);
  const navigation = useNavigation();
  const membership = useGymMembership(event.gym_id);
  const currentTime = useCurrentTime();
  const { mutateAsync: cancelEvent } = useCancelEvent(event.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!membership || !isStaffMembership(membership)) return null;

  const isAdmin = membership.role === 'admin';
  const canEdit = isAdmin && isEventEditable(event, currentTime);
  const eventId = event.id;

  return (
    <>
      <SectionHeader variant="overline" title={t('staff.title')} />
      <RowGroup>
        <ListRow
          title={t('attendees.title')}
          leading={<IconTile icon="people" />}
          onPress={() => navigation.navigate('EventAttendees', { eventId })}
        />
        {event.type === 'grading' && (
          <ListRow
            title={t('ranks:grading.title')}
            leading={<IconTile icon="ribbon" tone="pink" />}
            onPress={() => navigation.navigate('GradeEvent', { gymId: event.gym_id, eventId })}
          />
        )}
        {isAdmin && event.signup_count > 0 && (
          <SendAnnouncementRow audience={{ type: 'event', id: eventId, name: event.title }} />
        )}
        {canEdit && (
          <ListRow
            title={t('form.editTitle')}
            leading={<IconTile icon="create" tone="purple" />}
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
      <ConfirmActionSheet
        destructive
        visible={isConfirming}
        title={t('cancel.title', { title: event.title })}
        message={
          event.signup_count > 0
            ? t('cancel.message', { count: event.signup_count })
            : t('cancel.messageWithoutSignups')
        }
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        onConfirm={cancelEvent}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
