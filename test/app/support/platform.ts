import { Platform } from 'react-native';

/** Changes what `Platform` reports for the rest of the test file. */
export function mockPlatform(os: 'ios' | 'android', version: string | number = 0) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
