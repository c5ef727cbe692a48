import type { Event } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { eventTypeTones } from '../../theme';
import { DateTile } from '../ui';

export function EventDateTile({ event }: { event: Event }) {
  const { formatDate } = useFormatters();
  return (
    <DateTile
      label={formatDate(event.starts_at, 'month')}
      day={formatDate(event.starts_at, 'day')}
      tone={event.state === 'cancelled' ? 'neutral' : eventTypeTones[event.type]}
    />
  );
}
