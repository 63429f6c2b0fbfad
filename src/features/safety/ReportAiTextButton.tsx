import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useTranslation } from '@/i18n';

import type { AiTextReport } from './ReportDialog';
import { useReportAiText } from './useReportAiText';

export function ReportAiTextButton({ kind, text }: AiTextReport): ReactNode {
  const { t } = useTranslation();
  const reportAiText = useReportAiText();
  return (
    <IconButton
      icon="flag"
      variant="text"
      iconColor="textSecondary"
      accessibilityLabel={t('safety.report.action')}
      onPress={() => reportAiText({ kind, text })}
    />
  );
}
