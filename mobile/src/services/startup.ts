import { getAccount } from '../api/generated';
import { configureApiClient } from '../api/httpClient';
import { deletePersistedQueries } from '../api/queryPersistence';
import { clearCredentials, setCredentials, useAccountStore } from '../store/accountStore';
import { useChecklistStore } from '../store/checklistStore';
import { useClockStore } from '../store/clockStore';
import { useDeviceSettingsStore } from '../store/deviceSettingsStore';
import { useDiscoveryStore } from '../store/discoveryStore';
import { useLinkStore } from '../store/linkStore';
import { useSelectedGymStore } from '../store/selectedGymStore';
import type { DeviceServices } from './deviceServices';
import type { TokenStorage } from './tokenStorage';

const PERSISTED_STORES = [
  useAccountStore,
  useClockStore,
  useDiscoveryStore,
  useChecklistStore,
  useLinkStore,
  useSelectedGymStore,
  useDeviceSettingsStore,
];

/** Loads the stores and the auth token from the device. It needs no connection. */
export async function restoreAppState({ apiBaseUrl, tokenStorage }: DeviceServices): Promise<void> {
  configureApiClient(apiBaseUrl);
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
  if (useAccountStore.getState().isRevocationPending) return;
  try {
    await restoreCredentials(await tokenStorage.getToken());
  } catch (error) {
    console.warn('Failed to restore the auth token', error);
    clearCredentials();
  }
}

async function restoreCredentials(token: string | null): Promise<void> {
  if (!token) {
    clearCredentials();
    return;
  }
  useAccountStore.setState({ token });
  // The iOS keychain outlives a reinstall, which leaves a token without its stored user.
  if (!useAccountStore.getState().user) {
    const { data: user } = await getAccount();
    setCredentials({ token, user });
  }
}

async function storeAuthState(tokenStorage: TokenStorage): Promise<void> {
  const { token, isRevocationPending } = useAccountStore.getState();
  if (token) return tokenStorage.setToken(token);
  if (!isRevocationPending) await tokenStorage.deleteToken();
  await deletePersistedQueries();
}

/** Updates device storage at each sign-in and sign-out, until the returned function is called. */
export function persistAuthChanges(tokenStorage: TokenStorage): () => void {
  return useAccountStore.subscribe((state, previousState) => {
    if (state.token === previousState.token) return;
    storeAuthState(tokenStorage).catch((error: unknown) =>
      console.error('Failed to persist the auth state', error),
    );
  });
}
