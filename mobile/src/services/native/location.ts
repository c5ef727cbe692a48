import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '../location';

export const LOCATION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

/** Returns a recent or new position, or null after LOCATION_TIMEOUT_MS. */
async function getPosition(): Promise<Location.LocationObject | null> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  if (recentPosition) return recentPosition;

  // getCurrentPositionAsync has no timeout option.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function getCurrentLocation(): Promise<LocationResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { failure: 'disabled' };
  if (!(await Location.getForegroundPermissionsAsync()).granted) return { failure: 'denied' };

  const position = await getPosition();
  if (!position) return { failure: 'unavailable' };
  return { coordinates: { lat: position.coords.latitude, lng: position.coords.longitude } };
}

export const nativeLocation: LocationService = {
  requestPermission: async () => {
    await Location.requestForegroundPermissionsAsync();
  },
  getCurrentLocation,
};
