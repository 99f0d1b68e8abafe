import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { space, useTheme } from '@shared/theme';
import { ThemedText } from '@shared/ui/ThemedText';

import markImage from '../../../assets/mark.png';

export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.wordmark}>
      <Image source={markImage} tintColor={colors.accent} style={styles.mark} />
      <ThemedText variant="detailStrong" color="muted" allowFontScaling={false}>
        Dollyhand
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mark: { width: 24, height: 24 },
});
