import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Device } from '../types/device';
import { calendar } from './calendar';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { createGeolocation } from './geolocation';
import { links } from './links';
import { MapView } from './MapView';
import { createNotifications } from './notifications';
import type { PhoneSettings } from './phoneSettings';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';
import { WebView } from './WebView';

export function createDevice(settings: PhoneSettings): Device {
  // Created first, so that it reports a failure in any other service.
  const crashReporter = createCrashReporter(settings.bugsnagApiKey);
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const isMapAvailable = platform === 'ios' || settings.androidMapsApiKey !== '';

  return {
    platform,
    tokenStore,
    storage: AsyncStorage,
    connectivity: createConnectivity(),
    geolocation: createGeolocation(),
    notifications: createNotifications(),
    calendar,
    sharing,
    photoPicker,
    links,
    crashReporter,
    MapView: isMapAvailable ? MapView : null,
    WebView,
    DateTimePicker,
  };
}
