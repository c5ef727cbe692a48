import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gym } from '../../api/generated';
import { useWeekSchedule } from '../../api/sessions';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { addDaysToDate, getDateAtOffset, getWeekStartDate } from '../../utils/dates';
import { isOpenForBooking } from '../../utils/sessions';
import { GymTimeNote } from '../schedule/GymTimeNote';
import { SessionCard } from '../schedule/SessionCard';
import { SectionHeader } from '../ui';

const MAX_SESSION_COUNT = 3;

interface BookableSessionsProps {
  gym: Gym;
}

/** The next sessions of `gym` that the user has not booked. It shares the Schedule tab's queries. */
export function BookableSessions({ gym }: BookableSessionsProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const weekStartDate = getWeekStartDate(getDateAtOffset(currentTime, gym.utc_offset_min));
  const { data: currentWeek } = useWeekSchedule(gym.id, weekStartDate);
  const { data: nextWeek } = useWeekSchedule(gym.id, addDaysToDate(weekStartDate, 7));
  // The session booked here stays listed, so that no other Book button moves under the finger.
  const [submittedSessionId, setSubmittedSessionId] = useState<string>();
  if (!currentWeek) return null;

  const sessions = [...currentWeek.items, ...(nextWeek?.items ?? [])]
    .filter((session) => isOpenForBooking(session, currentTime))
    .filter((session) => !session.my_booking || session.id === submittedSessionId)
    .slice(0, MAX_SESSION_COUNT);
  if (sessions.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('bookable.title')}
        action={{
          label: t('bookable.fullSchedule'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
        }}
      />
      <GymTimeNote sessions={sessions} />
      {sessions.map((session) => (
        <SessionCard
          key={session.id}
          showsDay
          session={session}
          onSubmit={() => setSubmittedSessionId(session.id)}
        />
      ))}
    </>
  );
}
