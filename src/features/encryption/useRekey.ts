import { useProgressDialog, useToasts } from '@/components';
import { useTranslation } from '@/i18n';

import { useRekeyMutation } from './useRekeyMutation';

/** The returned function rekeys behind a progress dialog, and resolves with whether it succeeded. */
export function useRekey(): (
  action: 'enable' | 'change' | 'disable',
  nextPassphrase: string | null,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { showToast, showError } = useToasts();
  const runWithProgress = useProgressDialog();
  const rekeyMutation = useRekeyMutation();

  return async (action, nextPassphrase) => {
    try {
      await runWithProgress(t(`encryption.${action}.progress`), (onProgress) =>
        rekeyMutation.mutateAsync({ nextPassphrase, onProgress }),
      );
      showToast(t(`encryption.${action}.success`));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
