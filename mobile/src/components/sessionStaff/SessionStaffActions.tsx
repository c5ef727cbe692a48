import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { isStaffMembership } from '../../utils/memberships';
import { isOpenForBooking } from '../../utils/sessions';
import { SendAnnouncementRow } from '../announcements/SendAnnouncementRow';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';
import { CancelSessionSheet } from './CancelSessionSheet';
import { InstructorSheet } from './InstructorSheet';

/** The actions of an admin or of the session's instructor. Other users see nothing. */
export function SessionStaffActions({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation(['templates', 'attendance']);
  const navigation = useNavigation();
  const { formatDatedSessionName } = useSessionFormatters();
  const membership = useGymMembership(session.gym_id);
  const isUpcoming = isOpenForBooking(session, useCurrentTime());
  const [openSheet, setOpenSheet] = useState<'instructor' | 'cancellation'>();
  const closeSheet = () => setOpenSheet(undefined);

  if (!membership || !isStaffMembership(membership)) return null;
  const isAdmin = membership.role === 'admin';
  const hasActions =
    session.state !== 'cancelled' && (isAdmin || membership.user_id === session.instructor_id);

  const rows = (
    <RowGroup>
      <ListRow
        title={t('attendance:title')}
        leading={<IconTile icon="checkmark-done" tone="success" />}
        onPress={() => navigation.navigate('Attendance', { sessionId: session.id })}
      />
      <ListRow
        title={t('bookings.title')}
        subtitle={joinDetails(
          t('bookings.bookedCount', { userCount: session.booked_count }),
          session.waitlist_count > 0 &&
            t('bookings.waitlistCount', { userCount: session.waitlist_count }),
        )}
        leading={<IconTile icon="people" />}
        onPress={() => navigation.navigate('SessionBookings', { sessionId: session.id })}
      />
      {session.booked_count > 0 && (
        <SendAnnouncementRow
          audience={{ type: 'session', id: session.id, name: formatDatedSessionName(session) }}
        />
      )}
      {isUpcoming && (
        <ListRow
          title={session.instructor_id ? t('instructor.substitute') : t('instructor.assign')}
          leading={<IconTile icon="swap-horizontal" tone="teal" />}
          onPress={() => setOpenSheet('instructor')}
        />
      )}
      {isUpcoming && isAdmin && (
        <ListRow
          title={t('session.edit')}
          leading={<IconTile icon="create" tone="purple" />}
          onPress={() => navigation.navigate('EditSession', { session })}
        />
      )}
      {isUpcoming && isAdmin && (
        <ListRow
          title={t('cancel.action')}
          titleColor="danger"
          leading={<IconTile icon="close-circle" tone="danger" />}
          chevron={false}
          onPress={() => setOpenSheet('cancellation')}
        />
      )}
    </RowGroup>
  );

  // The sheets outlive the rows, which a handover or a cancellation removes.
  return (
    <>
      {hasActions && (
        <>
          <SectionHeader variant="overline" title={t('session.staff')} />
          {rows}
        </>
      )}
      <InstructorSheet
        session={session}
        visible={openSheet === 'instructor'}
        onClose={closeSheet}
      />
      <CancelSessionSheet
        session={session}
        visible={openSheet === 'cancellation'}
        onClose={closeSheet}
      />
    </>
  );
}
