import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkStatus } from '../platform';

export function createNetworkStatus(): NetworkStatus {
  // By default, NetInfo on iOS sends a request to a Google server every minute.
  configure({ reachabilityShouldRun: () => false });

  return {
    // The cached state can be stale, because iOS reports no changes to a suspended app.
    isOffline: async () => (await refresh()).isConnected === false,
    onOffline(listener) {
      // NetInfo also emits the current state on subscription and on every refresh.
      let wasConnected = false;
      return addEventListener(({ isConnected }) => {
        if (isConnected === null) return;
        const isConnectionLost = wasConnected && !isConnected;
        wasConnected = isConnected;
        if (isConnectionLost) listener();
      });
    },
  };
}
