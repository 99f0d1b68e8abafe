import type { Wallet } from './schema';

export const MIN_START_CREDIT_SEC = 1;
export const AD_REWARD_SEC = 15;
export const MAX_ADS_PER_DAY = 10;

export function roundToMillisecond(seconds: number): number {
  return Math.round(seconds * 1000) / 1000;
}

export function chargeWallet(wallet: Wallet, chargeSec: number): Wallet {
  const secondsRemaining = Math.max(0, roundToMillisecond(wallet.secondsRemaining - chargeSec));
  return { ...wallet, secondsRemaining };
}

export function countAdsLeft(wallet: Wallet, localDate: string): number {
  const watchedCount = wallet.adDay === localDate ? wallet.adsWatchedToday : 0;
  return Math.max(0, MAX_ADS_PER_DAY - watchedCount);
}

/** Returns `wallet` unchanged once the day's limit is reached. */
export function addAdReward(wallet: Wallet, localDate: string): Wallet {
  const adsLeft = countAdsLeft(wallet, localDate);
  if (adsLeft === 0) {
    return wallet;
  }
  return {
    ...wallet,
    secondsRemaining: roundToMillisecond(wallet.secondsRemaining + AD_REWARD_SEC),
    adsWatchedToday: MAX_ADS_PER_DAY - adsLeft + 1,
    adDay: localDate,
  };
}
