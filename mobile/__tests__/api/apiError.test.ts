import { AxiosError, type AxiosAdapter } from 'axios';

import { httpClient } from '../../src/api/httpClient';

afterEach(() => void jest.useRealTimers());

test.each([
  [14_999, 'offline'],
  [15_000, 'timeout'],
])('a network error after %i ms has the code %s', async (elapsedMs, expectedCode) => {
  jest.useFakeTimers();
  const adapter: AxiosAdapter = async (config) => {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };

  await expect(httpClient.get('/me', { adapter })).rejects.toMatchObject({ code: expectedCode });
});
