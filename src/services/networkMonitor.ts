import { HEALTH_PROBE_MAX_DELAY_MS, HEALTH_PROBE_MIN_DELAY_MS } from '../config/network';
import type { Connectivity, Unsubscribe } from '../types/device';
import { createStore, type ReadonlyStore } from './store';

/** The app is offline when the phone has no connection or the server fails its health probe. */
export interface NetworkMonitor extends ReadonlyStore<'online' | 'offline'> {
  /** Monitors until the returned function is called. */
  start(): Unsubscribe;
  reportResponse(): void;
  /** Starts a probe: one failed request does not prove that the server is unreachable. */
  reportNoResponse(): void;
}

export function createNetworkMonitor(
  connectivity: Connectivity,
  fetchHealth: () => Promise<unknown>,
): NetworkMonitor {
  const store = createStore<'online' | 'offline'>('online');
  let hasConnection = false;
  let isProbeInFlight = false;
  let probeDelayMs = HEALTH_PROBE_MIN_DELAY_MS;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function resetBackoff(): void {
    clearTimeout(probeTimer);
    probeDelayMs = HEALTH_PROBE_MIN_DELAY_MS;
  }

  function markOnline(): void {
    resetBackoff();
    store.setState('online');
  }

  function scheduleProbe(): void {
    probeTimer = setTimeout(() => void probeServer(), probeDelayMs);
    probeDelayMs = Math.min(probeDelayMs * 2, HEALTH_PROBE_MAX_DELAY_MS);
  }

  async function probeServer(): Promise<void> {
    if (!hasConnection || isProbeInFlight) return;
    clearTimeout(probeTimer);
    isProbeInFlight = true;
    try {
      await fetchHealth();
      markOnline();
    } catch {
      store.setState('offline');
      scheduleProbe();
    } finally {
      isProbeInFlight = false;
    }
  }

  function handleConnectivityChange(isConnected: boolean): void {
    hasConnection = isConnected;
    resetBackoff();
    if (!isConnected) store.setState('offline');
    else if (store.getState() === 'offline') void probeServer();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    start() {
      // The first connectivity event can arrive after the first request has failed.
      hasConnection = true;
      const unsubscribe = connectivity.addListener(handleConnectivityChange);
      return () => {
        unsubscribe();
        hasConnection = false;
        resetBackoff();
      };
    },
    reportResponse() {
      // A response that was in flight when the connection dropped does not end the offline state.
      if (hasConnection) markOnline();
    },
    reportNoResponse: () => void probeServer(),
  };
}
