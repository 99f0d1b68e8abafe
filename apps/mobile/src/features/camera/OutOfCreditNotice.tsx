import { router } from 'expo-router';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { Banner, type BannerContent } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { AD_OUTCOME_MESSAGES, useAdOffer, WATCH_AD_LABEL } from '@shell/credits/useAdOffer';
import { PATHS } from '@shell/navigation/paths';

import { isCreditNoticeDismissedAtom } from './creditNoticeState';
import { useSession } from './sessionContext';
import { useViewfinderToast } from './useViewfinderToast';

const OUT_OF_CREDIT: BannerContent = { icon: 'timer-outline', title: 'Out of recording credit' };

function AdOfferNotice({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { status, message, watchAd } = useAdOffer();
  const showToast = useViewfinderToast();

  async function handleWatchAd(): Promise<void> {
    // A reward removes this notice, so a toast reports it.
    if ((await watchAd()) === 'rewarded') {
      showToast({ icon: 'checkmark-circle', title: AD_OUTCOME_MESSAGES.rewarded });
    }
  }

  return (
    <Banner
      {...OUT_OF_CREDIT}
      onDismiss={onDismiss}
      detail={message ?? 'Framing and rehearsing stay free.'}
      action={
        status !== 'noProvider' && (
          <Button
            label={WATCH_AD_LABEL}
            variant="primary"
            disabled={status !== 'ready'}
            onPress={() => void handleWatchAd()}
          />
        )
      }
    />
  );
}

export function OutOfCreditNotice(): ReactElement | null {
  const seatStatus = useAtomValue(useSession().entitlement.seatStatusAtom);
  const [isDismissed, setIsDismissed] = useAtom(isCreditNoticeDismissedAtom);

  if (isDismissed) {
    return null;
  }
  if (seatStatus === 'notPro') {
    return <AdOfferNotice onDismiss={() => setIsDismissed(true)} />;
  }
  return (
    <Banner
      {...OUT_OF_CREDIT}
      onDismiss={() => setIsDismissed(true)}
      detail="Pro doesn't cover this computer yet."
      action={
        <Button
          label="Manage computers"
          variant="primary"
          onPress={() => router.navigate(PATHS.seatChoice)}
        />
      }
    />
  );
}
