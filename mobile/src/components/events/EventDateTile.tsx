import type { ReactNode } from 'react';

import type { Event } from '../../api/generated';
import { eventTypeTones } from '../../theme';
import { DateTile } from '../ui';

export function EventDateTile({ event }: { event: Event }): ReactNode {
  return (
    <DateTile
      date={event.starts_at}
      tone={event.state === 'cancelled' ? 'neutral' : eventTypeTones[event.type]}
    />
  );
}
