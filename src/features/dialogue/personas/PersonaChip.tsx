import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, PersonaEmblem, PressableScale, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';
import type { Conversation } from '@/types/entities';

import { usePersonaSwitch } from './usePersonaSwitch';

// In a narrower header the longest names need the emblem's space.
const MIN_WINDOW_WIDTH_FOR_EMBLEM = 375;

export function PersonaChip({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const openPersonaSwitch = usePersonaSwitch(conversation);
  const { personaId, status } = conversation;
  const persona = t(`personas.${personaId}.name`);
  const content = (
    <>
      {width >= MIN_WINDOW_WIDTH_FOR_EMBLEM && <PersonaEmblem personaId={personaId} size={30} />}
      <ThemedText
        variant="label"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {/* The zero-width space lets "Anima/Animus" wrap. */}
        {persona.replace('/', '/\u200b')}
      </ThemedText>
    </>
  );
  if (status === 'ended') {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale
      aria-label={t('dialogue.switch.chipLabel', { persona })}
      onPress={openPersonaSwitch}
      style={[
        styles.row,
        styles.chip,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {content}
      <Icon name="chevron-down" size={14} color="textSecondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  name: { flexShrink: 1, lineHeight: 17 },
});
