import { useCallback, useEffect, useMemo, useRef } from 'react';

import { useToasts } from '@/components/overlays/ToastProvider';
import { useDatabase } from '@/contexts/DatabaseContext';
import { deleteDraft, saveDraft } from '@/storage/draftRepository';
import type { DraftKey } from '@/types/entities';
import { getCurrentInstant } from '@/utils/dates';

import { useAppStateChange } from './useAppStateChange';

const AUTOSAVE_DELAY_MS = 500;

interface DraftAutosave {
  /** Call on each edit. An empty `body` deletes the draft. */
  scheduleSave(body: string): void;
  /** Call before the transaction that turns the draft into an entity and deletes it. */
  cancelSave(): void;
}

/** Stores a draft shortly after an edit, when the app leaves the foreground, and on unmount. */
export function useDraftAutosave({ kind, ownerId }: DraftKey): DraftAutosave {
  const database = useDatabase();
  const { showError } = useToasts();
  const unsavedEdit = useRef<{ body: string } | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushSave = useCallback(async (): Promise<void> => {
    clearTimeout(timer.current);
    timer.current = undefined;
    const edit = unsavedEdit.current;
    if (!edit) {
      return;
    }
    const draft = { kind, ownerId, body: edit.body, updatedAt: getCurrentInstant() };
    try {
      if (draft.body === '') {
        await database.runDeletion((transaction) => deleteDraft(transaction, draft));
      } else {
        await database.runTransaction((transaction) => saveDraft(transaction, draft));
      }
      // A failed write keeps the edit, so that the next flush tries again.
      if (unsavedEdit.current === edit) {
        unsavedEdit.current = null;
      }
    } catch (error) {
      showError(error);
    }
  }, [database, kind, ownerId, showError]);

  useAppStateChange(flushSave);
  useEffect(() => () => void flushSave(), [flushSave]);

  return useMemo(
    () => ({
      scheduleSave(body) {
        unsavedEdit.current = { body };
        // A running timer is not restarted, so continuous typing is saved too.
        timer.current ??= setTimeout(flushSave, AUTOSAVE_DELAY_MS);
      },
      cancelSave() {
        unsavedEdit.current = null;
      },
    }),
    [flushSave],
  );
}
