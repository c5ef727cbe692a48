import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeachingSessions } from '../../api/attendance';
import type { Session } from '../../api/generated';
import { useSelectedGym } from '../../api/memberships';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { usePendingMarkCount } from '../../store/attendanceQueueStore';
import { getDisciplineTone } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { findFeaturedSession, getSessionPhase } from '../../utils/teachingSessions';
import {
  Column,
  DetailText,
  GradientCard,
  Icon,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  Text,
  useIsNarrowLayout,
} from '../ui';
import { RejectedMarksBanner } from './RejectedMarksBanner';
import { SyncBanner } from './SyncBanner';
import { TeachingSessionRow } from './TeachingSessionRow';

/** Home's section for staff. Unsent and rejected marks stay visible after the role has ended. */
export function TeachingSection(): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const { isStaff } = useSelectedGym();
  const pendingMarkCount = usePendingMarkCount();
  const openMySessions = () => navigation.navigate('MySessions');
  return (
    <>
      {isStaff && (
        <>
          <SectionHeader
            title={t('teaching.title')}
            action={{ label: t('sessions.title'), onPress: openMySessions }}
          />
          <TeachingCard onOpenMySessions={openMySessions} />
        </>
      )}
      {pendingMarkCount > 0 && <SyncBanner hasMarks pendingMarkCount={pendingMarkCount} />}
      <RejectedMarksBanner />
    </>
  );
}

function TeachingCard({ onOpenMySessions }: { onOpenMySessions: () => void }): ReactNode {
  const { t } = useTranslation('attendance');
  const currentTime = useCurrentTime();
  const { data: sessions = [], isPending, isSuccess } = useTeachingSessions();
  const session = findFeaturedSession(sessions, currentTime);

  if (isPending) {
    return (
      <Skeleton>
        <SkeletonRows count={1} />
      </Skeleton>
    );
  }
  if (session && getSessionPhase(session, currentTime) !== 'upcoming') {
    return <MarkableSessionCard session={session} currentTime={currentTime} />;
  }
  return (
    <RowGroup>
      {session ? (
        <TeachingSessionRow session={session} />
      ) : (
        <ListRow
          title={t('title')}
          subtitle={isSuccess ? t('sessions.emptyTitle') : undefined}
          leading={<IconTile icon="checkmark-done" />}
          onPress={onOpenMySessions}
        />
      )}
    </RowGroup>
  );
}

interface MarkableSessionCardProps {
  session: Session;
  currentTime: Date;
}

function MarkableSessionCard({ session, currentTime }: MarkableSessionCardProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatRelativeDay } = useFormatters();
  const { formatSessionName, formatSessionTimeRange } = useSessionFormatters();
  const navigation = useNavigation();
  const { id: sessionId, discipline, starts_at } = session;
  const isNarrow = useIsNarrowLayout();
  const tone = getDisciplineTone(discipline);
  return (
    <GradientCard tone={tone} onPress={() => navigation.navigate('Attendance', { sessionId })}>
      <Row gap="md">
        {!isNarrow && <IconTile icon="checkmark-done" tone={tone} size={48} />}
        <Column flex>
          <Text variant="overline" color={tone}>
            {t('teaching.takeAttendance')}
          </Text>
          <DetailText variant="section">{formatSessionName(session)}</DetailText>
          <DetailText variant="caption">
            {joinDetails(
              `${formatRelativeDay(starts_at, currentTime)} ${formatSessionTimeRange(session)}`,
              t('sessions.bookedCount', { count: session.booked_count }),
            )}
          </DetailText>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </GradientCard>
  );
}
