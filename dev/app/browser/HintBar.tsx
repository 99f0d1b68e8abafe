import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FONT_ASSETS } from '@shared/fonts';
import { createStyleHook, space } from '@shared/theme';
import { ThemedText } from '@shared/ui/ThemedText';

import { FIXED_PAIRING_CODE } from '../../plugin/fixedCode';

const MIN_FULL_TEXT_WIDTH = 900;

/** A strip above the app, so that it covers nothing. */
export function HintBar(): ReactElement | null {
  const styles = useStyles();
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const isWide = useWindowDimensions().width >= MIN_FULL_TEXT_WIDTH;
  const variant = isWide ? 'detail' : 'tag';
  if (!areFontsLoaded) {
    return null;
  }
  return (
    <View role="note" style={styles.bar}>
      <ThemedText variant={variant} color="muted">
        {isWide ? 'Pairing code for the practice set: ' : 'Code '}
        <ThemedText variant={isWide ? 'detailStrong' : 'tag'} color="accent">
          {FIXED_PAIRING_CODE}
        </ThemedText>
      </ThemedText>
      <ThemedText variant={variant} color="muted">
        {isWide
          ? 'Drag the picture or use the arrow keys to turn the phone'
          : 'Drag or arrows: turn'}
      </ThemedText>
      <ThemedText variant={variant} color="muted">
        {isWide ? 'Hold Space or the red button to record' : 'Space: record'}
      </ThemedText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: space.xs,
    backgroundColor: colors.control,
  },
}));
