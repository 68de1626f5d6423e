import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { NotificationPermission } from '../types/device';

const HAS_REQUESTED_KEY = 'device.hasRequestedNotifications';
const ANDROID_13_API_LEVEL = 33;

/** Android 13 added the prompt, and reports DENIED both before it and after a refusal. */
async function isAndroidPromptPending(): Promise<boolean> {
  const hasPrompt = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  return hasPrompt && (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) === null;
}

export async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
  }
}

export async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission();
}
