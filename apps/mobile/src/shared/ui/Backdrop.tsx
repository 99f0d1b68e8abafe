import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@shared/theme';

/** Takes no focus: keyboards and screen readers close an overlay by its own controls. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
