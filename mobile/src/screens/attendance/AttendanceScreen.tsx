import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoster } from '../../api/attendance';
import { RejectedMarksBanner } from '../../components/attendance/RejectedMarksBanner';
import { RosterView } from '../../components/attendance/RosterView';
import { QueryError } from '../../components/query/QueryError';
import { getAccessibleData } from '../../components/query/QueryState';
import { Screen, Skeleton, SkeletonBlock, SkeletonRows } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useAttendanceQueue } from '../../store/attendanceQueueStore';

export function AttendanceScreen({ route }: RootScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation('attendance');
  const { sessionId } = route.params;
  // One component reads both, so a confirmed mark moves from the queue to the roster in one render.
  const rosterQuery = useRoster(sessionId);
  const { pendingMarks } = useAttendanceQueue();
  const roster = getAccessibleData(rosterQuery);

  if (roster) {
    return (
      <RosterView
        key={sessionId}
        roster={roster}
        rosterQuery={rosterQuery}
        pendingMarks={pendingMarks}
      />
    );
  }
  return (
    <Screen title={t('title')}>
      <RejectedMarksBanner />
      {rosterQuery.error ? (
        <QueryError error={rosterQuery.error} onRetry={rosterQuery.refetch} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={44} />
          <SkeletonBlock width="70%" height={24} />
          <SkeletonRows count={6} />
        </Skeleton>
      )}
    </Screen>
  );
}
