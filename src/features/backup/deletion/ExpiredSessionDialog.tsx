import type { ReactNode } from 'react';

import { Button, Dialog } from '@/components';
import { useTranslation } from '@/i18n';

export type ExpiredSessionChoice = 'signIn' | 'phoneOnly' | 'cancel';

interface ExpiredSessionDialogProps {
  onClose: (choice: ExpiredSessionChoice) => void;
}

export function ExpiredSessionDialog({ onClose }: ExpiredSessionDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('backup.deletion.expired.title')}
      message={t('backup.deletion.expired.message')}
      onDismiss={() => onClose('cancel')}
    >
      <Button label={t('backup.deletion.expired.signIn')} onPress={() => onClose('signIn')} />
      <Button
        variant="danger"
        label={t('backup.deletion.expired.phoneOnly')}
        onPress={() => onClose('phoneOnly')}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => onClose('cancel')} />
    </Dialog>
  );
}
