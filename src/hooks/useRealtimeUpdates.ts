import { useEffect } from 'react';
import { startRealtimeUpdates } from './realtime/startRealtimeUpdates';
import { useDeviceRegistration } from './realtime/useDeviceRegistration';
import { useAppServices } from './useAppServices';
import { useSessionState } from './useSession';

/** Keeps the query cache current from the server's WebSocket, and shows the pushes that it sends. */
export function useRealtimeUpdates(): void {
  const services = useAppServices();
  const session = useSessionState();
  if (session.status !== 'signedIn')
    throw new Error('useRealtimeUpdates requires a signed-in session.');
  const { user, token, queryClient, storage } = session;

  useDeviceRegistration();
  useEffect(
    () => startRealtimeUpdates(services, { userId: user.id, token, queryClient, storage }),
    [services, user.id, token, queryClient, storage],
  );
}
