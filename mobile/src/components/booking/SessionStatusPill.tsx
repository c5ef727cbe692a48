import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getSessionStatus, type SessionStatus } from '../../utils/sessions';
import { StatusPill, type StatusPillProps } from '../ui';

const APPEARANCES: Record<SessionStatus, Omit<StatusPillProps, 'label'>> = {
  booked: { tone: 'success', icon: 'checkmark' },
  waitlisted: { tone: 'warning' },
  cancelled: { tone: 'danger' },
  inProgress: { tone: 'primary' },
  notPromoted: { tone: 'neutral' },
  ended: { tone: 'neutral' },
};

interface SessionStatusPillProps {
  session: Session;
}

/** Renders nothing for a future session without a booking. */
export function SessionStatusPill({ session }: SessionStatusPillProps): ReactNode {
  const { t } = useTranslation('schedule');
  const status = getSessionStatus(session, useCurrentTime());
  if (!status) return null;
  const label = t(`status.${status}`, { waitlistNumber: session.my_booking?.waitlist_number });
  return <StatusPill {...APPEARANCES[status]} label={label} />;
}
