import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGym } from '../../api/gyms';
import { invalidateGym } from '../../api/memberships';
import { GymAboutSection } from '../../components/discover/GymAboutSection';
import { GymMembershipFooter } from '../../components/discover/GymMembershipFooter';
import { GymProfileHeader } from '../../components/discover/GymProfileHeader';
import { GymOpenEvents } from '../../components/events/GymOpenEvents';
import { ActingProfileMenu } from '../../components/family/ActingProfileMenu';
import { DetailSkeleton } from '../../components/query/DetailSkeleton';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { ReadOnlySchedule } from '../../components/schedule/ReadOnlySchedule';
import { Screen, SectionHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { getMonogramTone } from '../../theme';

export function GymProfileScreen({ route }: RootScreenProps<'GymProfile'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const gymQuery = useGym(gymId);
  const loadedGym = getAccessibleData(gymQuery);

  return (
    <Screen
      titleContent={<ActingProfileMenu purpose="viewing" />}
      gradient={loadedGym && getMonogramTone(loadedGym.name)}
      footer={loadedGym && <GymMembershipFooter gymId={gymId} />}
      onRefresh={() => invalidateGym(queryClient, gymId)}
    >
      <QueryState query={gymQuery} skeleton={<DetailSkeleton />} hideStaleBanner>
        {(gym) => (
          <>
            <GymProfileHeader gym={gym} />
            <SectionHeader title={t('tabs.Schedule')} />
            <ReadOnlySchedule gym={gym} />
            <GymOpenEvents gymId={gymId} />
            <GymAboutSection gym={gym} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
