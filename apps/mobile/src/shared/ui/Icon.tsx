import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorToken, useTheme } from '@shared/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
