import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useKeyboard } from '@react-native-community/hooks';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadius, createStyleHook, space } from '@shared/theme';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

const MAX_SHEET_WIDTH = 520;
const ANIMATION = { duration: 220 };

interface SheetProps {
  title: string;
  /** Focused once the sheet is in place, so that the keyboard does not race its animation. */
  initialFocusRef?: RefObject<TextInput | null>;
  onClose: () => void;
  children: ReactNode;
}

// The library's own background and handle present themselves to screen readers as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** The content of a transparent modal route. It stays above the keyboard and scrolls. */
export function Sheet({ title, initialFocusRef, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { keyboardShown, keyboardHeight } = useKeyboard();
  // Android's keyboard height excludes the navigation bar, which this edge-to-edge view lies under.
  const keyboardInset = keyboardHeight + (Platform.OS === 'android' ? insets.bottom : 0);
  const hasOpened = useRef(false);

  function handleChange(index: number): void {
    if (index >= 0 && !hasOpened.current) {
      hasOpened.current = true;
      initialFocusRef?.current?.focus();
    }
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <Backdrop onPress={onClose} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.column, keyboardShown && { marginBottom: keyboardInset }]}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          animationConfigs={ANIMATION}
          onChange={handleChange}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: space.lg + (keyboardShown ? 0 : insets.bottom) },
              ]}
            >
              <View style={styles.header}>
                <ThemedText role="heading" variant="title" numberOfLines={1} style={styles.title}>
                  {title}
                </ThemedText>
                <IconButton label="Close" icon="close" color="muted" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook((colors) => ({
  root: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_SHEET_WIDTH, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: space.sm },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  content: { paddingHorizontal: space.lg, gap: space.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.sm,
    marginBottom: -space.xs,
  },
  title: { flex: 1 },
}));
