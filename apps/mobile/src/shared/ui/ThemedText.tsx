import { type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  type ColorToken,
  type TextVariant,
  textVariants,
  useTheme,
  ViewfinderContext,
} from '@shared/theme';

/** The viewfinder cannot scroll, and larger text would cover the picture. */
const MAX_VIEWFINDER_FONT_SCALE = 1.3;

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  const isViewfinder = useContext(ViewfinderContext);
  return (
    <Text
      maxFontSizeMultiplier={isViewfinder ? MAX_VIEWFINDER_FONT_SCALE : undefined}
      style={[textVariants[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
