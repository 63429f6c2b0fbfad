import type { ReactNode } from 'react';

import { Button, ScrollContent } from '@/components';
import { useTranslation } from '@/i18n';

import { countEntities } from '../journalTables';
import type { JournalComparison } from './compareJournal';
import { DifferenceNotice } from './DifferenceNotice';
import { StepHeader } from './StepHeader';
import { TableCounts } from './TableCounts';

interface SummaryStepProps {
  comparison: JournalComparison;
  onDone: () => void;
}

export function SummaryStep({ comparison, onDone }: SummaryStepProps): ReactNode {
  const { t } = useTranslation();
  const outcome = countEntities(comparison.missing) > 0 ? 'restored' : 'unchanged';
  return (
    <ScrollContent footer={<Button label={t('common.done')} onPress={onDone} />}>
      <StepHeader
        icon="check"
        title={t(`backup.summary.${outcome}.title`)}
        message={t(`backup.summary.${outcome}.message`)}
      />
      <DifferenceNotice comparison={comparison} />
      <TableCounts comparison={comparison} missingLabel="added" />
    </ScrollContent>
  );
}
