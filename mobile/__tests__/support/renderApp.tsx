import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { AppStateStatus } from 'react-native';

import type { TestUser } from '../../../dev/testing/api/users';
import { QUERY_CACHE_STORAGE_KEY } from '../../src/api/queryPersistence';
import { App } from '../../src/App';
import type { DeviceServices } from '../../src/services/deviceServices';
import { setCredentials } from '../../src/store/accountStore';
import { device, deviceEvents } from './device';
import { createFakeServices } from './fakeServices';
import { resetStores } from './stores';

interface RenderOptions {
  /** The signed-in user. Without it the app opens on Sign in. */
  account?: TestUser;
  /** The matspot:// link that launches the app. */
  link?: string;
  services?: Partial<DeviceServices>;
}

export interface RenderedApp {
  user: ReturnType<typeof userEvent.setup>;
  services: DeviceServices;
  /** Performs a cold start: memory is lost, and device storage is kept. */
  restartApp: (link?: string) => Promise<void>;
}

async function launchApp(services: DeviceServices, link: string | undefined): Promise<() => void> {
  await resetStores();
  device.launchUrl = link ?? null;
  jest.mocked(hideSplashScreen).mockClear();
  const { unmount } = render(<App services={services} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled(), { timeout: 60_000 });
  return unmount;
}

/** Renders the whole app against the dev server and waits until its splash screen is hidden. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { account } = options;
  const services = createFakeServices(options.services);
  if (account) {
    services.apiBaseUrl = account.server.baseUrl;
    await services.tokenStorage.setToken(account.token);
    setCredentials(account);
  }
  let unmountApp = await launchApp(services, options.link);

  async function restartApp(link?: string): Promise<void> {
    unmountApp();
    unmountApp = await launchApp(services, link);
  }

  return { user: userEvent.setup(), services, restartApp };
}

/** Delivers url to the running app. */
export function openLink(url: string): void {
  act(() => void deviceEvents.emit('url', { url }));
}

export function setAppState(state: AppStateStatus): void {
  act(() => void deviceEvents.emit('appState:change', state));
}

/** Waits until the persisted query cache, whose writes are throttled, contains text. */
export async function waitUntilCached(text: string): Promise<void> {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(text),
  );
}
