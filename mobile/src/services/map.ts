import type { ComponentType } from 'react';

import type { Coordinates } from '../utils/distance';
import type { MapRegion } from '../utils/mapRegion';

export interface MapMarker extends Coordinates {
  id: string;
  name: string;
}

/** The map provider sees the region and the markers, so neither may depend on the device's location. */
export interface MapViewProps {
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  selectedMarkerId: string | undefined;
  /** Receives undefined for a press on the map itself. */
  onSelectMarker: (markerId: string | undefined) => void;
  onRegionChange: (region: MapRegion) => void;
  onLoadFailure: () => void;
}

export interface MapService {
  /** False when the build has no map API key. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
