import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenEvents } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { NEARBY_RADIUS_KM } from '../../utils/distance';
import { filterEventsByType, filterNearbyEvents, type EventTypeFilter } from '../../utils/events';
import { LocationPrompt } from '../discover/LocationPrompt';
import { SearchOriginDropdown } from '../discover/SearchOriginDropdown';
import { Chip, EmptyState, Row, type ButtonProps } from '../ui';
import { EventCardList } from './EventCardList';

interface OpenEventListProps {
  type: EventTypeFilter;
  /** The next step that an empty list offers. */
  emptyAction: ButtonProps;
}

/** The open events of all gyms. Distances are calculated and filtered on the device. */
export function OpenEventList({ type, emptyAction }: OpenEventListProps): ReactNode {
  const { t } = useTranslation('events');
  const { formatDistance } = useFormatters();
  const query = useOpenEvents();
  const { coordinates: origin, locationFailure } = useSearchOrigin();
  const [isNearbyOnly, setIsNearbyOnly] = useState(true);

  const eventsOfType = filterEventsByType(query.data ?? [], type);
  const events = origin && isNearbyOnly ? filterNearbyEvents(eventsOfType, origin) : eventsOfType;
  const distantCount = eventsOfType.length - events.length;

  const header = (
    <>
      <Row wrap>
        <SearchOriginDropdown />
        {origin && (
          <Chip
            label={t('filters.nearby', { distance: formatDistance(NEARBY_RADIUS_KM) })}
            selected={isNearbyOnly}
            onPress={() => setIsNearbyOnly(!isNearbyOnly)}
          />
        )}
      </Row>
      {locationFailure && <LocationPrompt />}
    </>
  );
  const empty =
    distantCount > 0 ? (
      <EmptyState
        icon="navigate"
        title={t('empty.nearby.title')}
        message={t('empty.nearby.message', { count: distantCount })}
        action={{ label: t('empty.nearby.action'), onPress: () => setIsNearbyOnly(false) }}
      />
    ) : (
      <EmptyState
        icon="trophy"
        title={t(`empty.titles.${type}`)}
        message={t('empty.openMessage')}
        action={emptyAction}
      />
    );

  return (
    <EventCardList query={query} events={events} origin={origin} header={header} empty={empty} />
  );
}
