import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../system';

/** An unknown state counts as online: a request that fails is retried, but one that is never sent is not. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoNetwork: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
