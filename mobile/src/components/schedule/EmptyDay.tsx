import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScheduleWeek } from '../../hooks/useScheduleWeek';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { countDaysBetween, getLocalDate } from '../../utils/dates';
import { findNextStartTime } from '../../utils/schedule';
import { EmptyState } from '../ui';

interface EmptyDayProps {
  week: ScheduleWeek;
  schedule: Schedule;
  discipline: string | null;
}

/** Says that the selected day has no session, and points to the next one. */
export function EmptyDay({ week, schedule, discipline }: EmptyDayProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDate, formatDiscipline } = useFormatters();
  const { formatStartPhrase } = useSessionFormatters();
  const currentTime = useCurrentTime();
  const { today, selectedDate, selectDate } = week;

  const day = selectedDate === today ? 'today' : 'otherDay';
  const title = discipline
    ? t(`emptyDay.${day}Filtered`, { discipline: formatDiscipline(discipline) })
    : t(`emptyDay.${day}`);

  const nextStartTime = findNextStartTime(schedule, selectedDate, discipline);
  if (!nextStartTime) {
    const message = discipline ? t('emptyDay.noneThisWeek') : t('emptyDay.noneScheduled');
    return <EmptyState icon="calendar-clear" title={title} message={message} />;
  }

  const nextDate = getLocalDate(nextStartTime);
  const isWithinWeek = countDaysBetween(selectedDate, nextDate) < 7;
  return (
    <EmptyState
      icon="calendar-clear"
      title={title}
      message={t('emptyDay.nextClass', { start: formatStartPhrase(nextStartTime, currentTime) })}
      action={{
        label: t('emptyDay.showDay', {
          day: formatDate(nextDate, isWithinWeek ? 'weekday' : 'dayAndMonth'),
        }),
        onPress: () => selectDate(nextDate),
      }}
    />
  );
}
