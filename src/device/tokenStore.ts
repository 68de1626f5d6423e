import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../types/device';

const KEYCHAIN_SERVICE = 'app.unfurl.session';

// iOS keeps keychain items after an uninstall but deletes AsyncStorage, so a token without this
// marker belongs to a previous installation.
const INSTALLATION_MARKER_KEY = 'device.hasStoredToken';

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

async function setToken(token: string): Promise<void> {
  await setGenericPassword('session', token, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

async function getToken(): Promise<string | null> {
  try {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await clearToken();
      return null;
    }
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  } catch {
    // Decryption fails when Android invalidates the keystore key. Signing in again replaces it.
    return null;
  }
}

export const tokenStore: TokenStore = { getToken, setToken, clearToken };
