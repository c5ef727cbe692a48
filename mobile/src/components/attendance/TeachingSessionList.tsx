import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Session } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import { getSessionPhase, SESSION_PHASES } from '../../utils/teachingSessions';
import { List, RowGroupItem, Text } from '../ui';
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
      .map((session, index, group) => ({
        session,
        phase,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
  );

  return (
    <List
      {...listProps}
      variant="plain"
      data={rows}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item: { session, phase, isFirst, isLast }, index }) => (
        <>
          {isFirst && (
            <Text
              role="heading"
              variant="overline"
              style={[styles.heading, index > 0 && styles.laterHeading]}
            >
              {t(`sessions.phases.${phase}`)}
            </Text>
          )}
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            <TeachingSessionRow session={session} detail={getDetail(session)} />
          </RowGroupItem>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  laterHeading: { paddingTop: spacing.xl },
});
