import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission } from '../types/device';
import { useDevice } from './useDevice';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, crashReporter } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    // The user can change it in the system settings while the app is in the background.
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: result => queryClient.setQueryData(QUERY_KEY, result),
    onError: error => crashReporter.reportError(error),
  });
  return { permission, requestPermission: () => request.mutate() };
}
