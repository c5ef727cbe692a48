import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gym, Session } from '../../api/generated';
import { useSuggestedSession, useWeekSchedule } from '../../api/sessions';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useProfileId } from '../../store/accountStore';
import { addDaysToDate, getDateAtOffset, getWeekStartDate } from '../../utils/dates';
import { isOpenForBooking } from '../../utils/sessions';
import { GymTimeNote } from '../schedule/GymTimeNote';
import { SessionCard } from '../schedule/SessionCard';
import { SectionHeader } from '../ui';

const MAX_SESSION_COUNT = 3;

interface BookableSessionsProps {
  gym: Gym;
}

/** The user's usual session or, without one, the next unbooked sessions of `gym`. */
export function BookableSessions({ gym }: BookableSessionsProps): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const profileId = useProfileId();
  const currentTime = useCurrentTime();
  // A session booked here stays listed until Home loses focus. Otherwise another session's Book
  // button would take its position and receive the second tap of a double tap.
  const [submittedIds, setSubmittedIds] = useState<string[]>([]);
  useFocusEffect(useCallback(() => () => setSubmittedIds([]), []));

  const suggestionQuery = useSuggestedSession({ enabled: submittedIds.length === 0 });
  const gymSessions = useTwoWeekSessions(gym);

  const isListed = (session: Session) =>
    isOpenForBooking(session, currentTime) &&
    session.instructor_id !== profileId &&
    (!session.my_booking || submittedIds.includes(session.id));
  const suggestion = suggestionQuery.data?.items.find(isListed);
  const sessions = suggestion
    ? [suggestion]
    : gymSessions.filter(isListed).slice(0, MAX_SESSION_COUNT);
  if (suggestionQuery.isLoading || sessions.length === 0) return null;

  function getTitle(): string {
    if (!suggestion) return t('bookable.title');
    if (suggestion.gym_id === gym.id) return t('bookable.usual');
    return t('bookable.usualAtGym', { gymName: suggestion.gym_name });
  }

  return (
    <>
      <SectionHeader
        title={getTitle()}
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
          onSubmit={() => setSubmittedIds([...submittedIds, session.id])}
        />
      ))}
    </>
  );
}

/** Returns the sessions of this week and the next, from the queries that the Schedule tab uses. */
function useTwoWeekSessions(gym: Gym): Session[] {
  const weekStartDate = getWeekStartDate(getDateAtOffset(useCurrentTime(), gym.utc_offset_min));
  const { data: currentWeek } = useWeekSchedule(gym.id, weekStartDate);
  const { data: nextWeek } = useWeekSchedule(gym.id, addDaysToDate(weekStartDate, 7));
  return currentWeek ? [...currentWeek.items, ...(nextWeek?.items ?? [])] : [];
}
