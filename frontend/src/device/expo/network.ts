import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../system';

/** An unknown state counts as online: a request that fails is retried, but one that is never sent is not. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoNetwork: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  onChange(listener) {
    // Android also reports each change of bandwidth, which is not a reconnect.
    let wasConnected: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      if (isConnected(state) === wasConnected) return;
      wasConnected = isConnected(state);
      listener(wasConnected);
    });
    return () => subscription.remove();
  },
};
