import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { useAttendanceQueue } from '../../store/attendanceQueueStore';
import { getDisciplineTone } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { DateTile, DetailText, ListRow, StatusPill } from '../ui';

interface TeachingSessionRowProps {
  session: Session;
  /** Shown after the booked count, such as the gym or the instructor. */
  detail?: string;
}

/** Opens Attendance, or Session Detail for a cancelled session. */
export function TeachingSessionRow({ session, detail }: TeachingSessionRowProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDiscipline } = useFormatters();
  const { formatSessionTimeRange } = useSessionFormatters();
  const navigation = useNavigation();
  const { pendingMarks } = useAttendanceQueue();
  const { id: sessionId, discipline, starts_at } = session;
  const isCancelled = session.state === 'cancelled';

  function renderStatus(): ReactNode {
    if (isCancelled) return <StatusPill tone="danger" label={t('sessions.cancelled')} />;
    const hasPendingMarks = pendingMarks.some((mark) => mark.session.id === sessionId);
    return hasPendingMarks && <StatusPill tone="warning" label={t('sync.pending')} />;
  }

  return (
    <ListRow
      title={formatDiscipline(discipline)}
      subtitle={joinDetails(formatSessionTimeRange(session), session.title)}
      leading={
        <DateTile
          date={starts_at}
          labelFormat="weekdayShort"
          tone={isCancelled ? 'neutral' : getDisciplineTone(discipline)}
        />
      }
      status={renderStatus()}
      onPress={() =>
        navigation.navigate(isCancelled ? 'SessionDetail' : 'Attendance', { sessionId })
      }
    >
      {!isCancelled && (
        <DetailText variant="caption">
          {joinDetails(t('sessions.bookedCount', { count: session.booked_count }), detail)}
        </DetailText>
      )}
    </ListRow>
  );
}
