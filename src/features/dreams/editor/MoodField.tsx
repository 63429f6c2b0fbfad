import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PressableScale, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

import { MoodIcon } from '../MoodIcon';
import { getMoodLabel, MOODS } from '../moods';
import type { DreamFormValues } from './dreamFormValues';

export function MoodField({ control }: { control: Control<DreamFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'mood' });
  const selectedStyle = { backgroundColor: colors.accentTint, borderColor: colors.accent };
  return (
    <View style={styles.field}>
      <ThemedText variant="label" color="textSecondary">
        {t('dreams.editor.mood')}
      </ThemedText>
      <View role="radiogroup" aria-label={t('dreams.editor.mood')} style={styles.options}>
        {MOODS.map((mood) => {
          const isSelected = mood === field.value;
          return (
            <PressableScale
              key={mood}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(mood)}
              style={[styles.option, isSelected && selectedStyle]}
            >
              <MoodIcon mood={mood} size={32} />
              <ThemedText variant="caption" color={isSelected ? 'accent' : 'textSecondary'}>
                {getMoodLabel(mood, t)}
              </ThemedText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
