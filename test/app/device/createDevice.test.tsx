import { createDevice } from '../../../src/device/createDevice';
import { mockPlatform } from '../support/platform';

jest.mock('@bugsnag/react-native', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

test.each([
  ['android', '', false],
  ['android', 'maps-key', true],
  ['ios', '', true],
])('%s with the map key "%s" has a map: %s', (os, androidMapsApiKey, expected) => {
  mockPlatform(os);
  const device = createDevice({ androidMapsApiKey, bugsnagApiKey: '' });
  expect(device.MapView !== null).toBe(expected);
});
