import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineError, ThemedText, ThemedTextInput } from '@/components';
import { useTranslation } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { CODE_LENGTH, extractCodeDigits } from '../credentials';

interface CodeInputProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One input over six cells, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const cellColors = {
    backgroundColor: colors.card,
    borderColor: error ? colors.danger : colors.controlBorder,
  };
  const activeCellColors = { backgroundColor: colors.accentTint, borderColor: colors.accent };
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="label" color="textSecondary">
        {t('auth.code.label')}
      </ThemedText>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === code.length ? activeCellColors : cellColors,
              ]}
            >
              <ThemedText variant="title">{code[index]}</ThemedText>
            </View>
          ))}
        </View>
        <ThemedTextInput
          aria-label={t('auth.code.label')}
          value={code}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          onChangeText={(text) => onChange(extractCodeDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
  },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
