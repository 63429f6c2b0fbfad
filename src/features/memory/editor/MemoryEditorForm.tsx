import type { ReactNode } from 'react';

import { Button, Notice, QueryBoundary, RestoredDraftNotice, ScrollContent } from '@/components';
import { useTranslation } from '@/i18n';
import { useInitialDraftQuery } from '@/queries/drafts';

import { getDraftKey } from './memoryItemDraft';
import { MemoryItemFields } from './MemoryItemFields';
import { SourceLink } from '../SourceLink';
import { useMemoryEditor, type MemoryEditorOptions } from './useMemoryEditor';

export function MemoryEditorForm(props: Omit<MemoryEditorOptions, 'draftBody'>): ReactNode {
  return (
    <QueryBoundary query={useInitialDraftQuery(getDraftKey(props.item))}>
      {(draftBody) => <LoadedForm {...props} draftBody={draftBody} />}
    </QueryBoundary>
  );
}

function LoadedForm(options: MemoryEditorOptions): ReactNode {
  const { t } = useTranslation();
  const { control, isSaving, hasRestoredDraft, saveItem, discardDraft } = useMemoryEditor(options);
  const { item } = options;
  return (
    <ScrollContent
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={saveItem} />}
    >
      {hasRestoredDraft && <RestoredDraftNotice onDiscard={discardDraft} />}
      {item?.isWithheld && <Notice icon="eye-off" message={t('memory.item.withheld')} />}
      <MemoryItemFields control={control} memoryItemId={item?.id} autoFocus={!item} />
      {item && <SourceLink item={item} />}
    </ScrollContent>
  );
}
