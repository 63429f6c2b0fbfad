import * as dreamForm from '@/features/dreams/editor/dreamFormValues';
import * as memoryItemDraft from '@/features/memory/editor/memoryItemDraft';

import type { Journal } from '../journalTables';

/**
 * Adds each row of `unreadableRows` that owns a draft to `journal`, with the draft's text in place
 * of the text it lost. A draft can be restored only together with its owner.
 */
export function rebuildDraftOwners(journal: Journal, unreadableRows: Journal): void {
  for (const { ownerId, body } of journal.drafts) {
    const isOwner = ({ id }: { id: string }): boolean => id === ownerId;

    const dream = unreadableRows.dreams.find(isOwner);
    if (dream) {
      const values = dreamForm.parseDraft(body);
      journal.dreams.push({ ...dream, ...(values && dreamForm.toDreamContent(values)) });
    }
    const associationItem = unreadableRows.associationItems.find(isOwner);
    if (associationItem) {
      journal.associationItems.push({ ...associationItem, note: body });
    }
    const memoryItem = unreadableRows.memoryItems.find(isOwner);
    if (memoryItem) {
      // The user never saved this text, so it is not sent to the AI until they do.
      const values = memoryItemDraft.parseDraft(body);
      journal.memoryItems.push({ ...memoryItem, ...values, isWithheld: true });
    }
  }
}
