import type { ReactNode } from 'react';

import { Button, ConfirmationDialog, Notice } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { useTranslation } from '@/i18n';

import { useExport } from '../export/useExport';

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
  const { email } = useAccount();
  const shareExport = useExport();
  return (
    <ConfirmationDialog
      title={t(`backup.deletion.${scope}.title`)}
      message={t(`backup.deletion.${scope}.message`, { email })}
      confirmLabel={t(`backup.deletion.${scope}.action`)}
      isDestructive
      onClose={onClose}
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
    </ConfirmationDialog>
  );
}
