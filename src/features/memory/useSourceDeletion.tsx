import { useQueryClient } from '@tanstack/react-query';

import { useDialogs, useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import type { Transaction } from '@/storage/JournalDatabase';
import {
  clearMemoryItemSource,
  deleteMemoryItems,
  hasNarrativeOrProposal,
  listSourceMemoryItems,
} from '@/storage/memoryItemRepository';

import { DeletionDialog, type DeletionChoice } from './DeletionDialog';

interface SourceDeletionOptions {
  sourceId: string;
  title: string;
  message: string;
  deleteSource: (transaction: Transaction) => Promise<void>;
}

/**
 * Confirms the deletion of a conversation, dream or association session, and offers to delete
 * its memory items in the same transaction. Resolves to true if the source was deleted.
 */
export function useSourceDeletion(): (options: SourceDeletionOptions) => Promise<boolean> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { showDialog } = useDialogs();
  const { showError } = useToasts();

  return async ({ sourceId, title, message, deleteSource }) => {
    try {
      const { items, hasNarrative } = await database.runTransaction(async (transaction) => ({
        items: await listSourceMemoryItems(transaction, sourceId),
        hasNarrative: await hasNarrativeOrProposal(transaction),
      }));
      const choice = await showDialog<DeletionChoice | null>((close) => (
        <DeletionDialog
          title={title}
          message={message}
          sourceItemCount={items.length}
          isNarrativeAffected={hasNarrative && items.some(({ kind }) => kind !== 'narrative')}
          onClose={close}
        />
      ));
      if (choice === null) {
        return false;
      }
      await database.runDeletion(async (transaction) => {
        if (choice.shouldDeleteSourceItems) {
          await deleteMemoryItems(transaction, items, choice);
        } else {
          await clearMemoryItemSource(transaction, sourceId);
        }
        await deleteSource(transaction);
      });
      // Not awaited, so that the caller leaves its screen before that reloads as "not found".
      void queryClient.invalidateQueries();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
