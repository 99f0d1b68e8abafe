import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBalance } from '@shared/format';
import { space } from '@shared/theme';
import { Button } from '@shared/ui/Button';
import { ListSection } from '@shared/ui/List';
import { StatusText } from '@shared/ui/StatusText';
import { ThemedText } from '@shared/ui/ThemedText';
import { adsLeftTodayAtom } from '@shell/credits/ads';
import { useAdOffer, WATCH_AD_LABEL } from '@shell/credits/useAdOffer';
import { MAX_ADS_PER_DAY } from '@shell/document/wallet';
import { walletAtom } from '@shell/state/document';

function AdControls(): ReactElement {
  const { status, message, watchAd } = useAdOffer();
  const adsLeft = useAtomValue(adsLeftTodayAtom);
  return (
    <View style={styles.adControls}>
      {status !== 'noProvider' && (
        <>
          <Button
            label={WATCH_AD_LABEL}
            icon="play-circle"
            variant="primary"
            disabled={status !== 'ready'}
            onPress={() => void watchAd()}
          />
          <ThemedText variant="detail" color="muted">
            {adsLeft} of {MAX_ADS_PER_DAY} ads left today
          </ThemedText>
        </>
      )}
      {message !== null && <StatusText message={message} />}
    </View>
  );
}

export function CreditSection(): ReactElement {
  const { secondsRemaining, proActive } = useAtomValue(walletAtom);
  const balance = formatBalance(secondsRemaining);
  return (
    <ListSection
      footer={
        proActive
          ? `You keep ${balance} of credit for computers that Pro doesn't cover.`
          : 'Only saved takes use credit. The live preview and all controls are free.'
      }
    >
      <View style={styles.card}>
        <ThemedText role="heading" variant="detailStrong" color="muted">
          Recording credit
        </ThemedText>
        <ThemedText variant="figure" maxFontSizeMultiplier={1.15}>
          {proActive ? 'Unlimited' : balance}
        </ThemedText>
        {!proActive && <AdControls />}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg },
  adControls: { gap: space.sm, marginTop: space.sm },
});
