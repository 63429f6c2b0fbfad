import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToasts } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useTranslation } from '@/i18n';
import { useSaveDreamMutation } from '@/queries/dreams';
import type { DraftKey, Dream } from '@/types/entities';
import { toCalendarDate } from '@/utils/dates';

import {
  createEmptyFormValues,
  parseDraft,
  serializeDraft,
  toDreamContent,
  toFormValues,
  type DreamFormValues,
} from './dreamFormValues';

export interface DreamFormOptions {
  /** The dream to edit. Omit it for a new one. */
  dream?: Dream;
  draftKey: DraftKey;
  draftBody: string;
  onSaved: (dreamId: string) => void;
}

interface DreamFormState {
  form: UseFormReturn<DreamFormValues>;
  hasRestoredDraft: boolean;
  isSaving: boolean;
  saveDream(): Promise<void>;
  discardDraft(): void;
}

export function useDreamForm({
  dream,
  draftKey,
  draftBody,
  onSaved,
}: DreamFormOptions): DreamFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crypto } = useDependencies();
  const { showError, showToast } = useToasts();
  const autosave = useDraftAutosave(draftKey);
  const save = useSaveDreamMutation();
  // One ID per editor, so that a double tap on Save cannot create two dreams.
  const [id] = useState(() => dream?.id ?? crypto.createUuid());
  const [savedValues] = useState(() =>
    dream ? toFormValues(dream) : createEmptyFormValues(toCalendarDate(new Date())),
  );
  const [draftValues, setDraftValues] = useState(() => parseDraft(draftBody));
  const form = useForm({ mode: 'onChange', defaultValues: draftValues ?? savedValues });
  const { subscribe, getValues } = form;
  const isSaving = save.isPending || save.isSuccess;
  const isBlank = !form.formState.isDirty && !dream && draftValues === null;

  // An editor that was left open overnight would otherwise date the morning's dream yesterday.
  useAppStateChange(() => {
    if (isBlank) {
      form.resetField('dreamDate', { defaultValue: toCalendarDate(new Date()) });
    }
  });

  useEffect(() => {
    // Autocorrect can change the text while the screen closes, which must not start a new draft.
    if (!isSaving) {
      return subscribe({
        formState: { values: true },
        callback: ({ values }) => autosave.scheduleSave(serializeDraft(values, savedValues)),
      });
    }
  }, [autosave, isSaving, savedValues, subscribe]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isSaving && serializeDraft(getValues(), savedValues) !== '') {
          showToast(t('dreams.editor.draftKept'));
        }
      }),
    [getValues, isSaving, navigation, savedValues, showToast, t],
  );

  function submitValues(values: DreamFormValues): void {
    autosave.cancelSave();
    save.mutate(
      { id, content: toDreamContent(values), draftKey },
      {
        onSuccess() {
          if (navigation.isFocused()) {
            onSaved(id);
          }
        },
        onError(error) {
          showError(error);
          autosave.scheduleSave(serializeDraft(getValues(), savedValues));
        },
      },
    );
  }

  function discardDraft(): void {
    form.reset(savedValues);
    autosave.scheduleSave('');
    setDraftValues(null);
  }

  return {
    form,
    hasRestoredDraft: draftValues !== null,
    isSaving,
    saveDream: form.handleSubmit(submitValues),
    discardDraft,
  };
}
