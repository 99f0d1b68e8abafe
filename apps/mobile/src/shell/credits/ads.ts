import { atom } from 'jotai';

import { addAdReward, countAdsLeft } from '@shell/document/wallet';
import { updateDocumentAtom, walletAtom } from '@shell/state/document';
import { hasInternetAtom, localDateAtom, refreshLocalDateAtom } from '@shell/state/environment';
import { servicesAtom } from '@shell/state/store';

export type AdStatus = 'ready' | 'notReady' | 'playing' | 'offline' | 'dailyLimit' | 'noProvider';
export type AdOutcome = 'rewarded' | 'closedEarly' | 'failed';

const isAdReadyAtom = atom(false);
export const isAdPlayingAtom = atom(false);

export const adsLeftTodayAtom = atom((get) => countAdsLeft(get(walletAtom), get(localDateAtom)));

export const adStatusAtom = atom((get): AdStatus => {
  if (!get(servicesAtom).rewardedAds) {
    return 'noProvider';
  }
  if (get(isAdPlayingAtom)) {
    return 'playing';
  }
  if (get(adsLeftTodayAtom) === 0) {
    return 'dailyLimit';
  }
  if (!get(hasInternetAtom)) {
    return 'offline';
  }
  return get(isAdReadyAtom) ? 'ready' : 'notReady';
});

/** RewardedAds raises no event when an ad has loaded, so its readiness is polled. */
export const refreshAdReadinessAtom = atom(null, (get, set) => {
  set(isAdReadyAtom, get(servicesAtom).rewardedAds?.isReady() ?? false);
});

/** Resolves null, showing nothing, unless the status is `ready`. So a double tap rewards once. */
export const watchAdAtom = atom(null, async (get, set): Promise<AdOutcome | null> => {
  const { rewardedAds } = get(servicesAtom);
  set(refreshLocalDateAtom);
  set(refreshAdReadinessAtom);
  if (!rewardedAds || get(adStatusAtom) !== 'ready') {
    return null;
  }
  set(isAdPlayingAtom, true);
  try {
    const { rewarded } = await rewardedAds.show();
    if (!rewarded) {
      return 'closedEarly';
    }
    const localDate = set(refreshLocalDateAtom);
    set(updateDocumentAtom, (document) => ({
      ...document,
      wallet: addAdReward(document.wallet, localDate),
    }));
    return 'rewarded';
  } catch {
    return 'failed';
  } finally {
    set(isAdPlayingAtom, false);
    set(refreshAdReadinessAtom);
  }
});
