import type { GeoPoint } from '@unfurl/contract';
import { Linking, Platform } from 'react-native';
import type { Links } from '../types/device';

function buildDirectionsUrl({ lat, lng, label }: GeoPoint & { label: string }): string {
  // Parentheses delimit the label in a geo: URI, and encodeURIComponent does not encode them.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&q=${encodedLabel}`
    : `geo:0,0?q=${lat},${lng}(${encodedLabel})`;
}

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openDirections: destination => Linking.openURL(buildDirectionsUrl(destination)),
  openSystemSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
