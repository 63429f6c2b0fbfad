import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, MarkdownText, Notice, ThemedText } from '@/components';
import { AiLabel } from '@/features/safety/AiLabel';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { useReportAiText } from '@/features/safety/useReportAiText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import type { Dream } from '@/types/entities';

import { SectionCard } from '../SectionCard';
import { InterpretationControls } from './InterpretationControls';

export function InterpretationSection({ dream }: { dream: Dream }): ReactNode {
  const { t, formatDate } = useTranslation();
  const reportAiText = useReportAiText();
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
              <Button
                variant="text"
                size="small"
                icon="flag"
                label={t('safety.report.action')}
                onPress={() => reportAiText({ kind: 'interpretation', text: interpretation })}
                style={styles.report}
              />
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
  },
  report: { paddingHorizontal: 0 },
});
