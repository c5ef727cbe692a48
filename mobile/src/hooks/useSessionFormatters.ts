import { useTranslation } from 'react-i18next';

import type { Session } from '../api/generated';
import { countDaysFromToday, differsFromDeviceOffset, type Timestamp } from '../utils/dates';
import { joinDetails } from '../utils/joinDetails';
import { getAvailableCount } from '../utils/sessions';
import { useFormatters } from './useFormatters';

interface SessionFormatters {
  /** "Muay Thai" or "Muay Thai · Sparring" */
  formatSessionName: (session: Pick<Session, 'discipline' | 'title'>) => string;
  /** "Muay Thai" or "Muay Thai (Sparring)", for use in a sentence */
  formatSessionPhrase: (session: Pick<Session, 'discipline' | 'title'>) => string;
  /** "Muay Thai · Sparring · Tue 12 Jan 18:00" */
  formatDatedSessionName: (session: Pick<Session, 'discipline' | 'title' | 'starts_at'>) => string;
  formatInstructor: (session: Pick<Session, 'instructor_name'>) => string;
  /** "9 of 16 free" or "Full · 3 waiting" */
  formatAvailability: (session: Session) => string;
  /** "18:00", or "18:00 gym time" when the phone is at another UTC offset */
  formatStartTime: (session: Pick<Session, 'starts_at'>) => string;
  /** "18:00–19:15", or "18:00–19:15 gym time" when the phone is at another UTC offset */
  formatSessionTimeRange: (session: Pick<Session, 'starts_at' | 'ends_at'>) => string;
  /** "today at 18:00", "tomorrow at 18:00" or "on Tuesday 12 January at 18:00" */
  formatStartPhrase: (startsAt: Timestamp, currentTime: Date) => string;
}

export function useSessionFormatters(): SessionFormatters {
  const { t } = useTranslation('schedule');
  const { formatDate, formatDiscipline, formatTime, formatTimeRange } = useFormatters();

  function formatSessionName(session: Pick<Session, 'discipline' | 'title'>): string {
    return joinDetails(formatDiscipline(session.discipline), session.title);
  }

  function formatSessionPhrase(session: Pick<Session, 'discipline' | 'title'>): string {
    const discipline = formatDiscipline(session.discipline);
    return session.title === '' ? discipline : `${discipline} (${session.title})`;
  }

  function formatDatedSessionName(
    session: Pick<Session, 'discipline' | 'title' | 'starts_at'>,
  ): string {
    const start = `${formatDate(session.starts_at)} ${formatTime(session.starts_at)}`;
    return joinDetails(formatSessionName(session), start);
  }

  function formatInstructor(session: Pick<Session, 'instructor_name'>): string {
    return session.instructor_name ?? t('session.noInstructor');
  }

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

  function formatStartTime({ starts_at }: Pick<Session, 'starts_at'>): string {
    return appendGymTimeLabel(formatTime(starts_at), starts_at);
  }

  function formatSessionTimeRange({
    starts_at,
    ends_at,
  }: Pick<Session, 'starts_at' | 'ends_at'>): string {
    return appendGymTimeLabel(formatTimeRange(starts_at, ends_at), starts_at);
  }

  function formatStartPhrase(startsAt: Timestamp, currentTime: Date): string {
    const time = formatTime(startsAt);
    const dayCount = countDaysFromToday(startsAt, currentTime);
    if (dayCount === 0) return t('start.today', { time });
    if (dayCount === 1) return t('start.tomorrow', { time });
    return t('start.onDate', { date: formatDate(startsAt, 'long'), time });
  }

  return {
    formatSessionName,
    formatSessionPhrase,
    formatDatedSessionName,
    formatInstructor,
    formatAvailability,
    formatStartTime,
    formatSessionTimeRange,
    formatStartPhrase,
  };
}
