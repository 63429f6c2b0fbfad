import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, InlineError, ThemedText, ThemedTextInput } from '@/components';
import { DictationButton } from '@/features/dictation/DictationButton';
import { useTranslation } from '@/i18n';
import { MIN_TOUCH_SIZE, spacing, textStyles, useTheme } from '@/theme';

import { getLengthError, MAX_NARRATIVE_LENGTH } from '../dreamLimits';
import type { DreamFormValues } from './dreamFormValues';

interface NarrativeFieldProps {
  control: Control<DreamFormValues>;
  autoFocus: boolean;
}

export function NarrativeField({ control, autoFocus }: NarrativeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({
    control,
    name: 'narrative',
    rules: {
      validate: (narrative) =>
        narrative.trim() === ''
          ? t('dreams.errors.narrativeRequired')
          : getLengthError(narrative, MAX_NARRATIVE_LENGTH, t),
    },
  });
  const { ref, value, onChange, onBlur } = field;
  const label = t('dreams.editor.narrative');
  return (
    <Card
      style={[
        styles.card,
        { borderColor: fieldState.invalid ? colors.danger : colors.controlBorder },
      ]}
    >
      <View style={styles.header}>
        <ThemedText aria-hidden variant="heading" style={styles.label}>
          {label}
        </ThemedText>
        <DictationButton value={value} onChangeText={onChange} />
      </View>
      <ThemedTextInput
        ref={ref}
        aria-label={label}
        placeholder={t('dreams.editor.narrativePlaceholder')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoFocus={autoFocus}
        multiline
        // The input grows instead, so that the screen's scroll view can follow the caret.
        scrollEnabled={false}
        style={styles.input}
      />
      <InlineError message={fieldState.error?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -spacing.sm,
  },
  label: { flex: 1 },
  input: { ...textStyles.reading, minHeight: 182, padding: 0 },
});
