import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonaEmblem, ThemedText } from '@/components';
import { AiLabel } from '@/features/safety/AiLabel';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import type { PersonaId } from '@/types/entities';

export function ReplyHeader({ personaId }: { personaId: PersonaId }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <PersonaEmblem personaId={personaId} size={36} />
      <ThemedText variant="label" style={[styles.name, { color: colors.persona[personaId] }]}>
        {t(`personas.${personaId}.name`)}
      </ThemedText>
      <AiLabel />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the emblem's line, not its glow, with the text below.
  header: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm },
  name: { flexShrink: 1, marginRight: spacing.sm },
});
