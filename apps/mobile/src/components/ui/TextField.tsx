import { colors, radii, sizes, spacing, typography } from '@plinth/tokens';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { ErrorMessage } from './ErrorMessage';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown opposite the label, for example a character count. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        style={[styles.input, errorMessage !== undefined && styles.invalid]}
        {...inputProps}
      />
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  input: {
    minHeight: sizes.button,
    padding: spacing.lg,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  invalid: { borderColor: colors.danger },
});
