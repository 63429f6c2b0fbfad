import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, PersonaEmblem, ThemedText } from '@/components';
import { usePlan } from '@/features/subscription/usePlan';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import type { PersonaId } from '@/types/entities';

const PERSONA_IDS: PersonaId[] = ['mirror', 'shadow', 'wise', 'child', 'anima'];

export interface PersonaChoice {
  personaId: PersonaId;
  isLocked: boolean;
}

interface PersonaOptionsProps {
  currentPersonaId?: PersonaId;
  onChoose: (choice: PersonaChoice) => void;
}

export function PersonaOptions({ currentPersonaId, onChoose }: PersonaOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { limits } = usePlan();
  return PERSONA_IDS.map((personaId) => {
    const isLocked = !limits.personaIds.includes(personaId);
    const isCurrent = personaId === currentPersonaId;
    const persona = t(`personas.${personaId}.name`);
    const description = t(`personas.${personaId}.description`);
    const label = isLocked ? t('dialogue.picker.lockedLabel', { persona }) : persona;
    return (
      <Card
        key={personaId}
        accessibilityLabel={`${label}. ${description}`}
        onPress={() => onChoose({ personaId, isLocked })}
        style={[styles.card, isCurrent && { borderColor: colors.persona[personaId] }]}
      >
        <PersonaEmblem personaId={personaId} size={68} />
        <View style={styles.texts}>
          <ThemedText variant="heading" style={{ color: colors.persona[personaId] }}>
            {persona}
          </ThemedText>
          <ThemedText variant="bodySmall" color="textSecondary">
            {description}
          </ThemedText>
        </View>
        {isLocked && <Icon name="lock" size={18} color="textSecondary" />}
        {isCurrent && !isLocked && <Icon name="check" size={18} />}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
