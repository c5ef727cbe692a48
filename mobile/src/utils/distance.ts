const EARTH_MEAN_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Gyms and events within this distance count as nearby. */
export const NEARBY_RADIUS_KM = 200;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Returns the great-circle distance between origin and target, by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, target: Coordinates): number {
  const halfLatDelta = ((target.lat - origin.lat) * RADIANS_PER_DEGREE) / 2;
  const halfLngDelta = ((target.lng - origin.lng) * RADIANS_PER_DEGREE) / 2;
  const haversine =
    Math.sin(halfLatDelta) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(target.lat * RADIANS_PER_DEGREE) *
      Math.sin(halfLngDelta) ** 2;
  // Rounding can put haversine slightly above 1 for antipodal points.
  return 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
