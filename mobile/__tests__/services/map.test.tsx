import { fireEvent, render, screen } from '@testing-library/react-native';

import { MAP_LOAD_TIMEOUT_MS, nativeMap } from '../../src/services/native/map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

function renderMap() {
  const handlers = {
    onSelectMarker: jest.fn(),
    onRegionChange: jest.fn(),
    onLoadFailure: jest.fn(),
  };
  render(
    <nativeMap.MapView
      initialRegion={{ lat: 52.5, lng: 13.4, latSpan: 1, lngSpan: 2 }}
      markers={[{ id: 'gym-1', name: 'Tatami West', lat: 52.53, lng: 13.2 }]}
      selectedMarkerId={undefined}
      {...handlers}
    />,
  );
  return handlers;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is unavailable without an API key', () => {
  expect(nativeMap.isAvailable).toBe(false);
});

test("gives the Google map no access to the user's location", () => {
  renderMap();

  expect(screen.root.props).toMatchObject({ provider: 'google', showsUserLocation: false });
});

test('reports a pressed marker', () => {
  const { onSelectMarker } = renderMap();

  fireEvent.press(screen.getByLabelText('Tatami West'));

  expect(onSelectMarker).toHaveBeenCalledWith('gym-1');
});

test('reports the region after a pan', () => {
  const { onRegionChange } = renderMap();

  fireEvent(screen.root, 'regionChangeComplete', {
    latitude: 1,
    longitude: 2,
    latitudeDelta: 3,
    longitudeDelta: 4,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 1, lng: 2, latSpan: 3, lngSpan: 4 });
});

test('reports a failure when the tiles do not load', () => {
  const { onLoadFailure } = renderMap();

  jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS);

  expect(onLoadFailure).toHaveBeenCalledTimes(1);
});

test('reports no failure after the tiles load', () => {
  const { onLoadFailure } = renderMap();

  fireEvent(screen.root, 'mapLoaded');
  jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS);

  expect(onLoadFailure).not.toHaveBeenCalled();
});
