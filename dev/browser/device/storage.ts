import type { KeyValueStorage } from '../../../src/types/device';

/** Separates the app's keys from those that the other browser services keep in localStorage. */
const KEY_PREFIX = 'storage:';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(`${KEY_PREFIX}${key}`),
  setItem: async (key, value) => localStorage.setItem(`${KEY_PREFIX}${key}`, value),
  removeItem: async key => localStorage.removeItem(`${KEY_PREFIX}${key}`),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
};
