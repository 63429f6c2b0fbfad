import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { Dialog } from './Dialog';
import { Button } from '../controls/Button';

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
