import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createGym } from '../../../dev/testing/api/gyms';
import { createUser } from '../../../dev/testing/api/users';
import { startDevServer, type DevServer } from '../../../dev/testing/devServer';
import { readStoredDirectory } from '../../src/api/gymDirectoryStorage';
import type { LocationResult } from '../../src/services/location';
import type { MapViewProps } from '../../src/services/map';
import { fillFields, openTab, pressButton } from '../support/interactions';
import { delayRequests, failRequests, listRequests, setOnline } from '../support/network';
import { selectOption } from '../support/pickers';
import { renderApp } from '../support/renderApp';

const IN_BERLIN = { coordinates: { lat: 52.52, lng: 13.405 } };
const DIRECTORY_REQUEST = /^GET \/gyms(\?|$)/;
const GYM_NAMES = ['Ipê Roxo', 'Isar Academy', 'Riverside Club', 'Tatami West'];

// The directory lists every gym of a server, so this file has its own.
let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
  const gyms = [
    { name: 'Ipê Roxo', city: 'São Paulo', country_code: 'BR', lat: -23.56, lng: -46.69 },
    { name: 'Isar Academy', city: 'Munich', lat: 48.12, lng: 11.56 },
    { name: 'Riverside Club', city: 'Potsdam', lat: 52.4, lng: 13.07, disciplines: ['Judo'] },
    { name: 'Tatami West', lat: 52.5, lng: 13.44 },
  ];
  await Promise.all(gyms.map((gym) => createGym(server, { ...gym, is_listed: true })));
});

afterAll(() => server.stop());

async function renderDiscover(
  locationResult: LocationResult = IN_BERLIN,
  { hasMapKey = true } = {},
) {
  const MapView = jest.fn((_props: MapViewProps) => null);
  const location = {
    requestPermission: jest.fn().mockResolvedValue(undefined),
    getCurrentLocation: jest.fn().mockResolvedValue(locationResult),
  };
  const services = { location, map: { isAvailable: hasMapKey, MapView } };
  const app = await renderApp({ account: await createUser(server), services });
  await openTab('Discover');
  return { ...app, location, MapView, getMapProps: () => MapView.mock.lastCall![0] };
}

async function expectListedGyms(expectedNames: string[]) {
  await waitFor(() => {
    const titles = screen.queryAllByText(new RegExp(`^(${GYM_NAMES.join('|')})$`));
    expect(titles.map((title) => title.props.children)).toEqual(expectedNames);
  });
}

