import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { getDisciplineTone } from '../../theme';
import {
  getAvailableCount,
  getDurationMinutes,
  hasEnded,
  isOpenForBooking,
} from '../../utils/sessions';
import { Column, Row, Text } from '../ui';
import { StartTimeColumn } from './StartTimeColumn';

const DAY_COLUMN_WIDTH = 60;
const SEPARATOR_WIDTH = 10;

interface SessionSummaryProps {
  session: Session;
  /** Shows the day in place of the duration, for a list that spans several days. */
  showsDay?: boolean;
}

/** The time, name, instructor and availability of a session. */
export function SessionSummary({ session, showsDay = false }: SessionSummaryProps): ReactNode {
  const { formatDiscipline, formatMinutes, formatRelativeDay, formatTime } = useFormatters();
  const { formatAvailability, formatInstructor } = useSessionFormatters();
  const currentTime = useCurrentTime();
  const isCancelled = session.state === 'cancelled';
  const isMuted = isCancelled || hasEnded(session, currentTime);
  const textColor = isMuted ? 'textSecondary' : 'text';
  const barColor = isMuted ? 'borderStrong' : getDisciplineTone(session.discipline);

  return (
    <Row>
      <StartTimeColumn
        time={formatTime(session.starts_at)}
        timeColor={textColor}
        caption={
          showsDay
            ? formatRelativeDay(session.starts_at, currentTime, 'dayWithWeekday')
            : formatMinutes(getDurationMinutes(session))
        }
        barColor={barColor}
        minWidth={showsDay ? DAY_COLUMN_WIDTH : undefined}
      />
      <Column flex>
        <Text variant="row" color={textColor} style={isCancelled && styles.cancelledName}>
          {formatDiscipline(session.discipline)}
        </Text>
        <Row wrap style={styles.details}>
          {session.title !== '' && (
            <Text variant="captionStrong" color={textColor} style={styles.title}>
              {session.title}
            </Text>
          )}
          <View style={styles.instructor}>
            <Text aria-hidden variant="caption" align="center" style={styles.separator}>
              ·
            </Text>
            <Text variant="caption">{formatInstructor(session)}</Text>
          </View>
        </Row>
        {isOpenForBooking(session, currentTime) && (
          <Text
            variant="captionStrong"
            color={getAvailableCount(session) > 0 ? 'text' : 'warning'}
            style={styles.note}
          >
            {formatAvailability(session)}
          </Text>
        )}
        {isCancelled && session.cancel_reason !== '' && (
          <Text variant="captionStrong" color="textSecondary" style={styles.note}>
            {session.cancel_reason}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  cancelledName: { textDecorationLine: 'line-through' },
  // The separator precedes the instructor's box, so it is clipped when that box starts a new line.
  details: { gap: 0, overflow: 'hidden' },
  title: { flexShrink: 1, marginRight: SEPARATOR_WIDTH },
  instructor: { flexShrink: 1 },
  separator: { position: 'absolute', left: -SEPARATOR_WIDTH, width: SEPARATOR_WIDTH },
  note: { marginTop: 3 },
});
