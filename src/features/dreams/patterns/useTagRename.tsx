import { useDialogs, useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tag } from '@/navigation/routes/dreams';
import { useUpdateMatchingDreamsMutation } from '@/queries/dreams';

import { renameTag } from '../tags/tagChanges';
import { hasTag } from '../tags/tagNames';
import { TagNameSheet } from '../tags/TagNameSheet';

/** Returns a function that asks for a new name, and gives it to `tag` in every dream. */
export function useTagRename(tag: Tag, onRenamed: (tag: Tag) => void): () => Promise<void> {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const { showToast } = useToasts();
  const { mutateAsync: updateMatchingDreams } = useUpdateMatchingDreamsMutation();

  async function saveName(name: string): Promise<void> {
    await updateMatchingDreams({
      isMatch: (dream) => hasTag(dream, tag),
      getChanges: (dream) => renameTag(dream, tag, name),
    });
    showToast(t('patterns.rename.done'));
    onRenamed({ kind: tag.kind, name });
  }

  return () =>
    showDialog((close) => (
      <TagNameSheet
        title={t('patterns.rename.title')}
        tag={tag}
        excludedNames={[tag.name]}
        onSave={saveName}
        onClose={close}
      />
    ));
}
