import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { cornerRadius, createStyleHook, space } from '@shared/theme';

import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';
import { ThemedText } from './ThemedText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on either choice. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <ModalOverlay label={title} style={styles.overlay} onClose={onClose}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
        <ThemedText color="muted">{message}</ThemedText>
        <View style={styles.actions}>
          <Button label="Cancel" onPress={onClose} />
          <Button label={confirmLabel} variant="destructive" onPress={handleConfirm} />
        </View>
      </ScrollView>
    </ModalOverlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: cornerRadius.sheet,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  content: { padding: space.xl, gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.md,
  },
}));
