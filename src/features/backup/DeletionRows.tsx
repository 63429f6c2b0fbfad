import type { ReactNode } from 'react';

import { ActionRow } from '@/components';
import { useTranslation } from '@/i18n';

import { useDeletion } from './deletion/useDeletion';

export function DeletionRows(): ReactNode {
  const { t } = useTranslation();
  const startDeletion = useDeletion();
  return (
    <>
      <ActionRow
        icon="trash-2"
        label={t('backup.deletion.data.action')}
        isDestructive
        onPress={() => startDeletion('data')}
      />
      <ActionRow
        icon="user-x"
        label={t('backup.deletion.account.action')}
        isDestructive
        onPress={() => startDeletion('account')}
      />
    </>
  );
}
