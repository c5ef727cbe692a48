import type { TokenStorage } from '@matspot/mobile/src/services/tokenStorage';

export const TOKEN_STORAGE_KEY = 'preview.authToken';

export const previewTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
