import type { LocationResult, LocationService } from '@matspot/mobile/src/services/location';

function getCurrentLocation(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      ({ code, PERMISSION_DENIED }) =>
        resolve({ failure: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: 10_000 },
    );
  });
}

export const previewLocation: LocationService = {
  // A browser prompts on the first position request.
  requestPermission: () => Promise.resolve(),
  getCurrentLocation,
};
