import type { Clock } from '@link/transport';
import type { Display, KeyValueStore, NetworkMonitor, Services } from '@shell/services';

import { openRelayedDatagramSocket } from './relayedDatagrams';
import { simulatedSensors } from './simulatedSensors';
import { enableSpaceToRecord } from './spaceToRecord';

const SECURE_KEY_PREFIX = 'secure-store/';

const doNothing = (): void => undefined;

const clock: Clock = {
  getMonotonicMs: () => performance.now(),
  getDate: () => new Date(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const secureStore: KeyValueStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(SECURE_KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(SECURE_KEY_PREFIX + key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(SECURE_KEY_PREFIX + key)),
};

// Starts online even on a computer without a network, since nothing here needs the internet.
// The browser's offline mode then stands for a phone that lost Wi-Fi.
const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportOnline = (): void => listener({ route: 'lan', hasInternet: true });
    const reportOffline = (): void => listener({ route: 'none', hasInternet: false });
    window.addEventListener('online', reportOnline, { signal: controller.signal });
    window.addEventListener('offline', reportOffline, { signal: controller.signal });
    reportOnline();
    return () => controller.abort();
  },
  getIpAddress: () => Promise.resolve('127.0.0.1'),
};

/** The simulated phone is always upright, whatever the window's shape. */
const display: Display = {
  subscribeToRotation(listener) {
    listener(0);
    return doNothing;
  },
  lockRotation: () => doNothing,
  keepAwake: () => doNothing,
};

/** Stand-ins for the services that only a phone has. */
export function createBrowserServices(): Partial<Services> {
  enableSpaceToRecord();
  return {
    phoneName: 'Browser',
    clock,
    secureStore,
    network,
    display,
    openDatagramSocket: openRelayedDatagramSocket,
    motionSensors: simulatedSensors,
    openSystemSettings: () => window.alert("On a phone, this opens Dollyhand's page in Settings."),
  };
}
