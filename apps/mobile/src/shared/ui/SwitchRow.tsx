import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@shared/haptics';
import {
  cornerRadius,
  createStyleHook,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  space,
} from '@shared/theme';

import { ThemedText } from './ThemedText';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target: the platform's switch alone is smaller than a thumb. */
export function SwitchRow({
  label,
  detail,
  value,
  disabled = false,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();

  function toggleValue(): void {
    playHaptic('toggled');
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={({ pressed }) => [
        styles.row,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <View style={styles.text}>
        <ThemedText variant="detailStrong">{label}</ThemedText>
        {detail !== undefined && (
          <ThemedText variant="detail" color="muted">
            {detail}
          </ThemedText>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flex: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: cornerRadius.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: cornerRadius.round, backgroundColor: colors.thumb },
}));
