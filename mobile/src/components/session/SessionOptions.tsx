import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { getLocalTime, getWeekday } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { AddToCalendarRow } from '../calendar/AddToCalendarRow';
import { RecurringBookingRow } from '../recurring/RecurringBookingRow';
import { RowGroup } from '../ui';

interface SessionOptionsProps {
  session: Session;
}

/** A member's secondary actions on a future session. */
export function SessionOptions({ session }: SessionOptionsProps): ReactNode {
  const { t } = useTranslation('recurring');
  const { formatInstructor, formatSessionName } = useSessionFormatters();
  const sharePercent = useGymMembership(session.gym_id)?.gym.recurring_booking_share_percent ?? 0;
  return (
    <RowGroup>
      {session.template_id !== undefined && sharePercent > 0 && (
        <RecurringBookingRow
          templateId={session.template_id}
          title={t('title')}
          weekday={getWeekday(session.starts_at)}
          startTime={getLocalTime(session.starts_at)}
        />
      )}
      <AddToCalendarRow
        subject={session}
        title={formatSessionName(session)}
        notes={joinDetails(formatInstructor(session), session.room)}
      />
    </RowGroup>
  );
}
