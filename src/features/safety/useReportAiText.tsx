import { useDialogs, useToasts } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { useCreateReportMutation } from '@/queries/reports';

import { ReportDialog, type AiTextReport } from './ReportDialog';

/** Returns a function that confirms a report, sends it and shows the outcome. It never rejects. */
export function useReportAiText(): (report: AiTextReport) => Promise<void> {
  const { t, locale } = useTranslation();
  const { showDialog } = useDialogs();
  const { showToast, showError, showErrorMessage } = useToasts();
  const isOffline = useIsOffline();
  const { mutateAsync: createReport } = useCreateReportMutation();

  return async function reportAiText({ kind, text }) {
    if (isOffline) {
      return showErrorMessage(t('errors.needsConnection'));
    }
    const isConfirmed = await showDialog<boolean>((close) => (
      <ReportDialog kind={kind} text={text} onClose={close} />
    ));
    if (isConfirmed) {
      await createReport({ kind, text, locale }).then(
        () => showToast(t('safety.report.sent')),
        showError,
      );
    }
  };
}
