import type { Billing, KeyValueStore } from '@shell/services';

const RECEIPT_KEY = 'local-store.receipt';
const RECEIPT = 'local-ad-free-receipt';

/** A store in which every purchase succeeds. Like a real one, it outlives the app's own data. */
export function createLocalBilling(storage: KeyValueStore): Billing {
  return {
    async purchaseProAdFree() {
      await storage.setItem(RECEIPT_KEY, RECEIPT);
      return RECEIPT;
    },
    restore: () => storage.getItem(RECEIPT_KEY),
    isPro: async () => (await storage.getItem(RECEIPT_KEY)) !== null,
  };
}
