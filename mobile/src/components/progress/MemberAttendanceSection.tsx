import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberAttendedSessions, useMemberProgress } from '../../api/progress';
import { showErrorToast } from '../../services/feedback';
import { QueryState } from '../query/QueryState';
import { Button, RowGroup, SectionHeader } from '../ui';
import { AttendedSessionRow } from './AttendedSessionRow';
import { ProgressSummaryCard } from './ProgressSummaryCard';

/** A member's attendance at the gym of membershipId, for its staff. */
export function MemberAttendanceSection({ membershipId }: { membershipId: string }): ReactNode {
  const { t } = useTranslation('progress');
  const progressQuery = useMemberProgress(membershipId);
  const historyQuery = useMemberAttendedSessions(membershipId);
  const sessions = historyQuery.data ?? [];
  return (
    <>
      <SectionHeader title={t('member.title')} />
      <QueryState hideStaleBanner query={progressQuery}>
        {(progress) => (
          <>
            <ProgressSummaryCard progress={progress} />
            {sessions.length > 0 && (
              <RowGroup>
                {sessions.map((session) => (
                  <AttendedSessionRow
                    key={session.session_id}
                    session={session}
                    currentDate={progress.current_date}
                  />
                ))}
              </RowGroup>
            )}
          </>
        )}
      </QueryState>
      {historyQuery.hasNextPage && (
        <Button
          variant="link"
          label={t('member.showEarlier')}
          pending={historyQuery.isFetchingNextPage}
          onPress={() =>
            void historyQuery.fetchNextPage({ throwOnError: true }).catch(showErrorToast)
          }
        />
      )}
    </>
  );
}
