import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { cornerRadius, darkTheme } from '@shared/theme';

/** Chrome over the preview: glass where the system has it, nearly solid elsewhere. */
export function Capsule({ style, ...viewProps }: ViewProps): ReactElement {
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return (
      <GlassView
        // Only View translates aria-* props for the native side.
        accessibilityLabel={viewProps['aria-label']}
        colorScheme="dark"
        tintColor={darkTheme.colors.glassTint}
        style={[styles.shape, style]}
        {...viewProps}
      />
    );
  }
  return <View style={[styles.shape, styles.solid, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  shape: { borderRadius: cornerRadius.round },
  solid: { backgroundColor: darkTheme.colors.capsule },
});
