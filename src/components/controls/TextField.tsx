import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { InlineError } from '../feedback/InlineError';
import { ThemedText } from '../ThemedText';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.controlBorder;
  const borderColor = error ? colors.danger : validBorderColor;
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="label" color="textSecondary">
        {label}
      </ThemedText>
      <View style={[styles.frame, { backgroundColor: colors.card, borderColor }]}>
        <ThemedTextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </View>
      <InlineError message={error} />
      {hint !== undefined && !error && (
        <ThemedText variant="caption" color="textSecondary">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.input, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 120, lineHeight: 24 },
});
