import { useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/common';
import { AppServicesProvider } from './src/hooks/AppServicesProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppServices } from './src/services/appServices';
import { useTheme } from './src/theme';
import type { Device } from './src/types/device';
import type { AppSettings } from './src/types/settings';

interface AppProps {
  device: Device;
  settings: AppSettings;
}

export function App({ device, settings }: AppProps): ReactElement {
  const [services] = useState(() => createAppServices(device, settings));
  const { isDark } = useTheme();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <AppServicesProvider services={services}>
          <RootNavigator />
        </AppServicesProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
