import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import type { Gym } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useDeviceServices } from '../../services/deviceServices';
import { createThemedStyles, radius } from '../../theme';
import { calculateDistanceKm } from '../../utils/distance';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar, Column, Row, Text } from '../ui';
import { DisciplinePills } from './DisciplinePills';

export function GymProfileHeader({ gym }: { gym: Gym }): ReactNode {
  const styles = useStyles();
  const { apiBaseUrl } = useDeviceServices();
  const { formatDistance } = useFormatters();
  const { coordinates } = useSearchOrigin();
  const distance = coordinates && formatDistance(calculateDistanceKm(coordinates, gym));

  return (
    <Column gap="lg">
      {gym.photo_url ? (
        <Image
          alt={gym.name}
          source={{ uri: `${apiBaseUrl}${gym.photo_url}` }}
          style={styles.photo}
        />
      ) : null}
      <Row gap="md">
        {!gym.photo_url && <Avatar name={gym.name} shape="square" size={72} />}
        <Column flex>
          <Text role="heading" variant="heading">
            {gym.name}
          </Text>
          <Text selectable variant="label" color="neutral">
            {joinDetails(`${gym.address}, ${gym.city}`, distance)}
          </Text>
        </Column>
      </Row>
      <DisciplinePills disciplines={gym.disciplines} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
