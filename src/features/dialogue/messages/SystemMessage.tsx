import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EclipseMark, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import type { Message, PersonaId } from '@/types/entities';

interface SystemMessageProps {
  systemEvent: Message['systemEvent'];
  personaId: PersonaId;
}

export function SystemMessage({ systemEvent, personaId }: SystemMessageProps): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().colors.persona[personaId];
  if (systemEvent === 'closing') {
    return (
      <View style={styles.closing}>
        <EclipseMark size={56} />
        <ThemedText variant="heading" align="center">
          {t('dialogue.ended.closingLine')}
        </ThemedText>
      </View>
    );
  }
  const line = <View style={[styles.line, { backgroundColor: color }]} />;
  return (
    <View style={styles.divider}>
      {line}
      <ThemedText variant="label" align="center" style={[styles.label, { color }]}>
        {t('dialogue.switch.divider', { persona: t(`personas.${personaId}.name`) })}
      </ThemedText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { alignItems: 'center', gap: spacing.xs },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  line: { flexGrow: 1, minWidth: spacing.md, height: 1, opacity: 0.35 },
  label: { flexShrink: 1 },
});
