import type { ReactNode } from 'react';

import { Button, Notice, useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import { useDeleteUnreadableMessageMutation } from '@/queries/messages';

export function UnreadableMessage({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const { mutate: deleteMessage } = useDeleteUnreadableMessageMutation();
  return (
    <Notice tone="danger" icon="alert-triangle" message={t('common.unreadable')}>
      <Button
        variant="secondary"
        size="small"
        label={t('common.delete')}
        onPress={() => deleteMessage(messageId, { onError: showError })}
      />
    </Notice>
  );
}
