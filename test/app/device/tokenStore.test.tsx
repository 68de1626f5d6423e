import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { tokenStore } from '../../../src/device/tokenStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: jest.fn(async (_username, password) => {
      credentials = { password };
    }),
    resetGenericPassword: jest.fn(async () => {
      credentials = false;
    }),
  };
});

beforeEach(() => tokenStore.setToken('session-token'));

test('a stored token is returned', async () => {
  expect(await tokenStore.getToken()).toBe('session-token');
});

test('a cleared token is not returned', async () => {
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('the token cannot be restored to another phone', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly/);
});

test('a token from a previous installation is deleted', async () => {
  await AsyncStorage.clear();
  expect(await tokenStore.getToken()).toBeNull();
  expect(await getGenericPassword()).toBe(false);
});

test('a keychain read error counts as signed out', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));
  expect(await tokenStore.getToken()).toBeNull();
});
