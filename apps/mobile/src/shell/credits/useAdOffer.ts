import { useFocusEffect } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useState } from 'react';

import { playHaptic } from '@shared/haptics';
import { AD_REWARD_SEC, MAX_ADS_PER_DAY } from '@shell/document/wallet';

import {
  type AdOutcome,
  type AdStatus,
  adStatusAtom,
  refreshAdReadinessAtom,
  watchAdAtom,
} from './ads';

export const WATCH_AD_LABEL = `Watch ad for +${AD_REWARD_SEC} s`;

const READINESS_POLL_INTERVAL_MS = 500;

const STATUS_MESSAGES: Record<AdStatus, string | null> = {
  ready: null,
  notReady: 'No ad is ready yet. Try again in a moment.',
  playing: 'Ad playing…',
  offline: "You're offline. Ads need an internet connection.",
  dailyLimit: `You've watched today's ${MAX_ADS_PER_DAY} ads. More tomorrow.`,
  noProvider: 'Ads are unavailable in this version.',
};

export const AD_OUTCOME_MESSAGES: Record<AdOutcome, string> = {
  rewarded: `${AD_REWARD_SEC} s added.`,
  closedEarly: 'The ad was closed early, so no credit was added.',
  failed: "The ad couldn't play. It didn't count toward today's limit.",
};

interface AdOffer {
  status: AdStatus;
  /** How the last ad ended, and why the next one cannot play. */
  message: string | null;
  watchAd: () => Promise<AdOutcome | null>;
}

export function useAdOffer(): AdOffer {
  const status = useAtomValue(adStatusAtom);
  const showAd = useSetAtom(watchAdAtom);
  const refreshReadiness = useSetAtom(refreshAdReadinessAtom);
  const [lastOutcome, setLastOutcome] = useState<AdOutcome | null>(null);

  useFocusEffect(
    useCallback(() => {
      refreshReadiness();
      const timer = setInterval(refreshReadiness, READINESS_POLL_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        setLastOutcome(null);
      };
    }, [refreshReadiness]),
  );

  async function watchAd(): Promise<AdOutcome | null> {
    setLastOutcome(null);
    const outcome = await showAd();
    setLastOutcome(outcome);
    if (outcome === 'rewarded') {
      playHaptic('succeeded');
    }
    return outcome;
  }

  const messages = [lastOutcome && AD_OUTCOME_MESSAGES[lastOutcome], STATUS_MESSAGES[status]];
  return { status, message: messages.filter(Boolean).join(' ') || null, watchAd };
}
