import type { RewardedAds } from '@shell/services';

import { FakeClock } from '../../../../../test/support/fakeClock';
import { startHeadlessApp } from '../../../../../test/support/headlessApp';
import { adsLeftTodayAtom, adStatusAtom, watchAdAtom } from './ads';

function startWithAds(overrides: Partial<RewardedAds>) {
  const rewardedAds = { isReady: () => true, show: async () => ({ rewarded: true }), ...overrides };
  return startHeadlessApp({ services: { rewardedAds } });
}

const UNCHANGED_WALLET = { secondsRemaining: 30, adsWatchedToday: 0 };

test('a double tap rewards once', async () => {
  const { store, getDocument } = await startHeadlessApp();
  expect(await Promise.all([store.set(watchAdAtom), store.set(watchAdAtom)])).toEqual([
    'rewarded',
    null,
  ]);
  expect(getDocument().wallet).toMatchObject({ secondsRemaining: 45, adsWatchedToday: 1 });
});

test('an ad closed early earns nothing and does not count', async () => {
  const { store, getDocument } = await startWithAds({ show: async () => ({ rewarded: false }) });
  expect(await store.set(watchAdAtom)).toBe('closedEarly');
  expect(getDocument().wallet).toMatchObject(UNCHANGED_WALLET);
});

test('a failed ad earns nothing and does not count', async () => {
  const { store, getDocument } = await startWithAds({
    show: () => Promise.reject(new Error('No fill.')),
  });
  expect(await store.set(watchAdAtom)).toBe('failed');
  expect(getDocument().wallet).toMatchObject(UNCHANGED_WALLET);
});

test('an ad that is not ready is not shown', async () => {
  const { store } = await startWithAds({ isReady: () => false });
  expect([await store.set(watchAdAtom), store.get(adStatusAtom)]).toEqual([null, 'notReady']);
});

test('no ad is shown offline', async () => {
  const { store, device } = await startHeadlessApp();
  device.network.emit({ route: 'lan', hasInternet: false });
  expect([await store.set(watchAdAtom), store.get(adStatusAtom)]).toEqual([null, 'offline']);
});

test('the eleventh ad of a day is refused', async () => {
  const { store, getDocument } = await startHeadlessApp();
  for (let count = 0; count < 11; count += 1) {
    await store.set(watchAdAtom);
  }
  expect([getDocument().wallet.secondsRemaining, store.get(adStatusAtom)]).toEqual([
    180,
    'dailyLimit',
  ]);
});

test('the count resets at local midnight while the app is open', async () => {
  const clock = new FakeClock();
  clock.setDate(new Date(2027, 0, 8, 23, 59, 57));
  const wallet = { adsWatchedToday: 10, adDay: '2027-01-08' };
  const { store } = await startHeadlessApp({ clock, document: { wallet } });
  await clock.advance(2999);
  expect(store.get(adsLeftTodayAtom)).toBe(0);
  await clock.advance(1);
  expect(store.get(adsLeftTodayAtom)).toBe(10);
});
