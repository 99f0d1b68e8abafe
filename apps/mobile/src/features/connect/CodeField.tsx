import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { cornerRadius, createStyleHook, space, useTheme } from '@shared/theme';
import { ThemedText } from '@shared/ui/ThemedText';

import { CODE_LENGTH } from './inputParsing';

interface CodeFieldProps {
  ref: Ref<TextInput>;
  code: string;
  onChangeText: (text: string) => void;
}

/** One transparent input over four cells, so that pasting and screen readers work as usual. */
export function CodeField({ ref, code, onChangeText }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          aria-hidden
          key={index}
          style={[styles.cell, index === code.length && styles.activeCell]}
        >
          <ThemedText variant="figure" allowFontScaling={false}>
            {code.charAt(index)}
          </ThemedText>
        </View>
      ))}
      {/* No maxLength: it would cut pasted text before its digits are extracted. */}
      <TextInput
        ref={ref}
        aria-label="Pairing code"
        caretHidden
        disableFullscreenUI
        autoComplete="off"
        inputMode="numeric"
        keyboardAppearance={useTheme().scheme}
        value={code}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { flexDirection: 'row', gap: space.sm },
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.group,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 3, borderColor: colors.accent },
  // iOS delivers no touch to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
