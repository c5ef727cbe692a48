import { useContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSelectedGym } from '../../api/memberships';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useDeviceServices } from '../../services/deviceServices';
import { useDiscoveryStore } from '../../store/discoveryStore';
import { createThemedStyles, radius, spacing } from '../../theme';
import { calculateDistanceKm, type Coordinates } from '../../utils/distance';
import { filterGyms, type GymFilter, type IndexedGym } from '../../utils/gymSearch';
import { getEnclosingRegion, selectVisiblePoints, type MapRegion } from '../../utils/mapRegion';
import { Card, Text } from '../ui';
import { BottomPaddingContext } from '../ui/Screen';
import { DirectoryGymCard } from './DirectoryGymCard';

interface DirectoryMapProps {
  /** It must not be empty. */
  index: readonly IndexedGym[];
  filter: GymFilter;
  onLoadFailure: () => void;
}

/** Opens on the typed city, the selected gym or the whole directory, never on the device's location. */
export function DirectoryMap(props: DirectoryMapProps): ReactNode {
  const { originMode, city, countryCode } = useDiscoveryStore();
  const { gym: selectedGym } = useSelectedGym();

  function listInitialPoints(): Coordinates[] {
    if (originMode === 'city' && city) return [city];
    if (selectedGym && countryCode === null) return [selectedGym];
    return props.index.map(({ gym }) => gym);
  }

  const initialRegion = getEnclosingRegion(listInitialPoints());
  return <GymMap key={JSON.stringify(initialRegion)} {...props} initialRegion={initialRegion} />;
}

interface GymMapProps extends DirectoryMapProps {
  initialRegion: MapRegion;
}

function GymMap({ index, filter, initialRegion, onLoadFailure }: GymMapProps): ReactNode {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const marginBottom = useContext(BottomPaddingContext) - spacing.sm;
  const { MapView } = useDeviceServices().map;
  const { coordinates } = useSearchOrigin();
  const [region, setRegion] = useState(initialRegion);
  const [selectedGymId, setSelectedGymId] = useState<string>();

  // Markers are neither limited nor ordered by distance, which would reveal the device's location.
  const visibleGyms = useMemo(
    () => selectVisiblePoints(filterGyms(index, filter), region),
    [index, filter, region],
  );
  const selectedGym = visibleGyms.find(({ id }) => id === selectedGymId);

  return (
    <View style={[styles.frame, { marginBottom }]}>
      <MapView
        initialRegion={initialRegion}
        markers={visibleGyms}
        selectedMarkerId={selectedGymId}
        onSelectMarker={setSelectedGymId}
        onRegionChange={setRegion}
        onLoadFailure={onLoadFailure}
      />
      <View style={styles.overlay}>
        {selectedGym && (
          <DirectoryGymCard
            gym={selectedGym}
            distanceKm={coordinates && calculateDistanceKm(coordinates, selectedGym)}
          />
        )}
        {visibleGyms.length === 0 && (
          <Card>
            <Text align="center">{t('map.noGyms')}</Text>
          </Card>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.xxl },
}));
