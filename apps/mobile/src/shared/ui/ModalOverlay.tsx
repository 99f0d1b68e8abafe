import type { ReactElement, ReactNode } from 'react';
import { Modal, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop';

interface ModalOverlayProps {
  label: string;
  /** Positions the children within the safe area. */
  style: StyleProp<ViewStyle>;
  onClose: () => void;
  children: ReactNode;
}

export function ModalOverlay({ label, style, onClose, children }: ModalOverlayProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeMargins = {
    marginTop: top,
    marginRight: right,
    marginBottom: bottom,
    marginLeft: left,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Backdrop onPress={onClose} />
      <View onAccessibilityEscape={onClose} style={[styles.content, safeMargins, style]}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
});
