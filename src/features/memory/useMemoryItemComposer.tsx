import { useDialogs, useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { useUpdateUserSettingsMutation } from '@/queries/userSettings';
import { getUserSettings } from '@/storage/userRepository';
import type { MemoryItem } from '@/types/entities';

import { MemoryItemSheet } from './editor/MemoryItemSheet';

type MemorySource = Pick<MemoryItem, 'text' | 'sourceType' | 'sourceId'>;

/** The Remember flow. While memory is off, it first asks to turn memory on. */
export function useMemoryItemComposer(): (source: MemorySource) => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showDialog, requestConfirmation } = useDialogs();
  const { showError } = useToasts();
  const { mutateAsync: updateSettings } = useUpdateUserSettingsMutation();

  async function ensureMemoryEnabled(): Promise<boolean> {
    const { memoryEnabled } = await database.runTransaction(getUserSettings);
    if (memoryEnabled) {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t('memory.disabled.title'),
      message: t('memory.disabled.confirmation'),
      confirmLabel: t('memory.disabled.enable'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await updateSettings({ memoryEnabled: true });
    }
    return isConfirmed;
  }

  return useSingleFlight(async ({ text, sourceType, sourceId }: MemorySource) => {
    try {
      if (await ensureMemoryEnabled()) {
        await showDialog((close) => (
          <MemoryItemSheet
            item={{ text, sourceType, sourceId, kind: 'theme', isAiGenerated: false }}
            onClose={() => close()}
          />
        ));
      }
    } catch (error) {
      showError(error);
    }
  });
}
