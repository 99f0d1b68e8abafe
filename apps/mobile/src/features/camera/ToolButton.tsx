import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityProps, StyleSheet, View, type ViewKeyEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playHaptic } from '@shared/haptics';
import { cornerRadius, darkTheme, DISABLED_OPACITY } from '@shared/theme';
import { Capsule } from '@shared/ui/Capsule';
import { Icon, type IconName } from '@shared/ui/Icon';
import { ThemedText } from '@shared/ui/ThemedText';
import { useLatest } from '@shared/useLatest';

import { getActivationProps } from './activationProps';

export const TOOL_BUTTON_WIDTH = 55;

const MAX_PRESS_DURATION_MS = 10_000;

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
  const [isPressed, setIsPressed] = useState(false);

  function handlePress(): void {
    if (!disabled) {
      playHaptic('toggled');
      onPress();
    }
  }

  function handleKeyDown(event: ViewKeyEvent): void {
    const { key, repeat } = event.nativeEvent;
    if (role === 'switch' && !repeat && (key === 'Enter' || key === ' ')) {
      handlePress();
    }
  }

  // A gesture, because Pressable misses a second finger while record is held.
  const latestPress = useLatest(handlePress);
  const tapGesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(MAX_PRESS_DURATION_MS)
        .onBegin(() => setIsPressed(true))
        .onStart(() => latestPress.current())
        .onFinalize(() => setIsPressed(false)),
    [latestPress],
  );

  return (
    <View
      {...getActivationProps(handlePress)}
      {...stateProps}
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      onKeyDown={handleKeyDown}
    >
      <Capsule style={styles.shape}>
        <GestureDetector gesture={tapGesture}>
          <View
            collapsable={false}
            style={[
              styles.shape,
              styles.content,
              disabled ? styles.disabled : isPressed && styles.pressed,
            ]}
          >
            <Icon name={icon} color={color} />
            <ThemedText variant="tag" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </ThemedText>
          </View>
        </GestureDetector>
      </Capsule>
    </View>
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
