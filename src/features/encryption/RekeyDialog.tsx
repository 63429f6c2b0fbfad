import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Dialog, ProgressBar, useToasts } from '@/components';
import { useTranslation } from '@/i18n';

import { useRekeyMutation } from './useRekeyMutation';

interface RekeyDialogProps {
  action: 'enable' | 'change' | 'disable';
  /** Null turns encryption off. */
  nextPassphrase: string | null;
  onClose: (hasSucceeded: boolean) => void;
}

/** Starts a rekey when it opens, and blocks the app until the rekey has finished. */
export function RekeyDialog({ action, nextPassphrase, onClose }: RekeyDialogProps): ReactNode {
  const { t } = useTranslation();
  const { showToast, showError } = useToasts();
  const [fraction, setFraction] = useState(0);
  const rekeyMutation = useRekeyMutation(setFraction);

  const startRekey = useEffectEvent(() =>
    rekeyMutation.mutate(nextPassphrase, {
      onSuccess: () => showToast(t(`encryption.${action}.success`)),
      onError: showError,
      onSettled: (_data, error) => onClose(error === null),
    }),
  );
  useEffect(() => startRekey(), []);

  const title = t(`encryption.${action}.progress`);
  return (
    <Dialog title={title} message={t('encryption.keepOpen')}>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
    </Dialog>
  );
}
