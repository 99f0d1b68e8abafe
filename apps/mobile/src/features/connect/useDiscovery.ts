import { useIsFocused } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import { Discovery, type DiscoveryState } from '@link/discovery';
import { listSubnetIps } from '@link/subnet';
import { computersAtom } from '@shell/state/document';
import { isForegroundAtom, networkRouteAtom } from '@shell/state/environment';
import { servicesAtom } from '@shell/state/store';

const discoveryStateAtom = atom<DiscoveryState>({ status: 'searching', plugins: [] });

const startDiscoveryAtom = atom(null, (get, set) => {
  const { openDatagramSocket, clock, network } = get(servicesAtom);
  return new Discovery({
    openDatagramSocket,
    clock,
    initialPlugins: get(discoveryStateAtom).plugins,
    getRememberedIps: () => get(computersAtom).map((computer) => computer.ip),
    getSubnetIps: async () => {
      const isLan = get(networkRouteAtom) === 'lan';
      return listSubnetIps(isLan ? await network.getIpAddress().catch(() => null) : null);
    },
    onChange: (state) => set(discoveryStateAtom, state),
  });
});

/** Runs discovery while the screen shows. It restarts on `retry` and when the network changes. */
export function useDiscovery(): DiscoveryState & { retry: () => void } {
  const isFocused = useIsFocused();
  const isForeground = useAtomValue(isForegroundAtom);
  const networkRoute = useAtomValue(networkRouteAtom);
  const startDiscovery = useSetAtom(startDiscoveryAtom);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const discovery = isFocused && isForeground ? startDiscovery() : null;
    return () => discovery?.stop();
  }, [isFocused, isForeground, networkRoute, retryCount, startDiscovery]);

  return { ...useAtomValue(discoveryStateAtom), retry: () => setRetryCount(retryCount + 1) };
}
