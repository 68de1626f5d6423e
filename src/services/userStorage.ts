import type { Device, KeyValueStorage, Unsubscribe } from '../types/device';
import { createStore } from './store';

const USER_KEY_PREFIX = 'user/';

/** One user's stored values. They are loaded when the session starts, so reads are synchronous. */
export interface UserStorage {
  getItem(name: string): string | null;
  setItem(name: string, value: string): void;
  removeItem(name: string): void;
  subscribe(listener: () => void): Unsubscribe;
  /** Ignores later writes, so that a throttled save cannot restore data after sign-out. */
  close(): void;
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** A value that cannot be read counts as missing. */
async function readValues(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Record<string, string | null>> {
  const keys = await listKeys(storage, prefix).catch(() => []);
  const entries = keys.map(async key => {
    const value = await storage.getItem(key).catch(() => null);
    return [key.slice(prefix.length), value] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}

export async function openUserStorage(device: Device, userId: string): Promise<UserStorage> {
  const { storage, crashReporter } = device;
  const prefix = `${USER_KEY_PREFIX}${userId}/`;
  const values = createStore(await readValues(storage, prefix));
  let isClosed = false;

  function writeValue(name: string, value: string | null): void {
    if (isClosed) return;
    values.setState({ ...values.getState(), [name]: value });
    const key = `${prefix}${name}`;
    const write = value === null ? storage.removeItem(key) : storage.setItem(key, value);
    write.catch((error: Error) => crashReporter.reportError(error));
  }

  return {
    getItem: name => values.getState()[name] ?? null,
    setItem: writeValue,
    removeItem: name => writeValue(name, null),
    subscribe: values.subscribe,
    close() {
      isClosed = true;
    },
  };
}

/** Removes the values of every user. */
export async function clearUserStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await listKeys(storage, USER_KEY_PREFIX);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
