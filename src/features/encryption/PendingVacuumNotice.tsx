import type { ReactNode } from 'react';

import { Button, InlineError, Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useVacuumMutation } from '@/queries/securitySettings';

export function PendingVacuumNotice(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, data: hasSucceeded } = useVacuumMutation();
  return (
    <Notice tone="danger" icon="alert-triangle" message={t('encryption.cleanUp.pending')}>
      <InlineError message={hasSucceeded === false ? t('encryption.cleanUp.failed') : undefined} />
      <Button
        label={t('common.retry')}
        variant="secondary"
        size="small"
        isLoading={isPending}
        onPress={mutate}
      />
    </Notice>
  );
}
