import { Linking } from 'react-native';
import { links } from '../../../src/device/links';
import { mockPlatform } from '../support/platform';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=51.5,-0.1&q=Mat%20%26%20Co%20%28East%29'],
  ['android', 'geo:0,0?q=51.5,-0.1(Mat%20%26%20Co%20%28East%29)'],
])('directions on %s carry the point and the encoded label', async (os, expectedUrl) => {
  mockPlatform(os);
  await links.openDirections({ lat: 51.5, lng: -0.1, label: 'Mat & Co (East)' });
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
