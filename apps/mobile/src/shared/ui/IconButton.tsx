import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import {
  type ColorToken,
  cornerRadius,
  createStyleHook,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
} from '@shared/theme';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  label: string;
  icon: IconName;
  color?: ColorToken;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  color,
  disabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.round,
  },
  pressed: { backgroundColor: colors.separator },
  disabled: { opacity: DISABLED_OPACITY },
}));
