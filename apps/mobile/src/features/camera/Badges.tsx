import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBalance, formatDuration } from '@shared/format';
import { cornerRadius, darkTheme, space, type TextVariant } from '@shared/theme';
import { Capsule } from '@shared/ui/Capsule';
import { Icon, type IconName } from '@shared/ui/Icon';
import { ThemedText } from '@shared/ui/ThemedText';
import type { TrackingStatus } from '@shell/session/tracking';

import { useSession } from './sessionContext';

const SLOW_ROUND_TRIP_MS = 100;
const LOW_CREDIT_SEC = 5;

const TRACKING_BADGES: Record<TrackingStatus, { text: string; icon: IconName; isWarning?: true }> =
  {
    rotation: { text: 'Rotation', icon: 'sync' },
    rotationAndPosition: { text: 'Rotation+Position', icon: 'walk' },
    positionLost: { text: 'Rotation · position lost', icon: 'warning', isWarning: true },
    unsupported: { text: 'No tracking', icon: 'warning', isWarning: true },
  };

interface BadgeProps {
  /** What `text` measures, for screen readers. */
  name: string;
  text: string;
  icon: IconName;
  variant?: TextVariant;
  isWarning?: boolean;
}

function Badge({
  name,
  text,
  icon,
  variant = 'readout',
  isWarning = false,
}: BadgeProps): ReactElement {
  return (
    <Capsule accessible role="group" aria-label={`${name}: ${text}`} style={styles.badge}>
      <Icon name={icon} size={14} color={isWarning ? 'accent' : 'muted'} />
      <ThemedText variant={variant} color={isWarning ? 'accent' : 'text'} numberOfLines={1}>
        {text}
      </ThemedText>
    </Capsule>
  );
}

export function TrackingBadge(): ReactElement {
  const status = useAtomValue(useSession().tracking.statusAtom);
  return <Badge name="Tracking" variant="detail" {...TRACKING_BADGES[status]} />;
}

export function LatencyBadge(): ReactElement {
  const session = useSession();
  const roundTripMs = useAtomValue(session.roundTripMsAtom);
  const isStalled = useAtomValue(session.isStalledAtom);
  if (isStalled) {
    return <Badge name="Latency" text="No reply" icon="warning" isWarning />;
  }
  const isSlow = roundTripMs !== null && roundTripMs >= SLOW_ROUND_TRIP_MS;
  return (
    <Badge
      name="Latency"
      text={`${roundTripMs ?? '–'} ms`}
      icon={isSlow ? 'warning' : 'wifi'}
      isWarning={isSlow}
    />
  );
}

export function CreditBadge(): ReactElement {
  const { entitlement, recorder } = useSession();
  const isUnlimited = useAtomValue(entitlement.isUnlimitedAtom);
  const balanceSec = useAtomValue(recorder.balanceSecAtom);
  if (isUnlimited) {
    return <Badge name="Credit" text="Unlimited" variant="detail" icon="infinite" />;
  }
  return (
    <Badge
      name="Credit"
      text={formatBalance(balanceSec)}
      icon="timer-outline"
      isWarning={balanceSec < LOW_CREDIT_SEC}
    />
  );
}

export function TakeBadge({ phase }: { phase: 'recording' | 'confirming' }): ReactElement {
  const elapsedText = formatDuration(useAtomValue(useSession().recorder.elapsedSecAtom));
  if (phase === 'confirming') {
    return <Badge name="Take" text="Saving take…" variant="detail" icon="hourglass-outline" />;
  }
  return (
    <View accessible role="timer" style={[styles.badge, styles.recordingBadge]}>
      <Icon name="ellipse" size={10} color="onRecord" />
      <ThemedText variant="readout" color="onRecord">
        REC {elapsedText}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 30,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.sm + 2,
  },
  recordingBadge: { borderRadius: cornerRadius.round, backgroundColor: darkTheme.colors.record },
});
