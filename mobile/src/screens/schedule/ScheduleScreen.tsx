import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gym } from '../../api/generated';
import { useMyMemberships, useSelectedGym } from '../../api/memberships';
import { ActingProfileMenu } from '../../components/family/ActingProfileMenu';
import { GymSwitcher } from '../../components/home/GymSwitcher';
import { QueryState } from '../../components/query/QueryState';
import { DaySchedule } from '../../components/schedule/DaySchedule';
import { DisciplineFilter } from '../../components/schedule/DisciplineFilter';
import { WeekPicker } from '../../components/schedule/WeekPicker';
import { AddSessionButton } from '../../components/sessionStaff/AddSessionButton';
import { Button, EmptyState, Screen, Skeleton, SkeletonCards } from '../../components/ui';
import { useScheduleWeek } from '../../hooks/useScheduleWeek';

export function ScheduleScreen(): ReactNode {
  const { gym } = useSelectedGym();
  return gym ? <GymSchedule key={gym.id} gym={gym} /> : <ScheduleWithoutGym />;
}

function GymSchedule({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const week = useScheduleWeek(gym);
  const [discipline, setDiscipline] = useState<string | null>(null);

  return (
    <Screen
      titleContent={<GymSwitcher gym={gym} title={t('common:tabs.Schedule')} />}
      actions={
        <DisciplineFilter
          disciplines={gym.disciplines}
          value={discipline}
          onChange={setDiscipline}
        />
      }
      toolbar={
        <>
          <ActingProfileMenu purpose="booking" />
          <WeekPicker week={week} />
        </>
      }
      onRefresh={week.query.refetch}
    >
      <DaySchedule week={week} discipline={discipline} />
      <AddSessionButton gymId={gym.id} week={week} />
    </Screen>
  );
}

function ScheduleWithoutGym(): ReactNode {
  const { t } = useTranslation(['schedule', 'common', 'home']);
  const navigation = useNavigation();
  const membershipsQuery = useMyMemberships();
  const skeleton = (
    <Skeleton>
      <SkeletonCards />
    </Skeleton>
  );
  return (
    <Screen title={t('common:tabs.Schedule')} onRefresh={membershipsQuery.refetch}>
      <ActingProfileMenu purpose="booking" />
      <QueryState query={membershipsQuery} skeleton={skeleton}>
        {() => (
          <EmptyState icon="calendar" title={t('noGym.title')} message={t('noGym.message')}>
            <Button
              icon="key-outline"
              label={t('home:gymSwitcher.join')}
              onPress={() => navigation.navigate('JoinWithCode')}
            />
            <Button
              variant="outline"
              icon="compass-outline"
              label={t('home:gymSwitcher.discover')}
              onPress={() => navigation.navigate('DiscoverGyms')}
            />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
