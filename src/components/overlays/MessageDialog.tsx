import type { ReactNode } from 'react';

import { Button, Dialog } from '@/components';
import { useTranslation } from '@/i18n';

interface MessageDialogProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** For a result that is too important for a toast, which goes away by itself. */
export function MessageDialog({ title, message, onClose }: MessageDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={onClose}>
      <Button label={t('common.close')} onPress={() => onClose()} />
    </Dialog>
  );
}
