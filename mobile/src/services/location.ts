import type { Coordinates } from '../utils/distance';

/** `unavailable` covers a timeout and any other failure of the device's location provider. */
export type LocationFailure = 'denied' | 'disabled' | 'unavailable';

export type LocationResult =
  | { coordinates: Coordinates; failure?: undefined }
  | { coordinates?: undefined; failure: LocationFailure };

export interface LocationService {
  /** Shows the system's permission prompt, if the system still allows asking. */
  requestPermission: () => Promise<void>;
  /** Returns the approximate location. It never prompts. */
  getCurrentLocation: () => Promise<LocationResult>;
}
