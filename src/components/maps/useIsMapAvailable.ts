import { useDevice } from '../../hooks/useDevice';

/** False in an Android build that has no map key. */
export function useIsMapAvailable(): boolean {
  return useDevice().MapView !== null;
}
