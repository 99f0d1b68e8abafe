import type { ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
// React Native's own Pressable misses a second finger while record is held.
import { Pressable } from 'react-native-gesture-handler';

import { playHaptic } from '@shared/haptics';
import { cornerRadius, darkTheme, DISABLED_OPACITY } from '@shared/theme';
import { Capsule } from '@shared/ui/Capsule';
import { Icon, type IconName } from '@shared/ui/Icon';
import { ThemedText } from '@shared/ui/ThemedText';

export const TOOL_BUTTON_WIDTH = 56;

interface ToolButtonProps extends Pick<AccessibilityProps, 'aria-checked' | 'aria-expanded'> {
  label: string;
  icon: IconName;
  role?: 'button' | 'switch';
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ToolButton({
  label,
  icon,
  role = 'button',
  isActive = false,
  disabled = false,
  onPress,
  ...stateProps
}: ToolButtonProps): ReactElement {
  const color = isActive ? 'accent' : 'text';

  function handlePress(): void {
    playHaptic('toggled');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      disabled={disabled}
      onPress={handlePress}
      {...stateProps}
    >
      {({ pressed }) => (
        <Capsule style={styles.shape}>
          <View
            style={[
              styles.shape,
              styles.content,
              pressed && styles.pressed,
              disabled && styles.disabled,
            ]}
          >
            <Icon name={icon} color={color} />
            <ThemedText variant="tag" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </ThemedText>
          </View>
        </Capsule>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: cornerRadius.group },
  content: {
    width: TOOL_BUTTON_WIDTH,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: darkTheme.colors.separator },
  disabled: { opacity: DISABLED_OPACITY },
});
