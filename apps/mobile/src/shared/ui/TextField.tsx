import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  cornerRadius,
  createStyleHook,
  MIN_TARGET_SIZE,
  space,
  textVariants,
  useTheme,
} from '@shared/theme';

import { StatusText } from './StatusText';
import { ThemedText } from './ThemedText';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="detailStrong" color="muted">
        {label}
      </ThemedText>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance={scheme}
        placeholderTextColor={colors.outline}
        selectionColor={colors.accentFill}
        style={[textVariants.body, styles.input, error !== undefined && styles.invalid, style]}
        {...inputProps}
      />
      {error !== undefined && <StatusText isError message={error} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: space.xs + 2 },
  input: {
    minHeight: MIN_TARGET_SIZE + space.xs,
    paddingHorizontal: space.md,
    borderRadius: cornerRadius.group,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.accent,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
}));
