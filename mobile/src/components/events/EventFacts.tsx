import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { eventTypeTones } from '../../theme';
import { getEventDistanceKm, isMultiDay } from '../../utils/events';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile, ListRow, RowGroup } from '../ui';

/** When, where and at what price. */
export function EventFacts({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('events');
  const { formatDate, formatDistance, formatTime } = useFormatters();
  const { formatSessionTimeRange, formatStartTime } = useSessionFormatters();
  const { coordinates: origin } = useSearchOrigin();
  const tone = eventTypeTones[event.type];
  const distance = origin && formatDistance(getEventDistanceKm(event, origin));
  const timeText = isMultiDay(event)
    ? {
        title: `${formatDate(event.starts_at, 'long')}, ${formatStartTime(event)}`,
        subtitle: t('detail.until', {
          date: formatDate(event.ends_at, 'long'),
          time: formatTime(event.ends_at),
        }),
      }
    : { title: formatSessionTimeRange(event), subtitle: formatDate(event.starts_at, 'long') };

  return (
    <RowGroup>
      <ListRow {...timeText} leading={<IconTile icon="time" tone={tone} />} />
      <ListRow
        title={event.gym_name}
        subtitle={joinDetails(`${event.gym_address}, ${event.gym_city}`, distance)}
        leading={<IconTile icon="location" tone={tone} />}
      />
      {event.price_note !== '' && (
        <ListRow
          title={event.price_note}
          subtitle={t('detail.price')}
          leading={<IconTile icon="pricetag" tone={tone} />}
        />
      )}
    </RowGroup>
  );
}
