import { useEffect, useState, type ReactNode } from 'react';

import { Button, Dialog, Notice } from '@/components';
import { useTranslation } from '@/i18n';

import { useExport } from '../export/useExport';

// The delete button can appear under the finger that opened the dialog with a double tap.
const CONFIRMATION_DELAY_MS = 600;

export type DeletionScope = 'data' | 'account';

interface DeletionConfirmationDialogProps {
  scope: DeletionScope;
  onClose: (isConfirmed: boolean) => void;
}

export function DeletionConfirmationDialog({
  scope,
  onClose,
}: DeletionConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  const shareExport = useExport();
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanConfirm(true), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Dialog
      title={t(`backup.deletion.${scope}.title`)}
      message={t(`backup.deletion.${scope}.message`)}
      onDismiss={() => onClose(false)}
    >
      {scope === 'account' && (
        <Notice icon="credit-card" message={t('backup.deletion.subscription')} />
      )}
      <Notice icon="archive" message={t('backup.deletion.earlierBackups')} />
      <Button
        variant="secondary"
        icon="share"
        label={t('backup.deletion.exportFirst')}
        onPress={shareExport}
      />
      <Button
        variant="danger"
        label={t(`backup.deletion.${scope}.action`)}
        disabled={!canConfirm}
        onPress={() => onClose(true)}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => onClose(false)} />
    </Dialog>
  );
}
