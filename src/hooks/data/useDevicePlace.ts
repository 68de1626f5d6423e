import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { NamedPoint } from '@unfurl/contract';
import { fetchNearestTown } from '../../services/places';
import { useApi } from '../useApi';
import { useDevice } from '../useDevice';

export type DevicePlaceFailure = 'denied' | 'unavailable' | 'townUnknown';

type DevicePlaceResult = { status: 'found'; place: NamedPoint } | { status: DevicePlaceFailure };

/**
 * Reads the device's position and names it after its town. With `townsOnly`, the result is the
 * town's centre instead of the position.
 */
export function useDevicePlace(
  townsOnly: boolean,
): UseMutationResult<DevicePlaceResult, Error, void> {
  const api = useApi();
  const { geolocation } = useDevice();

  async function locateDevice(): Promise<DevicePlaceResult> {
    const position = await geolocation.getPosition();
    if (position.status !== 'found') return position;

    // A position without a name is still a valid search centre.
    const town = await fetchNearestTown(api, position.point).catch(() => null);
    if (townsOnly) return town ? { status: 'found', place: town } : { status: 'townUnknown' };
    return { status: 'found', place: { ...position.point, name: town?.name ?? 'My location' } };
  }

  return useMutation({ mutationFn: locateDevice });
}
