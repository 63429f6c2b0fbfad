import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, MarkdownText, ThemedText } from '@/components';
import { AiLabel } from '@/features/safety/AiLabel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { useCurrentNarrativeQuery } from '@/queries/memoryItems';
import { spacing, useTheme } from '@/theme';

import { ReportButton } from '../ReportButton';

interface NarrativeProposalCardProps {
  text: string;
  onAccept: () => void;
  onDismiss: () => void;
}

export function NarrativeProposalCard({
  text,
  onAccept,
  onDismiss,
}: NarrativeProposalCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: currentNarrative } = useCurrentNarrativeQuery();
  useAnnouncement(t('memory.narrative.proposalTitle'));
  return (
    <Card style={{ borderColor: colors.accent }}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="heading" style={styles.title}>
          {t('memory.narrative.proposalTitle')}
        </ThemedText>
        <AiLabel />
        <ReportButton kind="narrative" text={text} />
      </View>
      <MarkdownText text={text} />
      <ThemedText variant="bodySmall" color="textSecondary">
        {t(currentNarrative ? 'memory.narrative.replacementHint' : 'memory.narrative.proposalHint')}
      </ThemedText>
      <Button icon="check" size="small" label={t('memory.narrative.accept')} onPress={onAccept} />
      <Button
        variant="text"
        size="small"
        label={t('memory.narrative.dismiss')}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.md },
  title: { flex: 1 },
});
