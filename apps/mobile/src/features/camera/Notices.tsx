import { router } from 'expo-router';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, space } from '@shared/theme';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { disconnectAtom } from '@shell/connection/activeSession';
import { PATHS } from '@shell/navigation/paths';
import { WriteFailureBanner } from '@shell/storage/WriteFailureBanner';

import { OutOfCreditNotice } from './OutOfCreditNotice';
import { useSession } from './sessionContext';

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

/** The highest-priority condition that blocks recording, if any. */
function BlockingNotice(): ReactElement | null {
  const { isReconnectingAtom, tracking, camera, entitlement } = useSession();
  const isReconnecting = useAtomValue(isReconnectingAtom);
  const trackingStatus = useAtomValue(tracking.statusAtom);
  const hasNoCameras = useAtomValue(camera.hasNoCamerasAtom);
  const problem = useAtomValue(camera.selectedCameraAtom)?.problem ?? null;
  const hasSufficientCredit = useAtomValue(entitlement.hasSufficientCreditAtom);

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
  return hasSufficientCredit ? null : <OutOfCreditNotice />;
}

export function Notices(): ReactElement {
  const [releaseReason, setReleaseReason] = useAtom(useSession().camera.releaseReasonAtom);
  return (
    <View style={styles.area}>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.notices}
        alwaysBounceVertical={false}
      >
        <BlockingNotice />
        {releaseReason !== null && (
          <Banner
            icon="videocam-off"
            title="Live is off"
            detail={releaseReason}
            onDismiss={() => setReleaseReason(null)}
          />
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
