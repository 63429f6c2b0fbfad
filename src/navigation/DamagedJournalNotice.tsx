import type { ReactNode } from 'react';

import { Button, Notice, useDialogs } from '@/components';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useTranslation } from '@/i18n';

interface DamagedJournalNoticeProps {
  onStartNewJournal: () => Promise<void>;
}

export function DamagedJournalNotice({ onStartNewJournal }: DamagedJournalNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();

  const confirmNewJournal = useGuardedAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('errors.journalDamaged.confirmTitle'),
      message: t('errors.journalDamaged.confirmMessage'),
      confirmLabel: t('errors.journalDamaged.action'),
    });
    if (isConfirmed) {
      await onStartNewJournal();
    }
  });

  return (
    <Notice message={t('errors.journalDamaged.advice')}>
      <Button
        variant="secondary"
        size="small"
        label={t('errors.journalDamaged.action')}
        onPress={confirmNewJournal}
      />
    </Notice>
  );
}
