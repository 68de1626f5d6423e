import { useQuery } from '@tanstack/react-query';
import { putDevice } from '../../services/notifications';
import { useAppServices } from '../useAppServices';
import { useNotificationPermission } from '../useNotificationPermission';

/** `PUT /devices` is idempotent. As a query, a failed one runs again on focus and on reconnect. */
export function useDeviceRegistration(): void {
  const { api, device } = useAppServices();
  const { permission } = useNotificationPermission();
  useQuery({
    queryKey: ['deviceRegistration', permission],
    queryFn: () => putDevice(api, device, permission === 'granted').then(() => null),
    enabled: permission !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
}
