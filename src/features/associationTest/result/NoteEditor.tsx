import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, TextField, useToasts } from '@/components';
import { useDiscardConfirmation } from '@/features/memory/useDiscardConfirmation';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useTranslation } from '@/i18n';
import { useSaveNoteMutation } from '@/queries/associationSessions';
import { spacing } from '@/theme';
import type { AssociationItem } from '@/types/entities';
import { countCodePoints } from '@/utils/codePoints';

const MAX_NOTE_LENGTH = 2000;

interface NoteEditorProps {
  item: AssociationItem;
  /** The unsaved text of an earlier visit, or an empty string. */
  draftBody: string;
  onClose: () => void;
}

export function NoteEditor({ item, draftBody, onClose }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const confirmDiscard = useDiscardConfirmation();
  const { mutate: storeNote, isPending } = useSaveNoteMutation(item.id);
  const { scheduleSave, cancelSave } = useDraftAutosave({
    kind: 'associationNote',
    ownerId: item.id,
  });
  const [text, setText] = useState(draftBody || item.note);
  const length = countCodePoints(text.trim());
  const isTooLong = length > MAX_NOTE_LENGTH;

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSave(nextText);
  }

  function saveNote(): void {
    cancelSave();
    storeNote(text.trim(), {
      onSuccess: onClose,
      onError: (error) => {
        showError(error);
        scheduleSave(text);
      },
    });
  }

  async function cancelEdit(): Promise<void> {
    if (text.trim() === item.note || (await confirmDiscard())) {
      scheduleSave('');
      onClose();
    }
  }

  return (
    <>
      <TextField
        label={t('associationTest.note.label', { stimulus: item.stimulus })}
        value={text}
        onChangeText={changeText}
        error={
          isTooLong
            ? t('memory.form.textTooLong', { length, maxLength: MAX_NOTE_LENGTH })
            : undefined
        }
        multiline
        autoFocus={draftBody === ''}
      />
      <View style={styles.actions}>
        <Button variant="text" size="small" label={t('common.cancel')} onPress={cancelEdit} />
        <Button
          size="small"
          label={t('common.save')}
          disabled={isTooLong}
          isLoading={isPending}
          onPress={saveNote}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
