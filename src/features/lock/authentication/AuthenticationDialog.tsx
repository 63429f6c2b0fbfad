import type { ReactNode } from 'react';

import { Button, Dialog } from '@/components';
import { useTranslation } from '@/i18n';

import { AuthenticationForm } from './AuthenticationForm';
import { useAuthentication } from './useAuthentication';

interface AuthenticationDialogProps {
  onClose: (isAuthenticated: boolean) => void;
}

export function AuthenticationDialog({ onClose }: AuthenticationDialogProps): ReactNode {
  const { t } = useTranslation();
  const authentication = useAuthentication('confirm', () => onClose(true));
  return (
    <Dialog title={t('lock.prompts.confirm')} onDismiss={() => onClose(false)}>
      <AuthenticationForm authentication={authentication} submitLabel={t('common.continue')} />
      <Button label={t('common.cancel')} variant="secondary" onPress={() => onClose(false)} />
    </Dialog>
  );
}
