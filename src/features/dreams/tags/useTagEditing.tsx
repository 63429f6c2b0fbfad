import { useNavigation } from '@react-navigation/native';

import { useDialogs, useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tag } from '@/navigation/routes/dreams';
import { useUpdateDreamMutation } from '@/queries/dreams';
import type { Dream } from '@/types/entities';

import { useDreamConversation } from '../useDreamConversation';
import { TagActionSheet, type TagAction } from './TagActionSheet';
import { addTag, removeTag, renameTag } from './tagChanges';
import { TagNameSheet } from './TagNameSheet';

interface TagEditing {
  openAddSheet(kind: Tag['kind']): Promise<void>;
  openActionSheet(tag: Tag): Promise<void>;
}

export function useTagEditing(dream: Dream): TagEditing {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useDialogs();
  const { showError } = useToasts();
  const startConversation = useDreamConversation(dream);
  const { mutateAsync: updateDream } = useUpdateDreamMutation(dream.id);

  function openAddSheet(kind: Tag['kind']): Promise<void> {
    return showDialog((close) => (
      <TagNameSheet
        title={t(`dreams.tags.${kind}.add`)}
        tag={{ kind, name: '' }}
        excludedNames={dream[kind]}
        onSave={(name) => updateDream((current) => addTag(current, { kind, name }))}
        onClose={close}
      />
    ));
  }

  function openRenameSheet(tag: Tag): Promise<void> {
    return showDialog((close) => (
      <TagNameSheet
        title={t('dreams.tags.rename')}
        tag={tag}
        excludedNames={dream[tag.kind]}
        onSave={(name) => updateDream((current) => renameTag(current, tag, name))}
        onClose={close}
      />
    ));
  }

  async function openActionSheet(tag: Tag): Promise<void> {
    const action = await showDialog<TagAction | null>((close) => (
      <TagActionSheet tag={tag} onClose={close} />
    ));
    switch (action) {
      case 'startConversation':
        return startConversation(tag.name);
      case 'openHistory':
        return navigation.navigate('TagHistory', { tag, period: 'allTime' });
      case 'rename':
        return openRenameSheet(tag);
      case 'remove':
        return updateDream((current) => removeTag(current, tag)).catch(showError);
    }
  }

  return { openAddSheet, openActionSheet };
}
