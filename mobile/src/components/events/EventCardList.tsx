import type { ReactNode } from 'react';

import type { EventListQuery } from '../../api/events';
import type { Event } from '../../api/generated';
import { getPaginationProps } from '../../api/pagination';
import type { Coordinates } from '../../utils/distance';
import { QueryState } from '../query/QueryState';
import { List } from '../ui';
import { EventCard } from './EventCard';
import { EventCardsSkeleton } from './EventCardsSkeleton';

interface EventCardListProps {
  query: EventListQuery;
  /** The events of query that pass the current filters. */
  events: Event[];
  origin?: Coordinates;
  header?: ReactNode;
  empty: ReactNode;
}

export function EventCardList({
  query,
  events,
  origin,
  header,
  empty,
}: EventCardListProps): ReactNode {
  return (
    <QueryState query={query} skeleton={<EventCardsSkeleton />}>
      {() => (
        <List
          {...getPaginationProps(query)}
          variant="cards"
          data={events}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <EventCard event={item} origin={origin} />}
          header={header}
          empty={empty}
        />
      )}
    </QueryState>
  );
}
