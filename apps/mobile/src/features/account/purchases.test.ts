import type { Billing } from '@shell/services';
import { PRO_TOKEN_KEY } from '@shell/storage/keys';

import { createLocalBilling } from '../../../../../test/localBilling';
import { flushPromises } from '../../../../../test/support/fakeClock';
import { MemoryStore } from '../../../../../test/support/fakeDevice';
import { startHeadlessApp } from '../../../../../test/support/headlessApp';
import { billingStatusAtom, checkStoreAtom, requestProAtom } from './purchases';

const rejectRequest = () => Promise.reject(new Error('The store rejected the request.'));

function startWithBilling(overrides: Partial<Billing> = {}, proActive = false) {
  const billing = { ...createLocalBilling(new MemoryStore()), ...overrides };
  return startHeadlessApp({ services: { billing }, document: { wallet: { proActive } } });
}

test('a purchase activates Pro and keeps its proof in the secure store only', async () => {
  const { store, device, getDocument } = await startWithBilling({
    purchaseProAdFree: async () => 'proof-text',
  });
  await store.set(requestProAtom, 'purchase');
  await flushPromises();
  expect(getDocument().wallet.proActive).toBe(true);
  expect(device.secureStore.items.get(PRO_TOKEN_KEY)).toBe('proof-text');
  expect(JSON.stringify(getDocument())).not.toContain('proof-text');
});

test('restoring without a purchase reports it', async () => {
  const { store } = await startWithBilling();
  expect(await store.set(requestProAtom, 'restore')).toBe('nothingToRestore');
});

test('a cancelled purchase can be tried again', async () => {
  const { store } = await startWithBilling({ purchaseProAdFree: rejectRequest });
  expect([await store.set(requestProAtom, 'purchase'), store.get(billingStatusAtom)]).toEqual([
    'notCompleted',
    'ready',
  ]);
});

test('a refusing store disables purchases and keeps the cached wallet', async () => {
  const { store, getDocument } = await startWithBilling({ isPro: rejectRequest }, true);
  await store.set(checkStoreAtom);
  expect([store.get(billingStatusAtom), getDocument().wallet.proActive]).toEqual(['refused', true]);
});

test('Pro ends when the store reports no purchase', async () => {
  const { store, getDocument } = await startWithBilling({}, true);
  await store.set(checkStoreAtom);
  expect(getDocument().wallet.proActive).toBe(false);
});
