import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyEvents } from '../../api/events';
import { EmptyState, type ButtonProps } from '../ui';
import { EventCardList } from './EventCardList';

/** The user's own events, at any gym and any distance. */
export function SignedUpEventList({ emptyAction }: { emptyAction: ButtonProps }): ReactNode {
  const { t } = useTranslation('events');
  const query = useMyEvents();
  return (
    <EventCardList
      query={query}
      events={query.data ?? []}
      empty={
        <EmptyState
          icon="ticket"
          title={t('empty.signedUp.title')}
          message={t('empty.signedUp.message')}
          action={emptyAction}
        />
      }
    />
  );
}
