import {
  AxiosError,
  create as createAxiosInstance,
  isAxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { expireAuthToken, useAccountStore } from '../store/accountStore';
import { recordServerTime } from '../store/clockStore';
import { ApiError } from './apiError';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;
/** For photo uploads and CSV exports. */
export const TRANSFER_TIMEOUT_MS = 60_000;
const PROFILE_HEADER = 'X-Profile-Id';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    sentAtMs?: number;
  }
}

export const httpClient = createAxiosInstance({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});
httpClient.interceptors.request.use(prepareRequest);
httpClient.interceptors.response.use(synchronizeClock, handleFailure);

/** Routes the generated API functions through httpClient to apiBaseUrl. */
export function configureApiClient(apiBaseUrl: string): void {
  client.setConfig({
    axios: httpClient,
    baseURL: apiBaseUrl,
    auth: () => useAccountStore.getState().token ?? undefined,
  });
}

/** Returns headers that make one request act as profileId instead of the selected profile. */
export function getProfileHeaders(profileId: string): Record<string, string> {
  return { [PROFILE_HEADER]: profileId };
}

function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const { childProfileId } = useAccountStore.getState();
  if (childProfileId && !config.headers.has(PROFILE_HEADER)) {
    config.headers.set(PROFILE_HEADER, childProfileId);
  }
  config.sentAtMs = Date.now();
  return config;
}

function synchronizeClock(response: AxiosResponse): AxiosResponse {
  const serverTime: unknown = response.headers['x-server-time'];
  const { sentAtMs } = response.config;
  if (typeof serverTime === 'string' && sentAtMs !== undefined) {
    recordServerTime({ serverTimeMs: Date.parse(serverTime), sentAtMs, receivedAtMs: Date.now() });
  }
  return response;
}

function handleFailure(error: unknown): never {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;

  const apiError = new ApiError(error);
  // A late 401 for a previous token must not sign out the current user.
  const usedCurrentToken =
    error.config?.headers.Authorization === `Bearer ${useAccountStore.getState().token}`;
  if (apiError.code === 'unauthenticated' && usedCurrentToken) expireAuthToken();
  throw apiError;
}
