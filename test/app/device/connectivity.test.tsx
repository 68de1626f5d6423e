import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../../src/device/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the third-party reachability request is disabled', () => {
  createConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(handler => handler({ isConnected }));
  const listener = jest.fn();
  createConnectivity().addListener(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});
