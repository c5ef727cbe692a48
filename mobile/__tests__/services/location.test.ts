import type * as Location from 'expo-location';

import { LOCATION_TIMEOUT_MS, nativeLocation } from '../../src/services/native/location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 52.5, longitude: 13.4 } };
const mockedLocation = jest.requireMock<Record<keyof typeof Location, jest.Mock>>('expo-location');

beforeEach(() => {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  mockedLocation.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

afterEach(() => jest.useRealTimers());

test('returns the current position', async () => {
  expect(await nativeLocation.getCurrentLocation()).toEqual({
    coordinates: { lat: 52.5, lng: 13.4 },
  });
});

test('prefers a recent position', async () => {
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 1, longitude: 2 },
  });

  expect(await nativeLocation.getCurrentLocation()).toEqual({ coordinates: { lat: 1, lng: 2 } });
});

test('reports a denied permission', async () => {
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocation.getCurrentLocation()).toEqual({ failure: 'denied' });
});

test('reports disabled location services', async () => {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocation.getCurrentLocation()).toEqual({ failure: 'disabled' });
});

test('times out when no position arrives', async () => {
  jest.useFakeTimers();
  mockedLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = nativeLocation.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual({ failure: 'unavailable' });
});
