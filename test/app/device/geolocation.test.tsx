import NativeGeolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';
import { createGeolocation } from '../../../src/device/geolocation';
import { mockPlatform } from '../support/platform';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => mockPlatform('ios'));

test('a position is returned as a point', async () => {
  NativeGeolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 51.5, longitude: -0.1 } }),
  );
  expect(await createGeolocation().getPosition()).toEqual({
    status: 'found',
    point: { lat: 51.5, lng: -0.1 },
  });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('error code %i is reported as %s', async (code, status) => {
  NativeGeolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code, PERMISSION_DENIED: 1 }),
  );
  expect(await createGeolocation().getPosition()).toEqual({ status });
});

test('a refusal of coarse location on Android is reported as denied', async () => {
  mockPlatform('android');
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  expect(await createGeolocation().getPosition()).toEqual({ status: 'denied' });
  expect(request).toHaveBeenCalledWith('android.permission.ACCESS_COARSE_LOCATION');
});

test('a failed permission request is reported as unavailable', async () => {
  mockPlatform('android');
  jest.spyOn(PermissionsAndroid, 'request').mockRejectedValue(new Error('No activity'));
  expect(await createGeolocation().getPosition()).toEqual({ status: 'unavailable' });
});
