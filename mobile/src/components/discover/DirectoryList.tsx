import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { selectOriginMode } from '../../store/discoveryStore';
import { NEARBY_RADIUS_KM } from '../../utils/distance';
import { searchGyms, type GymFilter, type IndexedGym } from '../../utils/gymSearch';
import { Column, EmptyState, Icon, List, Row, Text } from '../ui';
import { DirectoryGymCard } from './DirectoryGymCard';
import { LocationPrompt } from './LocationPrompt';

interface DirectoryListProps {
  index: readonly IndexedGym[];
  filter: GymFilter;
  onRefresh: () => Promise<unknown>;
}

export function DirectoryList({ index, filter, onRefresh }: DirectoryListProps): ReactNode {
  const { coordinates, isLocating } = useSearchOrigin();
  const matches = useMemo(
    () => searchGyms(index, filter, coordinates),
    [index, filter, coordinates],
  );
  const isLimitedToNearby = coordinates !== undefined && filter.query.trim() === '';

  return (
    <List
      variant="cards"
      data={matches}
      keyExtractor={({ gym }) => gym.id}
      renderItem={({ item }) => <DirectoryGymCard {...item} />}
      header={
        coordinates || isLocating ? <PrivacyNote isLocating={isLocating} /> : <LocationPrompt />
      }
      empty={isLimitedToNearby ? <NoNearbyGyms /> : <NoMatchingGyms />}
      onRefresh={onRefresh}
    />
  );
}

function PrivacyNote({ isLocating }: { isLocating: boolean }): ReactNode {
  const { t } = useTranslation('discover');
  return (
    <Row gap="xs">
      <Icon name={isLocating ? 'navigate' : 'lock-closed'} size={14} />
      <Column flex>
        <Text variant="caption">{t(isLocating ? 'origin.locating' : 'origin.privacyNote')}</Text>
      </Column>
    </Row>
  );
}

function NoNearbyGyms(): ReactNode {
  const { t } = useTranslation('discover');
  return (
    <EmptyState
      icon="compass"
      title={t('noNearbyGyms.title', { distance: NEARBY_RADIUS_KM })}
      message={t('noNearbyGyms.message')}
      action={{ label: t('noNearbyGyms.action'), onPress: () => selectOriginMode('none') }}
    />
  );
}

function NoMatchingGyms(): ReactNode {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="search"
      title={t('noMatchingGyms.title')}
      message={t('noMatchingGyms.message')}
      action={{
        label: t('noMatchingGyms.action'),
        onPress: () => navigation.navigate('JoinWithCode', {}),
      }}
    />
  );
}
