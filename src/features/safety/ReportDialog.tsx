import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, ConfirmationDialog, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import type { ApiSchemas } from '@/types/api';

export type AiTextReport = Omit<ApiSchemas['ReportRequest'], 'locale'>;

interface ReportDialogProps extends AiTextReport {
  onClose: (isConfirmed: boolean) => void;
}

export function ReportDialog({ kind, text, onClose }: ReportDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      title={t('safety.report.title')}
      message={t('safety.report.message')}
      confirmLabel={t('safety.report.confirm')}
      onClose={onClose}
    >
      <Card>
        <ThemedText variant="label" color="accent">
          {t(`safety.report.kinds.${kind}`)}
        </ThemedText>
        <ScrollView nestedScrollEnabled persistentScrollbar style={styles.text}>
          <ThemedText variant="bodySmall">{text}</ThemedText>
        </ScrollView>
      </Card>
    </ConfirmationDialog>
  );
}

const styles = StyleSheet.create({
  text: { maxHeight: 170 },
});
