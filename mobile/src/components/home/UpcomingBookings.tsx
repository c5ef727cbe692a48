import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getSessionStatus, hasEnded } from '../../utils/sessions';
import { BookingRow } from '../booking/BookingRow';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';
import { NextSessionCard } from './NextSessionCard';

/** Waitlist entries are listed beyond this limit. */
const MAX_ROW_COUNT = 3;

interface UpcomingBookingsProps {
  sessions: Session[];
}

/** The next booked session, then the bookings and waitlist positions that come up. */
export function UpcomingBookings({ sessions }: UpcomingBookingsProps): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const openBookings = () => navigation.navigate('Bookings');

  const unfinishedSessions = sessions.filter((session) => !hasEnded(session, currentTime));
  const nextSession = unfinishedSessions.find(
    (session) => getSessionStatus(session, currentTime) === 'booked',
  );
  const otherSessions = unfinishedSessions
    .filter((session) => session !== nextSession)
    .filter(
      (session, index) => index < MAX_ROW_COUNT || session.my_booking?.state === 'waitlisted',
    );

  return (
    <>
      {nextSession && <NextSessionCard session={nextSession} />}
      {otherSessions.length > 0 ? (
        <>
          <SectionHeader
            title={t('comingUp')}
            action={{ label: t('allBookings'), onPress: openBookings }}
          />
          <RowGroup>
            {otherSessions.map((session) => (
              <BookingRow key={session.id} session={session} />
            ))}
          </RowGroup>
        </>
      ) : (
        <RowGroup>
          <ListRow
            title={t('allBookings')}
            subtitle={nextSession ? t('nothingElseBooked') : t('nothingBooked')}
            leading={<IconTile icon="bookmark" />}
            onPress={openBookings}
          />
        </RowGroup>
      )}
    </>
  );
}
