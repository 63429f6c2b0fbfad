import type { ReactNode } from 'react';

import { Button, FormField, QueryBoundary, RestoredDraftNotice, ScrollContent } from '@/components';
import { useTranslation } from '@/i18n';
import { useInitialDraftQuery } from '@/queries/drafts';
import { NEW_OWNER_ID } from '@/storage/draftRepository';
import type { DraftKey } from '@/types/entities';

import { getLengthError, MAX_TITLE_LENGTH } from '../dreamLimits';
import { AssociationFields } from './AssociationFields';
import { DateField } from './DateField';
import { MoodField } from './MoodField';
import { NarrativeField } from './NarrativeField';
import { useDreamForm, type DreamFormOptions } from './useDreamForm';

interface DreamEditorProps extends Pick<DreamFormOptions, 'dream' | 'onSaved'> {
  /** Focuses a new association instead of the narrative. */
  shouldAddAssociation?: boolean;
}

/** Mounts the form only once its draft has loaded, so that empty values never replace it. */
export function DreamEditor(props: DreamEditorProps): ReactNode {
  const draftKey: DraftKey = { kind: 'dream', ownerId: props.dream?.id ?? NEW_OWNER_ID };
  return (
    <QueryBoundary query={useInitialDraftQuery(draftKey)}>
      {(draftBody) => <DreamForm {...props} draftKey={draftKey} draftBody={draftBody} />}
    </QueryBoundary>
  );
}

function DreamForm({
  shouldAddAssociation = false,
  ...options
}: DreamEditorProps & DreamFormOptions): ReactNode {
  const { t } = useTranslation();
  const { form, hasRestoredDraft, isSaving, saveDream, discardDraft } = useDreamForm(options);
  return (
    <ScrollContent
      footer={<Button label={t('dreams.editor.save')} isLoading={isSaving} onPress={saveDream} />}
    >
      {hasRestoredDraft && <RestoredDraftNotice onDiscard={discardDraft} />}
      <NarrativeField control={form.control} autoFocus={!shouldAddAssociation} />
      <FormField
        control={form.control}
        name="title"
        rules={{ validate: (title) => getLengthError(title, MAX_TITLE_LENGTH, t) }}
        label={t('dreams.editor.title')}
        returnKeyType="done"
      />
      <DateField control={form.control} />
      <MoodField control={form.control} />
      <AssociationFields form={form} shouldAppendOnMount={shouldAddAssociation} />
    </ScrollContent>
  );
}
