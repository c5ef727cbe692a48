import type { Coordinates } from './distance';

const CITY_SPAN_DEGREES = 0.4;
const BOUNDS_PADDING_FACTOR = 1.3;
const MAX_LAT_SPAN_DEGREES = 160;
const MAX_LNG_SPAN_DEGREES = 350;

/** Native maps slow down with more markers than this. */
export const MAX_MARKER_COUNT = 150;

/** A centre and the visible span around it, in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

/** Returns a region that shows all points, and at least a city's area. points must not be empty. */
export function getEnclosingRegion(points: readonly Coordinates[]): MapRegion {
  const [lat, latSpan] = getPaddedRange(
    points.map((point) => point.lat),
    MAX_LAT_SPAN_DEGREES,
  );
  const [lng, lngSpan] = getPaddedRange(
    points.map((point) => point.lng),
    MAX_LNG_SPAN_DEGREES,
  );
  return { lat, lng, latSpan, lngSpan };
}

function getPaddedRange(values: number[], maxSpan: number): [center: number, span: number] {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const span = Math.max((max - min) * BOUNDS_PADDING_FACTOR, CITY_SPAN_DEGREES);
  return [(min + max) / 2, Math.min(span, maxSpan)];
}

/** Returns the signed degrees from fromLng to toLng along the shorter way around the globe. */
export function getLongitudeOffset(fromLng: number, toLng: number): number {
  return ((toLng - fromLng + 540) % 360) - 180;
}

/** Returns the first MAX_MARKER_COUNT points inside region. */
export function selectVisiblePoints<Point extends Coordinates>(
  points: readonly Point[],
  region: MapRegion,
): Point[] {
  return points
    .filter(
      ({ lat, lng }) =>
        Math.abs(lat - region.lat) <= region.latSpan / 2 &&
        Math.abs(getLongitudeOffset(region.lng, lng)) <= region.lngSpan / 2,
    )
    .slice(0, MAX_MARKER_COUNT);
}
