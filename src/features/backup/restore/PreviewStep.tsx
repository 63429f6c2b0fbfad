import { useState, type ReactNode } from 'react';

import { Button, ScrollContent, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';

import { countEntities } from '../journalTables';
import type { JournalComparison } from './compareJournal';
import { DifferenceNotice } from './DifferenceNotice';
import { MemoryItemPicker } from './MemoryItemPicker';
import { selectRestoredRows } from './selectRestoredRows';
import { StepHeader } from './StepHeader';
import { TableCounts } from './TableCounts';

interface PreviewStepProps {
  comparison: JournalComparison;
  onConfirm: (selectedMemoryItemIds: ReadonlySet<string>) => void;
}

export function PreviewStep({ comparison, onConfirm }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { memoryItems } = comparison.missing;
  return (
    <ScrollContent
      footer={
        <>
          {memoryItems.length > 0 && (
            <ThemedText variant="caption" color="textSecondary" align="center">
              {t('backup.memory.selection', {
                selectedCount: selectedIds.size,
                itemCount: memoryItems.length,
              })}
            </ThemedText>
          )}
          <Button
            label={t('backup.preview.confirm')}
            disabled={countEntities(selectRestoredRows(comparison.missing, selectedIds)) === 0}
            onPress={() => onConfirm(selectedIds)}
          />
        </>
      }
    >
      <StepHeader
        icon="archive"
        title={t('backup.preview.title')}
        message={t('backup.preview.message')}
      />
      <DifferenceNotice comparison={comparison} />
      <TableCounts comparison={comparison} missingLabel="missing" />
      {memoryItems.length > 0 && (
        <MemoryItemPicker items={memoryItems} selectedIds={selectedIds} onChange={setSelectedIds} />
      )}
    </ScrollContent>
  );
}
