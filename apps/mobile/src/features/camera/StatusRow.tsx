import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MIN_TARGET_SIZE, space } from '@shared/theme';

import { CreditBadge, LatencyBadge, TakeBadge, TrackingBadge } from './Badges';
import { CameraSelector } from './CameraSelector';
import { useSession } from './sessionContext';

interface StatusRowProps extends Pick<ViewProps, 'onLayout'> {
  /** Moves the tracking and latency badges to a second line. */
  isCompact: boolean;
}

export function StatusRow({ isCompact, onLayout }: StatusRowProps): ReactElement {
  const phase = useAtomValue(useSession().recorder.phaseAtom);
  const linkBadges = (
    <View style={styles.line}>
      <TrackingBadge />
      <LatencyBadge />
    </View>
  );
  return (
    <View style={styles.lines} onLayout={onLayout}>
      <View style={styles.line}>
        <View style={styles.leading}>
          {phase === 'idle' ? <CameraSelector /> : <TakeBadge phase={phase} />}
        </View>
        {!isCompact && linkBadges}
        <CreditBadge />
      </View>
      {isCompact && linkBadges}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  leading: { flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
});
