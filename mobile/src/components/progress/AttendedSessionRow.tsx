import type { ReactNode } from 'react';

import type { AttendedSession } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { getDisciplineTone } from '../../theme';
import type { LocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { DateTile, ListRow } from '../ui';

interface AttendedSessionRowProps {
  session: AttendedSession;
  /** A session from another year than this date's shows its year. */
  currentDate: LocalDate;
  onPress: () => void;
}

export function AttendedSessionRow({
  session,
  currentDate,
  onPress,
}: AttendedSessionRowProps): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { formatSessionName } = useSessionFormatters();
  const { discipline, starts_at } = session;
  const isCurrentYear = starts_at.slice(0, 4) === currentDate.slice(0, 4);
  const day = formatDate(starts_at, isCurrentYear ? 'weekday' : 'withYear');
  return (
    <ListRow
      title={formatSessionName(session)}
      subtitle={joinDetails(`${day} ${formatTime(starts_at)}`, session.gym_name)}
      leading={
        <DateTile
          label={formatDate(starts_at, 'month')}
          day={formatDate(starts_at, 'day')}
          tone={getDisciplineTone(discipline)}
        />
      }
      onPress={onPress}
    />
  );
}
