import { calculateDistanceKm } from '../../src/utils/distance';

// Expected values are geodesic distances on the WGS 84 ellipsoid.
test.each([
  ['Berlin and Munich', { lat: 52.52, lng: 13.405 }, { lat: 48.1351, lng: 11.582 }, 504.7],
  ['London and New York', { lat: 51.5074, lng: -0.1278 }, { lat: 40.7128, lng: -74.006 }, 5585.2],
  [
    'São Paulo and Rio de Janeiro',
    { lat: -23.5505, lng: -46.6333 },
    { lat: -22.9068, lng: -43.1729 },
    361.3,
  ],
  [
    'Suva and Apia, across the antimeridian',
    { lat: -18.1416, lng: 178.4419 },
    { lat: -13.8333, lng: -171.7667 },
    1151.0,
  ],
])('is within 0.5%% of the distance between %s', (_name, origin, target, expectedKm) => {
  const relativeError = Math.abs(calculateDistanceKm(origin, target) / expectedKm - 1);

  expect(relativeError).toBeLessThan(0.005);
});

test('returns half the circumference for antipodal points', () => {
  expect(calculateDistanceKm({ lat: 40, lng: -3 }, { lat: -40, lng: 177 })).toBeCloseTo(20_015, 0);
});
