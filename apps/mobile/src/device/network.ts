import * as Network from 'expo-network';

import type { NetworkMonitor, NetworkState } from '@shell/services';

const UNSPECIFIED_IP = '0.0.0.0';

function getRoute(type: Network.NetworkStateType | undefined): NetworkState['route'] {
  switch (type) {
    case Network.NetworkStateType.WIFI:
    case Network.NetworkStateType.ETHERNET:
      return 'lan';
    case Network.NetworkStateType.NONE:
      return 'none';
    default:
      return 'other';
  }
}

export const network: NetworkMonitor = {
  subscribe(listener) {
    let reportedState: NetworkState | null = null;
    let isSubscribed = true;

    function reportState({ type, isInternetReachable }: Network.NetworkState): void {
      const route = getRoute(type);
      const hasInternet = isInternetReachable === true;
      // Android repeats the state whenever a capability such as signal strength changes.
      if (route !== reportedState?.route || hasInternet !== reportedState.hasInternet) {
        reportedState = { route, hasInternet };
        listener(reportedState);
      }
    }

    const subscription = Network.addNetworkStateListener(reportState);
    // Android sends no initial event. An event that arrives before this result is the newer one.
    void Network.getNetworkStateAsync().then((initialState) => {
      if (isSubscribed && reportedState === null) {
        reportState(initialState);
      }
    });

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  async getIpAddress() {
    const ip = await Network.getIpAddressAsync().catch(() => null);
    return ip === UNSPECIFIED_IP ? null : ip;
  },
};
