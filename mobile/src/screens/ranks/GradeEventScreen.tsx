import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import { useRankSystems } from '../../api/ranks';
import { QueryState } from '../../components/query/QueryState';
import { GradingForm } from '../../components/ranks/GradingForm';
import { NoRankSystems } from '../../components/ranks/NoRankSystems';
import { Screen } from '../../components/ui';
import { useGymDate } from '../../hooks/useGymDate';
import type { RootScreenProps } from '../../navigation/types';

export function GradeEventScreen({ route }: RootScreenProps<'GradeEvent'>): ReactNode {
  const { gymId, eventId } = route.params;
  const { t } = useTranslation('ranks');
  const today = useGymDate(gymId);
  const eventQuery = useEvent(eventId);
  const systemsQuery = useRankSystems(gymId);
  const event = eventQuery.data;
  const systems = systemsQuery.data?.items ?? [];

  if (event && systems[0]) {
    return <GradingForm event={event} systems={systems} initialSystem={systems[0]} today={today} />;
  }
  return (
    <Screen title={t('grading.title')}>
      <QueryState<unknown> query={event ? systemsQuery : eventQuery}>
        {() => <NoRankSystems gymId={gymId} />}
      </QueryState>
    </Screen>
  );
}
