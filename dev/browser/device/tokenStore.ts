import type { TokenStore } from '../../../src/types/device';
import { storage } from './storage';

const TOKEN_KEY = 'token';

export const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Replaces the session with the one in a `#token=…` fragment, and removes the fragment. */
export async function importTokenFromUrl(): Promise<void> {
  const token = new URLSearchParams(location.hash.slice(1)).get('token');
  if (!token) return;
  history.replaceState(null, '', `${location.pathname}${location.search}`);
  // The stored values belong to the previous session's user.
  for (const key of await storage.getAllKeys()) await storage.removeItem(key);
  await tokenStore.setToken(token);
}
