import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMembershipsQueryOptions } from '../../api/memberships';
import { useLiveQuery } from '../../api/realtime/liveQuery';
import { selectProfile } from '../../store/accountStore';
import { QueryState } from '../query/QueryState';
import { Avatar, IconTile, ListRow, RowGroup, Skeleton, SkeletonRows, StatusPill } from '../ui';

const skeleton = (
  <Skeleton>
    <SkeletonRows count={2} />
  </Skeleton>
);

interface ChildGymsProps {
  childId: string;
}

/** A child's gyms and the ways to join another. Each row switches to the child's profile. */
export function ChildGyms({ childId }: ChildGymsProps): ReactNode {
  const { t } = useTranslation(['gyms', 'discover']);
  const navigation = useNavigation();
  const query = useLiveQuery(getMembershipsQueryOptions(childId));

  function openAsChild(screenName: 'MyGyms' | 'JoinWithCode' | 'DiscoverGyms'): void {
    selectProfile(childId);
    navigation.navigate(screenName);
  }

  return (
    <QueryState query={query} skeleton={skeleton}>
      {(memberships) => (
        <RowGroup>
          {memberships.map(({ id, gym, state }) => (
            <ListRow
              key={id}
              title={gym.name}
              subtitle={gym.city}
              leading={<Avatar shape="square" name={gym.name} photoUrl={gym.photo_url} />}
              status={
                state === 'pending' && (
                  <StatusPill tone="warning" label={t('discover:card.pending')} />
                )
              }
              onPress={() => openAsChild('MyGyms')}
            />
          ))}
          <ListRow
            title={t('join.title')}
            leading={<IconTile icon="key" tone="teal" />}
            onPress={() => openAsChild('JoinWithCode')}
          />
          <ListRow
            title={t('noGym.discover')}
            leading={<IconTile icon="compass" />}
            onPress={() => openAsChild('DiscoverGyms')}
          />
        </RowGroup>
      )}
    </QueryState>
  );
}
