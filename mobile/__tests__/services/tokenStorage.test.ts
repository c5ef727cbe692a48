import { nativeTokenStorage } from '../../src/services/native/tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

test('returns the token that was stored', async () => {
  await nativeTokenStorage.setToken('secret');

  expect(await nativeTokenStorage.getToken()).toBe('secret');
});

test('returns null after the token was deleted', async () => {
  await nativeTokenStorage.setToken('secret');

  await nativeTokenStorage.deleteToken();

  expect(await nativeTokenStorage.getToken()).toBeNull();
});
