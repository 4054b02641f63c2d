import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { ConnectivityMonitor } from '../services/ConnectivityMonitor';

/**
 * Either flag suffices, since a false "offline" would block Setup for good. Android clears
 * `isInternetReachable` on a network that filters its probe, and `isConnected` on a transport
 * that expo-network does not know.
 */
function hasConnection({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected === true || isInternetReachable === true;
}

export class ExpoConnectivityMonitor implements ConnectivityMonitor {
  async isOnline(): Promise<boolean> {
    return hasConnection(await getNetworkStateAsync());
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  }
}
