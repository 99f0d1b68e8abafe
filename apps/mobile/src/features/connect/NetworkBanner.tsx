import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@shared/theme';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { Icon } from '@shared/ui/Icon';
import { ThemedText } from '@shared/ui/ThemedText';
import { networkRouteAtom } from '@shell/state/environment';
import { servicesAtom } from '@shell/state/store';

export function NetworkBanner({
  isDiscoveryBlocked,
}: {
  isDiscoveryBlocked: boolean;
}): ReactElement {
  const route = useAtomValue(networkRouteAtom);
  const { openSystemSettings } = useAtomValue(servicesAtom);
  return (
    <>
      {route !== 'lan' && (
        <Banner
          icon="wifi"
          title="Join Wi-Fi or enable hotspot"
          detail="If this phone is already the hotspot, join it from your computer."
        />
      )}
      {isDiscoveryBlocked && (
        <Banner
          icon="eye-off"
          title="Can't search this network"
          detail="Connect manually, or allow Dollyhand to use the local network in Settings."
          action={<Button label="Open Settings" onPress={openSystemSettings} />}
        />
      )}
      {route === 'lan' && !isDiscoveryBlocked && (
        <View role="status" style={styles.status}>
          <Icon name="wifi" size={16} color="accent" />
          <ThemedText variant="detail" color="muted" style={styles.statusText}>
            On Wi-Fi, looking for computers
          </ThemedText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  statusText: { flex: 1 },
});
