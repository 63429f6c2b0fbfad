import { useDialogs } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useTranslation } from '@/i18n';
import { useUpdateUserSettingsMutation } from '@/queries/userSettings';
import { getUserSettings } from '@/storage/userRepository';
import type { MemoryItem } from '@/types/entities';

import { MemoryItemSheet } from './editor/MemoryItemSheet';

interface MemorySource extends Pick<MemoryItem, 'text' | 'sourceType' | 'sourceId'> {
  isAiGenerated?: boolean;
}

/** The Remember flow. While memory is off, it first asks to turn memory on. */
export function useMemoryItemComposer(): (source: MemorySource) => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showDialog, requestConfirmation } = useDialogs();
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

  return useGuardedAction(async ({ isAiGenerated = false, ...source }: MemorySource) => {
    if (await ensureMemoryEnabled()) {
      await showDialog((close) => (
        <MemoryItemSheet
          item={{ ...source, kind: 'theme', isAiGenerated }}
          onClose={() => close()}
        />
      ));
    }
  });
}
