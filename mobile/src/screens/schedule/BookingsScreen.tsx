import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyBookings } from '../../api/bookings';
import type { ListPeriod } from '../../api/generated';
import { zListPeriod } from '../../api/generated/zod.gen';
import { getPaginationProps } from '../../api/pagination';
import { useRecurringBookings } from '../../api/recurringBookings';
import { BookingRow } from '../../components/booking/BookingRow';
import { ActingProfileMenu } from '../../components/family/ActingProfileMenu';
import { QueryState } from '../../components/query/QueryState';
import { RecurringBookingsSection } from '../../components/recurring/RecurringBookingsSection';
import {
  EmptyState,
  List,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonRows,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

const skeleton = (
  <Skeleton>
    <SkeletonRows count={6} />
  </Skeleton>
);

export function BookingsScreen({ navigation }: RootScreenProps<'Bookings'>): ReactNode {
  const { t } = useTranslation('schedule');
  const [period, setPeriod] = useState<ListPeriod>('upcoming');
  const query = useMyBookings(period);
  const { data: recurringBookings = [] } = useRecurringBookings();
  const showsRecurringBookings = period === 'upcoming' && recurringBookings.length > 0;

  const emptyState = (
    <EmptyState
      icon="bookmark"
      title={t(`bookings.${period}.emptyTitle`)}
      message={t(`bookings.${period}.emptyMessage`)}
      action={{
        label: t('bookings.openSchedule'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }),
      }}
    />
  );

  return (
    <Screen layout="list" title={t('bookings.title')}>
      <ActingProfileMenu purpose="viewing" />
      <SegmentedControl
        options={zListPeriod.options.map((value) => ({
          value,
          label: t(`bookings.${value}.label`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryState query={query} skeleton={skeleton}>
        {(sessions) => (
          <List
            key={period}
            data={sessions}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <BookingRow session={item} />}
            header={
              showsRecurringBookings && (
                <RecurringBookingsSection recurringBookings={recurringBookings} />
              )
            }
            empty={emptyState}
            {...getPaginationProps(query)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
