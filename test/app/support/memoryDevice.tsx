import type { NotificationTarget } from '@unfurl/contract';
import { Platform, Pressable, View } from 'react-native';
import type { Device, KeyValueStorage, TokenStore } from '../../../src/types/device';
import type {
  DateTimePickerProps,
  MapViewProps,
  WebViewProps,
} from '../../../src/types/deviceViews';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    addListener(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createTokenStore(initialToken: string | null): TokenStore {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

function createStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

// Each view passes its props to a host View, so that `fireEvent` can call its callbacks.

function MapView({ markers, ...props }: MapViewProps) {
  return (
    <View {...props}>
      {markers.map(({ key, accessibilityLabel, content, onPress }) => (
        <Pressable key={key} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

function WebView(props: WebViewProps) {
  return <View {...props} />;
}

function DateTimePicker({ renderSheet, ...props }: DateTimePickerProps) {
  return renderSheet(<View {...props} />);
}

/** Returns a `Device` whose commands are Jest mocks, and functions that emit its events. */
export function createMemoryDevice(token: string | null = null) {
  const connectivityChanges = createEmitter<boolean>();
  const notificationTaps = createEmitter<NotificationTarget>();
  const incomingUrls = createEmitter<string>();
  let isConnected = true;

  const device: Device = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    tokenStore: createTokenStore(token),
    storage: createStorage(),
    connectivity: {
      addListener(listener) {
        listener(isConnected);
        return connectivityChanges.addListener(listener);
      },
    },
    geolocation: { getPosition: jest.fn().mockResolvedValue({ status: 'denied' }) },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      showNotification: jest.fn(async () => {}),
      replaceReminders: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      addTapListener: notificationTaps.addListener,
    },
    calendar: { addEntry: jest.fn().mockResolvedValue('saved') },
    sharing: { shareLink: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    links: {
      openUrl: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      getInitialUrl: jest.fn(async () => null),
      addUrlListener: incomingUrls.addListener,
    },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    MapView,
    WebView,
    DateTimePicker,
  };

  return {
    device,
    emitNotificationTap: notificationTaps.emit,
    emitUrl: incomingUrls.emit,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      connectivityChanges.emit(isConnected);
    },
  };
}
