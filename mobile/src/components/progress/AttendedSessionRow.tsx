import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AttendedSession } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { getDisciplineTone } from '../../theme';
import type { LocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { DateTile, ListRow, Text } from '../ui';

interface AttendedSessionRowProps {
  session: AttendedSession;
  /** A session from another year than this date's shows its year. */
  currentDate: LocalDate;
  showsGym?: boolean;
}

export function AttendedSessionRow({
  session,
  currentDate,
  showsGym = false,
}: AttendedSessionRowProps): ReactNode {
  const { formatDate, formatDiscipline, formatTime } = useFormatters();
  const navigation = useNavigation();
  const { discipline, starts_at } = session;
  const isCurrentYear = starts_at.slice(0, 4) === currentDate.slice(0, 4);
  const day = formatDate(starts_at, isCurrentYear ? 'weekdayShort' : 'withYear');
  return (
    <ListRow
      title={formatDiscipline(discipline)}
      subtitle={joinDetails(`${day} ${formatTime(starts_at)}`, session.title)}
      leading={<DateTile date={starts_at} tone={getDisciplineTone(discipline)} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.session_id })}
    >
      {showsGym && <Text variant="caption">{session.gym_name}</Text>}
    </ListRow>
  );
}
