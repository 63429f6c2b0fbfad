import { useState, type ReactNode } from 'react';

import { ConfirmationDialog, RowGroup, ToggleRow } from '@/components';
import { useTranslation } from '@/i18n';

export interface DeletionChoice {
  shouldDeleteSourceItems: boolean;
  shouldDeleteNarrative: boolean;
}

interface DeletionDialogProps {
  title: string;
  message: string;
  /** The number of memory items that came from the conversation, dream or test being deleted. */
  sourceItemCount?: number;
  /** True if a narrative exists and may retell the memory items concerned. */
  isNarrativeAffected: boolean;
  /** `choice` is null if the user cancels. */
  onClose: (choice: DeletionChoice | null) => void;
}

export function DeletionDialog({
  title,
  message,
  sourceItemCount = 0,
  isNarrativeAffected,
  onClose,
}: DeletionDialogProps): ReactNode {
  const { t } = useTranslation();
  const [shouldDeleteSourceItems, setShouldDeleteSourceItems] = useState(false);
  const [isNarrativeChecked, setIsNarrativeChecked] = useState(true);
  const hasSourceItems = sourceItemCount > 0;
  const hasNarrativeOption = isNarrativeAffected && (!hasSourceItems || shouldDeleteSourceItems);
  const shouldDeleteNarrative = hasNarrativeOption && isNarrativeChecked;

  return (
    <ConfirmationDialog
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      onClose={(isConfirmed) =>
        onClose(isConfirmed ? { shouldDeleteSourceItems, shouldDeleteNarrative } : null)
      }
    >
      {(hasSourceItems || hasNarrativeOption) && (
        <RowGroup>
          {hasSourceItems && (
            <ToggleRow
              role="checkbox"
              label={t('memory.deletion.sourceItems')}
              description={t('memory.deletion.sourceItemCount', { count: sourceItemCount })}
              isChecked={shouldDeleteSourceItems}
              onChange={setShouldDeleteSourceItems}
            />
          )}
          {hasNarrativeOption && (
            <ToggleRow
              role="checkbox"
              label={t('memory.deletion.narrative')}
              description={t('memory.deletion.narrativeHint')}
              isChecked={isNarrativeChecked}
              onChange={setIsNarrativeChecked}
            />
          )}
        </RowGroup>
      )}
    </ConfirmationDialog>
  );
}
