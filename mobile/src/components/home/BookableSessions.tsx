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

  const isListed = (session: Session) =>
    isOpenForBooking(session, currentTime) &&
    session.instructor_id !== profileId &&
    (!session.my_booking || submittedIds.includes(session.id));
  const suggestion = suggestionQuery.data?.items.find(isListed);
  const nextSessions = useNextSessions(gym, isListed, suggestion ? 0 : MAX_SESSION_COUNT);
  const sessions = suggestion ? [suggestion] : nextSessions;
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

/** Returns up to maxCount sessions of this week and the next, from the Schedule tab's queries. */
function useNextSessions(
  gym: Gym,
  isListed: (session: Session) => boolean,
  maxCount: number,
): Session[] {
  const weekStartDate = getWeekStartDate(getDateAtOffset(useCurrentTime(), gym.utc_offset_min));
  const { data: currentWeek } = useWeekSchedule(gym.id, weekStartDate, { isVisible: maxCount > 0 });
  const currentWeekSessions = currentWeek?.items.filter(isListed) ?? [];
  const { data: nextWeek } = useWeekSchedule(gym.id, addDaysToDate(weekStartDate, 7), {
    isVisible: currentWeekSessions.length < maxCount,
  });
  const nextWeekSessions = nextWeek?.items.filter(isListed) ?? [];
  return currentWeek ? [...currentWeekSessions, ...nextWeekSessions].slice(0, maxCount) : [];
}
