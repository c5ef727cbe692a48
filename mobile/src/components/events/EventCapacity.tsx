import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { getEventStatus } from '../../utils/events';
import { hasEnded, hasStarted } from '../../utils/sessions';
import { CapacityCard } from '../session/CapacityCard';

/** The spot counts, with the rule that applies to the user's next action. */
export function EventCapacity({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('events');
  const { formatCapacity, formatSignupCount } = useEventFormatters();
  const currentTime = useCurrentTime();

  function getNote(): string {
    if (hasEnded(event, currentTime)) return t('notes.ended');
    if (hasStarted(event, currentTime)) return t('notes.started');
    return getEventStatus(event, currentTime) === 'full' ? t('notes.full') : t('notes.withdrawal');
  }

  return (
    <CapacityCard
      title={formatCapacity(event)}
      detail={formatSignupCount(event)}
      usedCount={event.signup_count}
      capacity={event.capacity}
      note={getNote()}
    />
  );
}
