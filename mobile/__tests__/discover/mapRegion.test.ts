import {
  getEnclosingRegion,
  MAX_MARKER_COUNT,
  selectVisiblePoints,
} from '../../src/utils/mapRegion';

const HAMBURG = { lat: 53.55, lng: 9.99 };
const MUNICH = { lat: 48.14, lng: 11.58 };

test('encloses all given points', () => {
  const points = [HAMBURG, MUNICH];

  expect(selectVisiblePoints(points, getEnclosingRegion(points))).toEqual(points);
});

test('omits points outside the region', () => {
  expect(selectVisiblePoints([HAMBURG, MUNICH], getEnclosingRegion([MUNICH]))).toEqual([MUNICH]);
});

test('includes a point across the antimeridian', () => {
  const point = { lat: -16.8, lng: -179.9 };
  const region = { lat: -17, lng: 179, latSpan: 4, lngSpan: 4 };

  expect(selectVisiblePoints([point], region)).toEqual([point]);
});

test('limits the number of points', () => {
  const points = Array.from({ length: MAX_MARKER_COUNT + 1 }, () => MUNICH);

  expect(selectVisiblePoints(points, getEnclosingRegion(points))).toHaveLength(MAX_MARKER_COUNT);
});
