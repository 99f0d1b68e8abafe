import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
} from 'expo-network';

import { mockEventSource } from '../../../../test/native/mockEventSource';
import { network } from './network';

jest.mock('expo-network');

const WIFI = { type: NetworkStateType.WIFI, isInternetReachable: true };
const OFFLINE = { type: NetworkStateType.NONE, isInternetReachable: false };

function subscribeWith(initialState) {
  const initialRead = Promise.resolve(initialState);
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialRead);
  const changeEvents = mockEventSource(jest.mocked(addNetworkStateListener));
  const states = [];
  const unsubscribe = network.subscribe((state) => states.push(state));
  return { changeEvents, initialRead, states, unsubscribe };
}

test.each([
  [NetworkStateType.WIFI, false, 'lan'],
  [NetworkStateType.ETHERNET, true, 'lan'],
  [NetworkStateType.CELLULAR, true, 'other'],
  [NetworkStateType.VPN, true, 'other'],
  [NetworkStateType.UNKNOWN, false, 'other'],
  [NetworkStateType.NONE, false, 'none'],
])('%s with internet %s has the route %s', async (type, hasInternet, route) => {
  const { initialRead, states } = subscribeWith({ type, isInternetReachable: hasInternet });

  await initialRead;

  expect(states).toEqual([{ route, hasInternet }]);
});

test('reports changes and skips repeats', async () => {
  const { changeEvents, initialRead, states } = subscribeWith(WIFI);
  await initialRead;

  changeEvents.emit(WIFI);
  changeEvents.emit({ ...WIFI, isInternetReachable: false });
  changeEvents.emit(OFFLINE);

  expect(states).toEqual([
    { route: 'lan', hasInternet: true },
    { route: 'lan', hasInternet: false },
    { route: 'none', hasInternet: false },
  ]);
});

test('an event supersedes a pending initial read', async () => {
  const { changeEvents, initialRead, states } = subscribeWith(WIFI);

  changeEvents.emit(OFFLINE);
  await initialRead;

  expect(states).toEqual([{ route: 'none', hasInternet: false }]);
});

test('reports nothing after unsubscribing', async () => {
  const { changeEvents, initialRead, states, unsubscribe } = subscribeWith(WIFI);

  unsubscribe();
  await initialRead;
  changeEvents.emit(OFFLINE);

  expect(states).toEqual([]);
});

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['0.0.0.0', null],
])('getIpAddress maps %s to %s', async (nativeIp, expected) => {
  jest.mocked(getIpAddressAsync).mockResolvedValue(nativeIp);

  expect(await network.getIpAddress()).toBe(expected);
});

test('getIpAddress is null when the system refuses', async () => {
  jest.mocked(getIpAddressAsync).mockRejectedValue(new Error('NetworkWifiException'));

  expect(await network.getIpAddress()).toBeNull();
});
