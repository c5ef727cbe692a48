import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymSessions, useTeachingSessions } from '../../api/attendance';
import type { Gym } from '../../api/generated';
import { useSelectedGym } from '../../api/memberships';
import { getPaginationProps } from '../../api/pagination';
import { TeachingSessionList } from '../../components/attendance/TeachingSessionList';
import { QueryState } from '../../components/query/QueryState';
import {
  EmptyState,
  IconButton,
  Screen,
  SegmentedControl,
  type ButtonProps,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function MySessionsScreen({ navigation }: RootScreenProps<'MySessions'>): ReactNode {
  const { t } = useTranslation(['attendance', 'manage', 'ranks']);
  const { gym, isAdmin } = useSelectedGym();
  const [scope, setScope] = useState<'own' | 'gym'>('own');
  const showGymAction = { label: t('sessions.showGym'), onPress: () => setScope('gym') };

  return (
    <Screen
      layout="list"
      title={t('sessions.title')}
      actions={
        gym && (
          <>
            <IconButton
              icon="people-outline"
              label={t('manage:members.title')}
              onPress={() => navigation.navigate('Members', { gymId: gym.id })}
            />
            <IconButton
              icon="ribbon-outline"
              label={t('ranks:title')}
              onPress={() => navigation.navigate('Ranks', { gymId: gym.id })}
            />
          </>
        )
      }
    >
      {isAdmin && (
        <SegmentedControl
          value={scope}
          onChange={setScope}
          options={[
            { value: 'own', label: t('sessions.scopes.own') },
            { value: 'gym', label: t('sessions.scopes.gym') },
          ]}
        />
      )}
      {gym && isAdmin && scope === 'gym' ? (
        <GymSessions gym={gym} />
      ) : (
        <OwnSessions selectedGymId={gym?.id} emptyAction={isAdmin ? showGymAction : undefined} />
      )}
    </Screen>
  );
}

interface OwnSessionsProps {
  selectedGymId: string | undefined;
  emptyAction: ButtonProps | undefined;
}

function OwnSessions({ selectedGymId, emptyAction }: OwnSessionsProps): ReactNode {
  const { t } = useTranslation('attendance');
  const query = useTeachingSessions();
  return (
    <QueryState query={query}>
      {(sessions) => (
        <TeachingSessionList
          {...getPaginationProps(query)}
          sessions={sessions}
          getDetail={({ gym_id, gym_name }) => (gym_id === selectedGymId ? undefined : gym_name)}
          empty={
            <EmptyState
              icon="calendar"
              title={t('sessions.emptyTitle')}
              message={t('sessions.emptyMessage')}
              action={emptyAction}
            />
          }
        />
      )}
    </QueryState>
  );
}

function GymSessions({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation('attendance');
  const query = useGymSessions(gym);
  return (
    <QueryState query={query}>
      {(sessions) => (
        <TeachingSessionList
          sessions={sessions}
          getDetail={(session) => session.instructor_name}
          onRefresh={query.refetch}
          empty={
            <EmptyState
              icon="calendar"
              title={t('sessions.emptyGymTitle')}
              message={t('sessions.emptyGymMessage')}
            />
          }
        />
      )}
    </QueryState>
  );
}
