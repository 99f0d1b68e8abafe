import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import {
  type ColorToken,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  space,
  useTheme,
} from '@shared/theme';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

const VARIANT_COLORS = {
  primary: { fill: 'accentFill', content: 'onAccent' },
  secondary: { fill: 'control', content: 'text' },
  destructive: { fill: 'control', content: 'danger' },
} satisfies Record<string, { fill: ColorToken; content: ColorToken }>;

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'secondary',
  disabled = false,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[disabled ? 'secondary' : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[fill] },
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={content} />}
      <ThemedText variant="strong" color={content} style={styles.label}>
        {label}
      </ThemedText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
