import type { ReactNode } from 'react';

import { Button, Dialog } from '@/components';
import { useTranslation } from '@/i18n';

export type FallbackRoute = 'Password' | 'Encryption';

interface FallbackRequiredDialogProps {
  onClose: (route: FallbackRoute | null) => void;
}

export function FallbackRequiredDialog({ onClose }: FallbackRequiredDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('lock.fallbackRequired.title')}
      message={t('lock.fallbackRequired.message')}
      onDismiss={() => onClose(null)}
    >
      <Button label={t('lock.fallbackRequired.setPassword')} onPress={() => onClose('Password')} />
      <Button
        label={t('encryption.enable.action')}
        variant="secondary"
        onPress={() => onClose('Encryption')}
      />
      <Button label={t('common.notNow')} variant="text" onPress={() => onClose(null)} />
    </Dialog>
  );
}
