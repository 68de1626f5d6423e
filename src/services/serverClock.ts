import type { Unsubscribe } from '../types/device';
import { createStore } from './store';

/** A smaller change of the offset is network latency, and would make countdowns jitter. */
const OFFSET_TOLERANCE_MS = 1_000;

/** The server's time, which decides every deadline even when the phone's clock is wrong. */
export interface ServerClock {
  getNow(): Date;
  setServerTime(serverTimeMs: number): void;
  /** Calls `listener` when the offset from the phone's clock changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createServerClock(): ServerClock {
  const offsetStore = createStore(0);

  return {
    getNow: () => new Date(Date.now() + offsetStore.getState()),
    setServerTime(serverTimeMs) {
      const offsetMs = serverTimeMs - Date.now();
      if (Math.abs(offsetMs - offsetStore.getState()) > OFFSET_TOLERANCE_MS) {
        offsetStore.setState(offsetMs);
      }
    },
    subscribe: offsetStore.subscribe,
  };
}
