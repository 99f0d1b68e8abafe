import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, space, useTheme } from '@shared/theme';

import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

interface ScreenProps {
  title?: string;
  headerAccessory?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The style of a scrolling column: centred, and clear of the home bar. */
export function useColumnStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { ...styles.column, flexGrow: 1, paddingTop: space.sm, paddingBottom: space.lg + bottom };
}

/** A background and a header, for a screen that brings its own list. */
export function ScreenFrame({
  title,
  headerAccessory,
  onBack,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      {title !== undefined && (
        <View style={[styles.column, styles.header, onBack && styles.headerWithBack]}>
          {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
          <ThemedText
            role="heading"
            variant={onBack ? 'title' : 'display'}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </ThemedText>
          {headerAccessory}
        </View>
      )}
      {children}
    </SafeAreaView>
  );
}

export function Screen({ children, ...frameProps }: ScreenProps): ReactElement {
  const columnStyle = useColumnStyle();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView tabIndex={0} contentContainerStyle={[columnStyle, styles.sections]}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  header: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  headerWithBack: { paddingLeft: space.xs, paddingTop: space.sm },
  sections: { gap: space.xl },
});
