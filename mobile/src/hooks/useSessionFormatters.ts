import { useTranslation } from 'react-i18next';

import type { Session } from '../api/generated';
import { countDaysFromToday, differsFromDeviceOffset, type Timestamp } from '../utils/dates';
import { joinDetails } from '../utils/joinDetails';
import { getAvailableCount } from '../utils/sessions';
import { useFormatters } from './useFormatters';

export function useSessionFormatters() {
  const { t } = useTranslation('schedule');
  const { formatDate, formatDiscipline, formatTime, formatTimeRange } = useFormatters();

  /** "Muay Thai" or "Muay Thai · Sparring" */
  function formatSessionName(session: Pick<Session, 'discipline' | 'title'>): string {
    return joinDetails(formatDiscipline(session.discipline), session.title);
  }

  /** "Muay Thai · Sparring · Tue 12 Jan 18:00" */
  function formatDatedSessionName(
    session: Pick<Session, 'discipline' | 'title' | 'starts_at'>,
  ): string {
    const start = `${formatDate(session.starts_at)} ${formatTime(session.starts_at)}`;
    return joinDetails(formatSessionName(session), start);
  }

  function formatInstructor(session: Pick<Session, 'instructor_name'>): string {
    return session.instructor_name ?? t('session.noInstructor');
  }

  /** "9 of 16 free" or "Full · 3 waiting" */
  function formatAvailability(session: Session): string {
    return session.waitlist_count > 0
      ? t('availability.full', { waitlistCount: session.waitlist_count })
      : t('availability.free', {
          availableCount: getAvailableCount(session),
          capacity: session.capacity,
        });
  }

  function appendGymTimeLabel(time: string, startsAt: Timestamp): string {
    return differsFromDeviceOffset(startsAt) ? t('gymTime.time', { time }) : time;
  }

  /** "18:00", or "18:00 gym time" when the phone is at another UTC offset */
  function formatStartTime({ starts_at }: Pick<Session, 'starts_at'>): string {
    return appendGymTimeLabel(formatTime(starts_at), starts_at);
  }

  /** "18:00–19:15", or "18:00–19:15 gym time" when the phone is at another UTC offset */
  function formatSessionTimeRange({
    starts_at,
    ends_at,
  }: Pick<Session, 'starts_at' | 'ends_at'>): string {
    return appendGymTimeLabel(formatTimeRange(starts_at, ends_at), starts_at);
  }

  /** "today at 18:00", "tomorrow at 18:00" or "on Tuesday 12 January at 18:00" */
  function formatStartPhrase(startsAt: Timestamp, currentTime: Date): string {
    const time = formatTime(startsAt);
    const dayCount = countDaysFromToday(startsAt, currentTime);
    if (dayCount === 0) return t('start.today', { time });
    if (dayCount === 1) return t('start.tomorrow', { time });
    return t('start.onDate', { date: formatDate(startsAt, 'long'), time });
  }

  return {
    formatSessionName,
    formatDatedSessionName,
    formatInstructor,
    formatAvailability,
    formatStartTime,
    formatSessionTimeRange,
    formatStartPhrase,
  };
}
