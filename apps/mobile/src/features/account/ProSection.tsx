import { useIsFocused } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';

import { ListRow, ListSection } from '@shared/ui/List';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { MAX_PRO_SEATS } from '@shell/document/seats';
import { walletAtom } from '@shell/state/document';
import { hasInternetAtom } from '@shell/state/environment';

import {
  type BillingOutcome,
  type BillingStatus,
  billingStatusAtom,
  checkStoreAtom,
  requestProAtom,
} from './purchases';

const PRO_BENEFITS = `Unlimited recording on ${MAX_PRO_SEATS} computers, and no ads`;

const STATUS_MESSAGES: Record<BillingStatus, string | undefined> = {
  ready: undefined,
  pending: 'Waiting for the store…',
  offline: "You're offline. Purchases need an internet connection.",
  refused: "The store isn't taking purchases right now. Check your store account, then come back.",
  noProvider: 'Purchases are unavailable in this version.',
};

const OUTCOME_MESSAGES: Record<BillingOutcome, string> = {
  activated: 'Ad-Free is on. Thank you.',
  nothingToRestore: 'This store account has no purchase to restore.',
  notCompleted: "The store didn't complete the request.",
};

export function ProSection(): ReactElement {
  const { proActive } = useAtomValue(walletAtom);
  const status = useAtomValue(billingStatusAtom);
  const hasInternet = useAtomValue(hasInternetAtom);
  const checkStore = useSetAtom(checkStoreAtom);
  const requestPro = useSetAtom(requestProAtom);
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const outcomeMessage = outcome ? OUTCOME_MESSAGES[outcome] : undefined;
  useAnnouncement(outcomeMessage);

  useEffect(() => {
    setOutcome(null);
    if (isFocused) {
      void checkStore();
    }
  }, [isFocused, hasInternet, checkStore]);

  return (
    <ListSection title="Pro" footer={STATUS_MESSAGES[status] ?? outcomeMessage}>
      {proActive ? (
        <ListRow
          title="Pro is active"
          detail={PRO_BENEFITS}
          icon="checkmark-circle"
          iconColor="accent"
        />
      ) : (
        <ListRow
          title="Buy Ad-Free"
          titleColor="accent"
          detail={PRO_BENEFITS}
          icon="infinite"
          iconColor="accent"
          disabled={status !== 'ready'}
          onPress={() => void requestPro('purchase').then(setOutcome)}
        />
      )}
      <ListRow
        title="Restore purchase"
        icon="refresh"
        disabled={status !== 'ready'}
        onPress={() => void requestPro('restore').then(setOutcome)}
      />
    </ListSection>
  );
}
