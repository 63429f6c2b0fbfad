import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import { useCreateMemoryItemMutation, type NewMemoryItem } from '@/queries/memoryItems';
import type { DraftKey } from '@/types/entities';

/** Stores an item and confirms it, or shows the failure. Resolves to true if it was stored. */
export function useCreateMemoryItem(): (
  item: NewMemoryItem,
  draftKey?: DraftKey,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { showToast, showError } = useToasts();
  const { mutateAsync } = useCreateMemoryItemMutation();
  return async (item, draftKey) => {
    try {
      await mutateAsync({ item: { ...item, text: item.text.trim() }, draftKey });
    } catch (error) {
      showError(error);
      return false;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    showToast(t('memory.saved'));
    return true;
  };
}
