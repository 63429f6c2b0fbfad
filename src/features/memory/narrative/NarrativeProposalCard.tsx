import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, MarkdownText, Notice, ThemedText } from '@/components';
import { AiLabel } from '@/features/safety/AiLabel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import type { NarrativeProposal } from '@/storage/narrativeProposalRepository';
import { spacing, useTheme } from '@/theme';

import { useProposalActions } from './useProposalActions';
import { ReportButton } from '../ReportButton';

interface NarrativeProposalCardProps {
  proposal: NarrativeProposal;
  hasCurrentNarrative: boolean;
  isMemoryEnabled: boolean;
}

export function NarrativeProposalCard({
  proposal: { text, isWithheld },
  hasCurrentNarrative,
  isMemoryEnabled,
}: NarrativeProposalCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { acceptProposal, dismissProposal } = useProposalActions();
  const hintKey = hasCurrentNarrative ? 'replacementHint' : 'proposalHint';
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
      {isWithheld && <Notice icon="eye-off" message={t('memory.item.withheld')} />}
      <ThemedText variant="bodySmall" color="textSecondary">
        {t(`memory.narrative.${isMemoryEnabled ? hintKey : 'memoryDisabledHint'}`)}
      </ThemedText>
      <Button
        icon="check"
        size="small"
        label={t('memory.narrative.accept')}
        disabled={!isMemoryEnabled}
        onPress={acceptProposal}
      />
      <Button
        variant="text"
        size="small"
        label={t('memory.narrative.dismiss')}
        onPress={dismissProposal}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.md },
  title: { flex: 1 },
});
