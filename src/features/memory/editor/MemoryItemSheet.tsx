import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, Notice, Sheet } from '@/components';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import type { NewMemoryItem } from '@/queries/memoryItems';
import { countCodePoints, truncateText } from '@/utils/codePoints';

import { MemoryItemFields, type MemoryItemValues } from './MemoryItemFields';
import { MAX_TEXT_LENGTHS } from '../memoryKinds';
import { useCreateMemoryItem } from '../useCreateMemoryItem';
import { useDiscardConfirmation } from '../useDiscardConfirmation';

interface MemoryItemSheetProps {
  item: NewMemoryItem;
  /** `savedItem` is null if the user cancels. */
  onClose: (savedItem: NewMemoryItem | null) => void;
}

/** Lets the user change the text and kind of `item` before it is stored. */
export function MemoryItemSheet({ item, onClose }: MemoryItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const createMemoryItem = useCreateMemoryItem();
  const confirmDiscard = useDiscardConfirmation();
  const maxLength = MAX_TEXT_LENGTHS[item.kind];
  const isTruncated = countCodePoints(item.text) > maxLength;
  const initialText = isTruncated ? truncateText(item.text, maxLength) : item.text;
  const { control, formState, getValues, handleSubmit } = useForm<MemoryItemValues>({
    defaultValues: { kind: item.kind, text: initialText },
  });

  const saveItem = useSingleFlight(
    handleSubmit(async (values) => {
      const editedItem = { ...item, ...values };
      if (await createMemoryItem(editedItem)) {
        onClose(editedItem);
      }
    }),
  );

  async function closeSheet(): Promise<void> {
    if (getValues('text') === initialText || (await confirmDiscard())) {
      onClose(null);
    }
  }

  return (
    <Sheet title={t('memory.form.sheetTitle')} onClose={closeSheet}>
      {isTruncated && <Notice icon="scissors" message={t('memory.form.truncated')} />}
      <MemoryItemFields control={control} inputStyle={styles.input} />
      <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={saveItem} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A long text scrolls inside the field, which keeps the caret and Save above the keyboard.
  input: { maxHeight: 168 },
});
