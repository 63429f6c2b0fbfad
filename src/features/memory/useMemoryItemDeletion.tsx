import { useDialogs, useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useTranslation } from '@/i18n';
import { useDeleteMemoryItemMutation } from '@/queries/memoryItems';
import { hasNarrativeOrProposal } from '@/storage/memoryItemRepository';
import type { MemoryItem } from '@/types/entities';

import { DeletionDialog, type DeletionChoice } from './DeletionDialog';

/** Confirms and deletes one item. Resolves to true if it was deleted. */
export function useMemoryItemDeletion(): (item: MemoryItem) => Promise<boolean> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showDialog } = useDialogs();
  const { showError } = useToasts();
  const { mutateAsync: deleteItem } = useDeleteMemoryItemMutation();

  return async (item) => {
    try {
      const hasNarrative = await database.runTransaction(hasNarrativeOrProposal);
      const choice = await showDialog<DeletionChoice | null>((close) => (
        <DeletionDialog
          title={t(`memory.kinds.${item.kind}.deleteTitle`)}
          message={t('memory.deletion.message')}
          isNarrativeAffected={hasNarrative && item.kind !== 'narrative'}
          onClose={close}
        />
      ));
      if (choice !== null) {
        await deleteItem({ item, shouldDeleteNarrative: choice.shouldDeleteNarrative });
      }
      return choice !== null;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
