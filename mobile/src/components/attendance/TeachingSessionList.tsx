import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getSessionPhase, SESSION_PHASES } from '../../utils/teachingSessions';
import { GroupedList } from '../ui';
import { TeachingSessionRow } from './TeachingSessionRow';

interface TeachingSessionListProps {
  sessions: Session[];
  getDetail: (session: Session) => string | undefined;
  empty: ReactNode;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

/** Lists sessions in one group per phase. */
export function TeachingSessionList({
  sessions,
  getDetail,
  ...listProps
}: TeachingSessionListProps): ReactNode {
  const { t } = useTranslation('attendance');
  const currentTime = useCurrentTime();
  const rows = SESSION_PHASES.flatMap((phase) =>
    sessions
      .filter((session) => getSessionPhase(session, currentTime) === phase)
      .map((session) => ({ session, phase })),
  );

  return (
    <GroupedList
      {...listProps}
      data={rows}
      keyExtractor={({ session }) => session.id}
      getGroupTitle={({ phase }) => t(`sessions.phases.${phase}`)}
      renderRow={({ session }) => (
        <TeachingSessionRow session={session} detail={getDetail(session)} />
      )}
    />
  );
}
