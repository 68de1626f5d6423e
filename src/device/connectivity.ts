import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types/device';

export function createConnectivity(): Connectivity {
  // NetInfo polls a Google URL by default. The app's own requests detect an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not show the Offline bar.
    addListener: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
