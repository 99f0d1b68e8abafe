import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, space } from '@shared/theme';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { disconnectAtom } from '@shell/connection/activeSession';
import { AD_OUTCOME_MESSAGES, useAdOffer, WATCH_AD_LABEL } from '@shell/credits/useAdOffer';
import { PATHS } from '@shell/navigation/paths';
import { WriteFailureBanner } from '@shell/storage/WriteFailureBanner';

import { useSession } from './sessionContext';
import { useViewfinderToast } from './useViewfinderToast';

function ReconnectingNotice(): ReactElement {
  const disconnect = useSetAtom(disconnectAtom);

  function stopReconnecting(): void {
    disconnect();
    router.navigate(PATHS.connect);
  }

  return (
    <Banner
      icon="sync"
      title="Reconnecting…"
      detail="Check the Wi-Fi and the plugin."
      action={<Button label="Cancel" onPress={stopReconnecting} />}
    />
  );
}

function AdOfferNotice(): ReactElement {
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
      icon="timer-outline"
      title="Out of recording credit"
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

/** The most important thing that stands between the user and a take, if any. */
function BlockingNotice(): ReactElement | null {
  const { isReconnectingAtom, tracking, camera, entitlement } = useSession();
  const isReconnecting = useAtomValue(isReconnectingAtom);
  const trackingStatus = useAtomValue(tracking.statusAtom);
  const hasNoCameras = useAtomValue(camera.hasNoCamerasAtom);
  const problem = useAtomValue(camera.selectedCameraAtom)?.problem ?? null;
  const canAffordTake = useAtomValue(entitlement.canAffordTakeAtom);
  const seatStatus = useAtomValue(entitlement.seatStatusAtom);

  if (isReconnecting) {
    return <ReconnectingNotice />;
  }
  if (trackingStatus === 'unsupported') {
    return (
      <Banner
        icon="warning"
        title="Sensor unsupported"
        detail="This phone has no gyroscope, so it can't move or record the camera."
      />
    );
  }
  if (hasNoCameras) {
    return (
      <Banner
        icon="videocam-off"
        title="Add a camera in your scene"
        detail="It will show up here."
      />
    );
  }
  if (problem !== null) {
    return <Banner icon="warning" title="Can't drive this camera" detail={problem} />;
  }
  if (canAffordTake) {
    return null;
  }
  if (seatStatus === 'full') {
    return (
      <Banner
        icon="timer-outline"
        title="Out of recording credit"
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
  return <AdOfferNotice />;
}

export function Notices(): ReactElement {
  const releaseReason = useAtomValue(useSession().camera.releaseReasonAtom);
  return (
    <View style={styles.area}>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.notices}
        alwaysBounceVertical={false}
      >
        <BlockingNotice />
        {releaseReason !== null && (
          <Banner icon="videocam-off" title="Live is off" detail={releaseReason} />
        )}
        <WriteFailureBanner />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scroller: { flexGrow: 0 },
  notices: { gap: space.sm },
});
