import { atom } from 'jotai';

import { updateDocumentAtom, walletAtom } from '@shell/state/document';
import { hasInternetAtom } from '@shell/state/environment';
import { runtimeAtom, servicesAtom } from '@shell/state/store';
import { PRO_TOKEN_KEY } from '@shell/storage/keys';

export type BillingStatus = 'ready' | 'pending' | 'offline' | 'refused' | 'noProvider';
export type BillingOutcome = 'activated' | 'nothingToRestore' | 'notCompleted';

const isPendingAtom = atom(false);
const isRefusedAtom = atom(false);

export const billingStatusAtom = atom((get): BillingStatus => {
  if (!get(servicesAtom).billing) {
    return 'noProvider';
  }
  if (!get(hasInternetAtom)) {
    return 'offline';
  }
  if (get(isPendingAtom)) {
    return 'pending';
  }
  return get(isRefusedAtom) ? 'refused' : 'ready';
});

/** A null `proToken` ends Pro. */
const storeProTokenAtom = atom(null, (get, set, proToken: string | null) => {
  get(runtimeAtom).secureQueue.write(PRO_TOKEN_KEY, () => proToken);
  set(updateDocumentAtom, (document) => ({
    ...document,
    wallet: { ...document.wallet, proActive: proToken !== null },
  }));
});

/** Asks the store whether it answers. Pro ends only on a definite "no", as after a refund. */
export const checkStoreAtom = atom(null, async (get, set) => {
  const { billing } = get(servicesAtom);
  if (!billing || !get(hasInternetAtom)) {
    return;
  }
  const wasPro = get(walletAtom).proActive;
  const isPro = await billing.isPro().catch(() => null);
  set(isRefusedAtom, isPro === null);
  if (wasPro && isPro === false) {
    set(storeProTokenAtom, null);
  }
});

/** Resolves null, asking nothing of the store, unless the status is `ready`. */
export const requestProAtom = atom(
  null,
  async (get, set, action: 'purchase' | 'restore'): Promise<BillingOutcome | null> => {
    const { billing } = get(servicesAtom);
    if (!billing || get(billingStatusAtom) !== 'ready') {
      return null;
    }
    set(isPendingAtom, true);
    try {
      const proToken = await (action === 'purchase'
        ? billing.purchaseProAdFree()
        : billing.restore());
      if (proToken === null) {
        return 'nothingToRestore';
      }
      set(storeProTokenAtom, proToken);
      return 'activated';
    } catch {
      // Tells a refusing store from a user who cancelled.
      await set(checkStoreAtom);
      return 'notCompleted';
    } finally {
      set(isPendingAtom, false);
    }
  },
);
