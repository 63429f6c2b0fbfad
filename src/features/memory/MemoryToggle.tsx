import type { ReactNode } from 'react';

import { RowGroup, ToggleRow, useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import { useUpdateUserSettingsMutation } from '@/queries/userSettings';

import { MAX_SHARED_ITEM_COUNT } from './selectMemoryItems';

export function MemoryToggle({ isMemoryEnabled }: { isMemoryEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const { mutate: updateSettings } = useUpdateUserSettingsMutation();
  return (
    <RowGroup>
      <ToggleRow
        role="switch"
        label={t('memory.toggle.label')}
        description={
          isMemoryEnabled
            ? t('memory.toggle.enabled', { maxCount: MAX_SHARED_ITEM_COUNT })
            : t('memory.toggle.disabled')
        }
        isChecked={isMemoryEnabled}
        onChange={(memoryEnabled) => updateSettings({ memoryEnabled }, { onError: showError })}
      />
    </RowGroup>
  );
}
