import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymEvents } from '../../api/events';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getEventStatus } from '../../utils/events';
import { RowGroup, SectionHeader } from '../ui';
import { EventRow } from './EventRow';

const COLLAPSED_ROW_COUNT = 3;

/** The upcoming open events of gymId. It renders nothing when there is none. */
export function GymOpenEvents({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation('events');
  const { data: events = [] } = useGymEvents(gymId);
  const currentTime = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const openEvents = events.filter((event) => event.is_open && event.state === 'scheduled');
  if (openEvents.length === 0) return null;

  const visibleEvents = isExpanded ? openEvents : openEvents.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: t('showAll'), onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title={t('scopes.open')}
        action={visibleEvents.length < openEvents.length ? expandAction : undefined}
      />
      <RowGroup>
        {visibleEvents.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            detail={t(`types.${event.type}`)}
            status={getEventStatus(event, currentTime)}
          />
        ))}
      </RowGroup>
    </>
  );
}