describe('list', () => {
  test('explains the location permission before requesting it', async () => {
    const { location } = await renderDiscover();

    expect(await screen.findByText(/approximate location is enough/)).toBeOnTheScreen();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('lists all gyms by name without a location', async () => {
    await renderDiscover();

    await expectListedGyms(GYM_NAMES);
  });

  test('shows the distance once location is allowed', async () => {
    await renderDiscover();

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: /Tatami West/ })).toBeOnTheScreen();
    expect(await screen.findByText('3.2 km')).toBeOnTheScreen();
  });

  test.each([
    ['denied', "Location isn't allowed"],
    ['disabled', 'Location is switched off'],
    ['unavailable', "Couldn't find your location"],
  ] as const)('names the cause when location is %s', async (failure, expectedTitle) => {
    await renderDiscover({ failure });

    await pressButton('Use my location');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('lists the gyms near a typed city', async () => {
    const { user } = await renderDiscover({ failure: 'denied' });

    await pressButton('Type a city');
    await fillFields({ 'Search cities': 'münchen' });
    await user.press(await within(screen.getByLabelText('Choose a city')).findByText('Munich'));

    await expectListedGyms(['Isar Academy']);
  });

  test('offers all gyms when none is within 200 km', async () => {
    await renderDiscover({ coordinates: { lat: 64.15, lng: -21.94 } });
    await pressButton('Use my location');

    await pressButton('Show gyms anywhere');

    expect(await screen.findByText('Ipê Roxo')).toBeOnTheScreen();
  });

  test('searches by name without accents', async () => {
    await renderDiscover();

    await fillFields({ 'Search gyms by name': 'ipe' });

    await expectListedGyms(['Ipê Roxo']);
  });

  test('suggests an invitation code when no gym matches', async () => {
    await renderDiscover();

    await fillFields({ 'Search gyms by name': 'unknown' });

    expect(await screen.findByText(/ask it for an invitation code/)).toBeOnTheScreen();
  });

  test('filters by a discipline that a gym defined', async () => {
    await renderDiscover();
    await screen.findByText('Tatami West');

    await selectOption('Discipline', 'Judo');

    await expectListedGyms(['Riverside Club']);
  });

  test('downloads only the country that the user picks', async () => {
    const { user } = await renderDiscover();

    await pressButton('Country: All countries');
    await fillFields({ 'Search countries': 'braz' });
    await user.press(await screen.findByRole('radio', { name: 'Brazil' }));

    await expectListedGyms(['Ipê Roxo']);
    expect(listRequests(DIRECTORY_REQUEST).at(-1)).toBe('GET /gyms?country_code=BR');
  });
});

describe('loading', () => {
  test('shows a skeleton during the first load', async () => {
    delayRequests(DIRECTORY_REQUEST);

    await renderDiscover();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('recovers from a failed load with Try again', async () => {
    const restoreRequests = failRequests(DIRECTORY_REQUEST);
    await renderDiscover();
    await screen.findByText("Couldn't load this");
    restoreRequests();

    await pressButton('Try again');

    await expectListedGyms(GYM_NAMES);
  });

  test('shows the stored directory after an offline cold start', async () => {
    const { restartApp } = await renderDiscover();
    await waitFor(async () => expect(await readStoredDirectory(null)).toBeDefined());
    setOnline(false);

    await restartApp();
    await openTab('Discover');

    await expectListedGyms(GYM_NAMES);
    expect(screen.getByText(/You're offline · Last updated/)).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('has no toggle without an API key', async () => {
    await renderDiscover(IN_BERLIN, { hasMapKey: false });
    await screen.findByText('Tatami West');

    expect(screen.queryByRole('tab', { name: 'Map' })).not.toBeOnTheScreen();
  });

  test('is not mounted until it is toggled', async () => {
    const { MapView } = await renderDiscover();
    await screen.findByText('Tatami West');

    expect(MapView).not.toHaveBeenCalled();
  });

  test("has the same region and markers with and without the device's location", async () => {
    const { getMapProps } = await renderDiscover();
    await screen.findByText('Tatami West');
    await openTab('Map');
    const { initialRegion, markers } = getMapProps();

    await openTab('List');
    await pressButton('Use my location');
    await screen.findByText('3.2 km');
    await openTab('Map');

    expect(getMapProps()).toMatchObject({ initialRegion, markers });
  });

  test('has markers for the visible region only', async () => {
    const { getMapProps } = await renderDiscover();
    await screen.findByText('Tatami West');
    await openTab('Map');

    act(() => getMapProps().onRegionChange({ lat: 48, lng: 11.5, latSpan: 1, lngSpan: 1 }));

    expect(getMapProps().markers).toMatchObject([{ name: 'Isar Academy' }]);
  });

  test('shows a card for the selected marker', async () => {
    const { getMapProps } = await renderDiscover();
    await screen.findByText('Tatami West');
    await openTab('Map');
    const marker = getMapProps().markers[0]!;

    act(() => getMapProps().onSelectMarker(marker.id));

    await expectListedGyms([marker.name]);
  });

  test('returns to the list when the map fails to load', async () => {
    const { getMapProps } = await renderDiscover();
    await screen.findByText('Tatami West');
    await openTab('Map');

    act(() => getMapProps().onLoadFailure());

    await expectListedGyms(GYM_NAMES);
  });
});
