import { useSyncExternalStore } from 'react';
import { useAppServices } from './useAppServices';

/** True in airplane mode and while the server is unreachable. */
export function useIsOffline(): boolean {
  const { networkMonitor } = useAppServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.getState) === 'offline';
}
