import type { ReactNode } from 'react';

import { ActionRow, RowGroup, Sheet } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tag } from '@/navigation/routes/dreams';

export type TagAction = 'startConversation' | 'openHistory' | 'rename' | 'remove';

interface TagActionSheetProps {
  tag: Tag;
  onClose: (action: TagAction | null) => void;
}

export function TagActionSheet({ tag, onClose }: TagActionSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={tag.name} onClose={() => onClose(null)}>
      <RowGroup>
        {tag.kind === 'images' && (
          <ActionRow
            icon="message-circle"
            label={t('dreams.conversation.speakWithImage')}
            onPress={() => onClose('startConversation')}
          />
        )}
        <ActionRow
          icon="bar-chart-2"
          label={t('dreams.tags.openHistory')}
          onPress={() => onClose('openHistory')}
        />
        <ActionRow
          icon="edit-2"
          label={t('dreams.tags.rename')}
          onPress={() => onClose('rename')}
        />
        <ActionRow
          icon="minus-circle"
          label={t('dreams.tags.remove')}
          isDestructive
          onPress={() => onClose('remove')}
        />
      </RowGroup>
    </Sheet>
  );
}
