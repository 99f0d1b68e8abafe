import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@shared/theme';

export function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator accessibilityLabel={label} color={useTheme().colors.accent} />;
}
