import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Session } from '../../api/generated';
import { useSelectedGym } from '../../api/memberships';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { getDisciplineTone } from '../../theme';
import { countDaysFromToday } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { hasEnded } from '../../utils/sessions';
import { DateTile, ListRow } from '../ui';
import { SessionStatusPill } from './SessionStatusPill';

interface BookingRowProps {
  session: Session;
}

export function BookingRow({ session }: BookingRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatDate, formatDiscipline } = useFormatters();
  const { formatInstructor, formatStartTime } = useSessionFormatters();
  const { gym: selectedGym } = useSelectedGym();
  const currentTime = useCurrentTime();

  const startsAt = session.starts_at;
  const isSelectedGym = session.gym_id === selectedGym?.id;
  const isPastBooking = session.my_booking?.state === 'booked' && hasEnded(session, currentTime);
  const dayCount = countDaysFromToday(startsAt, currentTime);
  const isWithinWeek = dayCount >= 0 && dayCount < 7;
  const time = formatStartTime(session);

  return (
    <ListRow
      title={formatDiscipline(session.discipline)}
      subtitle={joinDetails(
        isWithinWeek ? time : `${formatDate(startsAt, 'weekdayShort')} ${time}`,
        session.title,
        isSelectedGym ? session.title === '' && formatInstructor(session) : session.gym_name,
      )}
      leading={
        <DateTile
          date={startsAt}
          labelFormat={isWithinWeek ? 'weekdayShort' : 'month'}
          tone={getDisciplineTone(session.discipline)}
        />
      }
      status={!isPastBooking && <SessionStatusPill session={session} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
