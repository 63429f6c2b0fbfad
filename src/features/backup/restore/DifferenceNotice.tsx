import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';

import { countEntities } from '../journalTables';
import type { JournalComparison } from './compareJournal';

export function DifferenceNotice({ comparison }: { comparison: JournalComparison }): ReactNode {
  const { t } = useTranslation();
  const count = countEntities(comparison.differing);
  return (
    count > 0 && <Notice icon="smartphone" message={t('backup.restore.differing', { count })} />
  );
}
