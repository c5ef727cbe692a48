import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Session } from '../../api/generated';
import { useMyMemberships } from '../../api/memberships';
import { useSession } from '../../api/sessions';
import { SessionStatusPill } from '../../components/booking/SessionStatusPill';
import { ActingProfileNote } from '../../components/family/ActingProfileNote';
import { FamilyBookings } from '../../components/family/FamilyBookings';
import { DetailSkeleton } from '../../components/query/DetailSkeleton';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { BookingFooter } from '../../components/session/BookingFooter';
import { OverlapNotes } from '../../components/session/OverlapNotes';
import { SessionCapacity } from '../../components/session/SessionCapacity';
import { SessionFacts } from '../../components/session/SessionFacts';
import { SessionOptions } from '../../components/session/SessionOptions';
import { SessionStaffActions } from '../../components/sessionStaff/SessionStaffActions';
import { Banner, Button, Column, DetailText, Row, Screen, Text } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { selectGym } from '../../store/selectedGymStore';
import { getDisciplineTone, spacing } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { hasActiveMembership } from '../../utils/memberships';
import { isOpenForBooking } from '../../utils/sessions';

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SessionDetail'>): ReactNode {
  const { t } = useTranslation('schedule');
  const query = useSession(route.params.sessionId);
  const { data: memberships } = useMyMemberships();
  const currentTime = useCurrentTime();

  const session = getAccessibleData(query);
  const isOpen = session !== undefined && isOpenForBooking(session, currentTime);
  // Until the memberships load, the server decides whether the user can book.
  const isMember = !memberships || hasActiveMembership(memberships, session?.gym_id);

  function openSchedule(gymId: string): void {
    selectGym(gymId);
    navigation.popTo('Tabs', { screen: 'Schedule' });
  }

  function renderFooter(): ReactNode {
    if (session?.state === 'cancelled' && isMember) {
      return (
        <Button
          variant="tonal"
          label={t('bookings.openSchedule')}
          onPress={() => openSchedule(session.gym_id)}
        />
      );
    }
    if (!isOpen) return undefined;
    if (isMember) return <BookingFooter key={session.id} session={session} />;
    return (
      <Button
        label={t('session.viewGym')}
        onPress={() => navigation.navigate('GymProfile', { gymId: session.gym_id })}
      />
    );
  }

  return (
    <Screen
      titleContent={<ActingProfileNote purpose="booking" />}
      gradient={session && getDisciplineTone(session.discipline)}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(data) => <SessionContent session={data} isOpen={isOpen} isMember={isMember} />}
      </QueryState>
    </Screen>
  );
}

interface SessionContentProps {
  session: Session;
  isOpen: boolean;
  isMember: boolean;
}

function SessionContent({ session, isOpen, isMember }: SessionContentProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDiscipline } = useFormatters();
  const isCancelled = session.state === 'cancelled';
  const cancellationMessage =
    session.cancel_reason === ''
      ? t('session.cancelled')
      : t('session.cancelledWithReason', { reason: session.cancel_reason });

  return (
    <>
      <Column gap="sm" style={styles.heading}>
        <Row style={styles.status}>
          <SessionStatusPill session={session} />
        </Row>
        <Text role="heading" variant="display">
          {formatDiscipline(session.discipline)}
        </Text>
        <DetailText color="neutral">{joinDetails(session.title, session.gym_name)}</DetailText>
      </Column>
      {isCancelled && <Banner tone="danger" message={cancellationMessage} />}
      {isOpen && <OverlapNotes session={session} />}
      <SessionFacts session={session} />
      {isOpen && <FamilyBookings session={session} />}
      {!isCancelled && <SessionCapacity session={session} isMember={isMember} />}
      {isOpen && isMember && <SessionOptions session={session} />}
      <SessionStaffActions session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  // Reserves the pill's height, so that booking does not move the content.
  status: { minHeight: 24 },
});
