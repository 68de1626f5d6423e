import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '../services/appServices';
import { AppServicesContext } from './useAppServices';
import { SessionStateContext } from './useSession';

interface AppServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Starts `services`, and provides them with the current session and its query client. */
export function AppServicesProvider({
  services,
  children,
}: AppServicesProviderProps): ReactElement {
  const { networkMonitor, serverClock, sessionManager } = services;
  const sessionState = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);

  useEffect(() => {
    onlineManager.setEventListener(setOnline =>
      networkMonitor.subscribe(() => setOnline(networkMonitor.getState() === 'online')),
    );
    return networkMonitor.start();
  }, [networkMonitor]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    void serverClock.restoreOffset();
    void sessionManager.restoreSession();
  }, [serverClock, sessionManager]);

  return (
    <AppServicesContext value={services}>
      <SessionStateContext value={sessionState}>
        <QueryClientProvider client={sessionState.queryClient}>{children}</QueryClientProvider>
      </SessionStateContext>
    </AppServicesContext>
  );
}
