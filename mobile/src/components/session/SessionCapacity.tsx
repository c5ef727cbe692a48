import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { getBookingAction, hasEnded } from '../../utils/sessions';
import { CapacityCard } from './CapacityCard';

interface SessionCapacityProps {
  session: Session;
  isMember: boolean;
}

/** The spot counts, with the rule that applies to the user's next action. */
export function SessionCapacity({ session, isMember }: SessionCapacityProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatAvailability } = useSessionFormatters();
  const currentTime = useCurrentTime();

  function getNote(): string {
    const action = getBookingAction(session, currentTime);
    if (!action) return hasEnded(session, currentTime) ? t('notes.ended') : t('notes.started');
    if (!isMember) return t('notes.membersOnly');
    return action === 'book' || action === 'cancel' ? t('notes.booking') : t('notes.waitlist');
  }

  return (
    <CapacityCard
      title={formatAvailability(session)}
      detail={t('availability.booked', { bookedCount: session.booked_count })}
      usedCount={session.booked_count}
      capacity={session.capacity}
      note={getNote()}
    />
  );
}
