import type { PropsWithChildren, ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { Dialog } from './Dialog';
import { Button } from '../controls/Button';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ConfirmationDialogProps = PropsWithChildren<
  ConfirmationOptions & { onClose: (isConfirmed: boolean) => void }
>;

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
  children,
}: ConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={() => onClose(false)}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onClose(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => onClose(false)}
      />
    </Dialog>
  );
}
