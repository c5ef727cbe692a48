import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '../services/deviceServices';
import type { LocationFailure } from '../services/location';
import { selectOriginMode, useDiscoveryStore, type OriginMode } from '../store/discoveryStore';
import type { Coordinates } from '../utils/distance';

const DEVICE_LOCATION_KEY = ['deviceLocation'];

interface SearchOrigin {
  mode: OriginMode;
  /** The device's or the typed city's. Never pass them, or anything derived, to a request or a map. */
  coordinates: Coordinates | undefined;
  isLocating: boolean;
  locationFailure: LocationFailure | undefined;
  /** Asks for the location permission and switches to the `device` mode. */
  selectDeviceLocation: () => Promise<void>;
}

/** Returns the point from which distances to gyms and events are measured. */
export function useSearchOrigin(): SearchOrigin {
  const { location } = useDeviceServices();
  const queryClient = useQueryClient();
  const { originMode: mode, city } = useDiscoveryStore();
  const { data, isPending, isError } = useQuery({
    queryKey: DEVICE_LOCATION_KEY,
    queryFn: () => location.getCurrentLocation(),
    enabled: mode === 'device',
    // Returning from the system settings must pick up a changed permission.
    refetchOnWindowFocus: 'always',
  });

  async function selectDeviceLocation(): Promise<void> {
    await location.requestPermission();
    selectOriginMode('device');
    await queryClient.resetQueries({ queryKey: DEVICE_LOCATION_KEY });
  }

  if (mode !== 'device') {
    const coordinates = mode === 'city' && city ? city : undefined;
    return {
      mode,
      coordinates,
      isLocating: false,
      locationFailure: undefined,
      selectDeviceLocation,
    };
  }
  return {
    mode,
    coordinates: data?.coordinates,
    isLocating: isPending,
    locationFailure: isError ? 'unavailable' : data?.failure,
    selectDeviceLocation,
  };
}
