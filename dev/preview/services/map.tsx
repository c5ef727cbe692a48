import { IconButton } from '@matspot/mobile/src/components/ui';
import type { MapService, MapViewProps } from '@matspot/mobile/src/services/map';
import { createThemedStyles, sizes } from '@matspot/mobile/src/theme';
import { getLongitudeOffset } from '@matspot/mobile/src/utils/mapRegion';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const GRID_SIZE = 8;

/** Plots the markers of the initial region on a grid. It has no tiles and does not pan. */
function PreviewMapView({
  initialRegion: region,
  markers,
  selectedMarkerId,
  onSelectMarker,
}: MapViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Array.from({ length: GRID_SIZE ** 2 }, (_, cellIndex) => (
        <View key={cellIndex} style={styles.cell} />
      ))}
      {markers.map(({ id, name, lat, lng }) => (
        <View
          key={id}
          style={[
            styles.marker,
            {
              left: `${50 + (100 * getLongitudeOffset(region.lng, lng)) / region.lngSpan}%`,
              top: `${50 - (100 * (lat - region.lat)) / region.latSpan}%`,
            },
          ]}
        >
          <IconButton
            icon="location"
            size={34}
            color={id === selectedMarkerId ? 'warning' : 'primary'}
            label={name}
            onPress={() => onSelectMarker(id)}
          />
        </View>
      ))}
    </View>
  );
}

export const previewMap: MapService = { isAvailable: true, MapView: PreviewMapView };

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { position: 'absolute', inset: -1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / GRID_SIZE}%`,
    height: `${100 / GRID_SIZE}%`,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  marker: {
    position: 'absolute',
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget,
  },
}));
