import { HEALTH_PROBE_TIMEOUT_MS } from '../config/network';
import type { Device } from '../types/device';
import type { AppSettings } from '../types/settings';
import { createHttpClient, type HttpClient } from './httpClient';
import { createNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { createServerClock, type ServerClock } from './serverClock';
import { createSessionManager, type SessionManager } from './sessionManager';

/** The objects that live as long as the app. */
export interface AppServices {
  device: Device;
  settings: AppSettings;
  api: HttpClient;
  serverClock: ServerClock;
  networkMonitor: NetworkMonitor;
  sessionManager: SessionManager;
}

export function createAppServices(device: Device, settings: AppSettings): AppServices {
  const api = createHttpClient({
    serverUrl: settings.serverUrl,
    getToken: () => sessionManager.getToken(),
    onUnauthenticated: () => void sessionManager.clearSession(),
    onServerResponse(serverTimeMs) {
      serverClock.setServerTime(serverTimeMs);
      networkMonitor.reportResponse();
    },
    onNoResponse: () => networkMonitor.reportNoResponse(),
  });
  const serverClock = createServerClock(device);
  const networkMonitor: NetworkMonitor = createNetworkMonitor(device.connectivity, () =>
    api.get('/health', { timeoutMs: HEALTH_PROBE_TIMEOUT_MS }),
  );
  const sessionManager: SessionManager = createSessionManager(device, api);
  networkMonitor.subscribe(() => {
    if (networkMonitor.getState() === 'online') sessionManager.sendPendingRevocations();
  });

  return { device, settings, api, serverClock, networkMonitor, sessionManager };
}
