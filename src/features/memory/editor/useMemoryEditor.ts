import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useToasts } from '@/components';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useUpdateMemoryItemMutation } from '@/queries/memoryItems';
import type { MemoryItem } from '@/types/entities';

import { getDraftKey, parseDraft, serializeDraft } from './memoryItemDraft';
import type { MemoryItemValues } from './MemoryItemFields';
import { useCreateMemoryItem } from '../useCreateMemoryItem';

export interface MemoryEditorOptions {
  /** Undefined for a new item. */
  item: MemoryItem | undefined;
  draftBody: string;
  onSaved: () => void;
}

interface MemoryEditor {
  control: Control<MemoryItemValues>;
  isSaving: boolean;
  hasRestoredDraft: boolean;
  saveItem: () => Promise<void>;
  discardDraft: () => void;
}

export function useMemoryEditor({ item, draftBody, onSaved }: MemoryEditorOptions): MemoryEditor {
  const { showError } = useToasts();
  const createItem = useCreateMemoryItem();
  const { mutateAsync: updateItem } = useUpdateMemoryItemMutation();
  const draftKey = getDraftKey(item);
  const { scheduleSave, cancelSave } = useDraftAutosave(draftKey);
  const storedValues: MemoryItemValues = { kind: item?.kind ?? 'theme', text: item?.text ?? '' };
  const [hasRestoredDraft, setHasRestoredDraft] = useState(draftBody !== '');
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, reset, subscribe } = useForm<MemoryItemValues>({
    defaultValues: draftBody === '' ? storedValues : parseDraft(draftBody),
  });
  // Stays true while the screen closes, so that a second tap cannot store a duplicate.
  const isSaving = formState.isSubmitting || isSaved;

  useEffect(() => {
    // Autocorrect can change the text while the screen closes, which must not start a new draft.
    if (!isSaving) {
      return subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          scheduleSave(values.text === storedValues.text ? '' : serializeDraft(values)),
      });
    }
  }, [isSaving, scheduleSave, storedValues.text, subscribe]);

  async function storeValues({ kind, text }: MemoryItemValues): Promise<boolean> {
    if (!item) {
      return createItem(
        { kind, text, sourceType: 'manual', sourceId: null, isAiGenerated: false },
        draftKey,
      );
    }
    try {
      await updateItem({ id: item.id, kind, text: text.trim() });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  async function submitValues(values: MemoryItemValues): Promise<void> {
    // Saving without a change is not an edit, and must not release a withheld narrative.
    if (values.kind === item?.kind && values.text.trim() === item.text) {
      scheduleSave('');
      return onSaved();
    }
    cancelSave();
    if (await storeValues(values)) {
      setIsSaved(true);
      onSaved();
    } else {
      scheduleSave(serializeDraft(values));
    }
  }

  function discardDraft(): void {
    reset(storedValues);
    setHasRestoredDraft(false);
  }

  return {
    control,
    isSaving,
    hasRestoredDraft,
    saveItem: useSingleFlight(handleSubmit(submitValues)),
    discardDraft,
  };
}
