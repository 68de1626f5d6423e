import type { NotificationPreferences, NotificationPreferencesPatch } from '@unfurl/contract';
import type { Device, KeyValueStorage } from '../types/device';
import type { HttpClient } from './httpClient';

/** Outside the user's storage, so that it identifies the phone across sign-ins. */
const INSTALLATION_ID_KEY = 'installationId';

/** The id grants no access, so `Math.random` is sufficient. */
async function getInstallationId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const id = Array.from({ length: 3 }, () => Math.random().toString(36).slice(2)).join('');
  await storage.setItem(INSTALLATION_ID_KEY, id);
  return id;
}

export async function putDevice(
  api: HttpClient,
  { storage, platform }: Device,
  enabled: boolean,
): Promise<void> {
  await api.put('/devices', { token: await getInstallationId(storage), platform, enabled });
}

export function fetchNotificationPreferences(
  api: HttpClient,
  signal: AbortSignal,
): Promise<NotificationPreferences> {
  return api.get('/me/notifications', { signal });
}

export function patchNotificationPreferences(
  api: HttpClient,
  patch: NotificationPreferencesPatch,
): Promise<NotificationPreferences> {
  return api.patch('/me/notifications', patch);
}
