import { useDialogs } from '@/components';
import { useTranslation } from '@/i18n';

/** Asks before unsaved text is dropped. Resolves to true if the user agrees. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  return () =>
    requestConfirmation({
      title: t('memory.discard.title'),
      message: t('memory.discard.message'),
      confirmLabel: t('memory.discard.confirm'),
      cancelLabel: t('memory.discard.cancel'),
      isDestructive: true,
    });
}
