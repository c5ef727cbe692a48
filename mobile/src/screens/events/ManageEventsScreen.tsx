import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymEvents } from '../../api/events';
import { zListPeriod } from '../../api/generated/zod.gen';
import { useGymMembership } from '../../api/memberships';
import { getPaginationProps } from '../../api/pagination';
import { EventRow } from '../../components/events/EventRow';
import { QueryState } from '../../components/query/QueryState';
import { Button, EmptyState, List, Screen, SegmentedControl } from '../../components/ui';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import type { RootScreenProps } from '../../navigation/types';

export function ManageEventsScreen({
  navigation,
  route,
}: RootScreenProps<'ManageEvents'>): ReactNode {
  const { gymId, initialPeriod = 'upcoming' } = route.params;
  const { t } = useTranslation('events');
  const { formatSignupCount } = useEventFormatters();
  const isAdmin = useGymMembership(gymId)?.role === 'admin';
  const [period, setPeriod] = useState(initialPeriod);
  const query = useGymEvents(gymId, period);

  return (
    <Screen
      layout="list"
      title={t('title')}
      footer={
        isAdmin && (
          <Button
            icon="add"
            label={t('form.createTitle')}
            onPress={() => navigation.navigate('CreateEvent', { gymId })}
          />
        )
      }
    >
      <SegmentedControl
        options={zListPeriod.options.map((value) => ({ value, label: t(`manage.${value}.label`) }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryState query={query}>
        {(events) => (
          <List
            key={period}
            {...getPaginationProps(query)}
            data={events}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <EventRow
                event={item}
                detail={formatSignupCount(item)}
                status={item.state === 'cancelled' ? 'cancelled' : undefined}
              />
            )}
            empty={
              <EmptyState
                icon="trophy"
                tone="purple"
                title={t(`manage.${period}.emptyTitle`)}
                message={t(`manage.${period}.emptyMessage`)}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
