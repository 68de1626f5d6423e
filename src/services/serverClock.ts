import type { Device, Unsubscribe } from '../types/device';
import { createStore } from './store';

/** A smaller change of the offset is network latency, and would make countdowns jitter. */
const OFFSET_TOLERANCE_MS = 1_000;

/** Outside the user's storage, because the offset belongs to the phone. */
const OFFSET_KEY = 'serverClockOffsetMs';

/** The server's time, which decides every deadline even when the phone's clock is wrong. */
export interface ServerClock {
  getNow(): Date;
  setServerTime(serverTimeMs: number): void;
  /** Applies the offset of the previous launch, unless the server has already responded. */
  restoreOffset(): Promise<void>;
  /** Calls `listener` when the offset from the phone's clock changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createServerClock({ storage, crashReporter }: Device): ServerClock {
  const offsetStore = createStore(0);
  let hasServerTime = false;

  return {
    getNow: () => new Date(Date.now() + offsetStore.getState()),
    setServerTime(serverTimeMs) {
      const offsetMs = serverTimeMs - Date.now();
      const hasChanged = Math.abs(offsetMs - offsetStore.getState()) > OFFSET_TOLERANCE_MS;
      if (hasChanged) offsetStore.setState(offsetMs);
      if (hasChanged || !hasServerTime) {
        storage
          .setItem(OFFSET_KEY, String(offsetStore.getState()))
          .catch((error: Error) => crashReporter.reportError(error));
      }
      hasServerTime = true;
    },
    async restoreOffset() {
      const storedOffsetMs = Number(await storage.getItem(OFFSET_KEY).catch(() => null));
      if (!hasServerTime && Number.isFinite(storedOffsetMs)) offsetStore.setState(storedOffsetMs);
    },
    subscribe: offsetStore.subscribe,
  };
}
