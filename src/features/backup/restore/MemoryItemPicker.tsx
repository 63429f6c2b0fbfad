import { useState, type ReactNode } from 'react';

import { Button, Notice, RowContent, RowGroup, ToggleRow } from '@/components';
import { KIND_ICONS } from '@/features/memory/memoryKinds';
import { useTranslation } from '@/i18n';
import { useUserSettingsQuery } from '@/queries/userSettings';
import type { MemoryItem } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';

const PAGE_SIZE = 30;
const MAX_EXCERPT_LENGTH = 200;

interface MemoryItemPickerProps {
  items: MemoryItem[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

export function MemoryItemPicker({
  items,
  selectedIds,
  onChange,
}: MemoryItemPickerProps): ReactNode {
  const { t } = useTranslation();
  const settings = useUserSettingsQuery().data;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function toggleItem(id: string, isChecked: boolean): void {
    const otherIds = [...selectedIds].filter((selectedId) => selectedId !== id);
    onChange(new Set(isChecked ? [...otherIds, id] : otherIds));
  }

  if (!settings?.memoryEnabled) {
    return <Notice icon="feather" message={t('backup.memory.disabled')} />;
  }
  return (
    <RowGroup>
      <RowContent label={t('backup.memory.title')} description={t('backup.memory.hint')} />
      {items.length > 1 && (
        <ToggleRow
          role="checkbox"
          icon="layers"
          label={t('backup.memory.selectAll', { itemCount: items.length })}
          isChecked={selectedIds.size === items.length}
          onChange={(isChecked) => onChange(new Set(isChecked ? items.map(({ id }) => id) : []))}
        />
      )}
      {items.slice(0, visibleCount).map(({ id, kind, text }) => (
        <ToggleRow
          key={id}
          role="checkbox"
          icon={KIND_ICONS[kind]}
          label={truncateText(text, MAX_EXCERPT_LENGTH)}
          description={t(`memory.kinds.${kind}.name`)}
          isChecked={selectedIds.has(id)}
          onChange={(isChecked) => toggleItem(id, isChecked)}
        />
      ))}
      {visibleCount < items.length && (
        <Button
          variant="text"
          label={t('backup.memory.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
