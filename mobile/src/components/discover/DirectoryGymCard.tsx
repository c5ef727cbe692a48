import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymMembership } from '../../api/memberships';
import { useFormatters } from '../../hooks/useFormatters';
import type { GymMatch } from '../../utils/gymSearch';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar, Card, Column, Row, Text, useIsNarrowLayout } from '../ui';
import { DisciplinePills } from './DisciplinePills';

/** Shows a monogram, because the order of photo requests would reveal which gyms are nearest. */
export function DirectoryGymCard({ gym, distanceKm }: GymMatch): ReactNode {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const membership = useGymMembership(gym.id);
  const membershipLabel =
    membership && t(membership.state === 'active' ? 'card.member' : 'card.pending');
  const pills = <DisciplinePills disciplines={gym.disciplines} maxCount={2} />;

  return (
    <Card gap="sm" onPress={() => navigation.navigate('GymProfile', { gymId: gym.id })}>
      <Row gap="md" align="flex-start">
        <Avatar name={gym.name} shape="square" size={isNarrow ? 38 : 70} />
        <Column flex gap="sm">
          <Row align="flex-start">
            <Column flex>
              <Text variant="row">{gym.name}</Text>
              <Text variant="caption">{joinDetails(gym.city, membershipLabel)}</Text>
            </Column>
            {distanceKm !== undefined && (
              <Text variant="bodyStrong" color="primary">
                {formatDistance(distanceKm)}
              </Text>
            )}
          </Row>
          {!isNarrow && pills}
        </Column>
      </Row>
      {isNarrow && pills}
    </Card>
  );
}
