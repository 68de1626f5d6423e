import NativeGeolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Geolocation, PositionResult } from '../types/device';

// The library's defaults are a 10-minute timeout and, on Android, a cached position of any age.
const POSITION_OPTIONS = { timeout: 15_000, maximumAge: 5 * 60_000, enableHighAccuracy: false };

async function requestAndroidPermission(): Promise<boolean> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return (await PermissionsAndroid.request(PERMISSIONS.ACCESS_COARSE_LOCATION)) === RESULTS.GRANTED;
}

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    NativeGeolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', point: { lat: coords.latitude, lng: coords.longitude } }),
      error =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

async function getPosition(): Promise<PositionResult> {
  try {
    if (Platform.OS === 'android' && !(await requestAndroidPermission())) {
      return { status: 'denied' };
    }
    return await readPosition();
  } catch {
    // The permission request rejects when no activity is in the foreground.
    return { status: 'unavailable' };
  }
}

export function createGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    // The library's Android prompt also requests fine location, which the manifest omits.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return { getPosition };
}
