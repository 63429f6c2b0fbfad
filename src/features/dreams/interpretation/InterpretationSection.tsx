import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkdownText, Notice, ThemedText } from '@/components';
import { SectionCard } from '@/components/layout/SectionCard';
import { AiLabel } from '@/features/safety/AiLabel';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { ReportAiTextButton } from '@/features/safety/ReportAiTextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { Dream } from '@/types/entities';

import { InterpretationControls } from './InterpretationControls';

export function InterpretationSection({ dream }: { dream: Dream }): ReactNode {
  const { t, formatDate } = useTranslation();
  const { interpretation, interpretedAt } = dream;
  const [initialInterpretedAt] = useState(interpretedAt);
  useAnnouncement(
    interpretedAt === initialInterpretedAt ? undefined : t('dreams.interpretation.ready'),
  );
  return (
    <SectionCard
      title={t('dreams.interpretation.title')}
      titleAccessory={interpretation !== null && <AiLabel />}
    >
      {interpretation === null ? (
        <ThemedText variant="bodySmall" color="textSecondary">
          {t('dreams.interpretation.intro')}
        </ThemedText>
      ) : (
        <>
          {dream.isInterpretationOutdated && (
            <Notice icon="clock" message={t('dreams.interpretation.outdated')} />
          )}
          <View>
            <MarkdownText text={interpretation} />
            {dream.safetyFlag && <CrisisLink />}
            <View style={styles.footer}>
              <ThemedText variant="caption" color="textSecondary">
                {interpretedAt && formatDate(new Date(interpretedAt), 'date')}
              </ThemedText>
              <ReportAiTextButton kind="interpretation" text={interpretation} />
            </View>
          </View>
        </>
      )}
      <InterpretationControls dream={dream} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
});
