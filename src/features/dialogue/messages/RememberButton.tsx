import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useMemoryItemComposer } from '@/features/memory/useMemoryItemComposer';
import { useTranslation } from '@/i18n';
import type { Message } from '@/types/entities';

export function RememberButton({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const composeMemoryItem = useMemoryItemComposer();
  return (
    <IconButton
      icon="bookmark"
      variant="text"
      iconColor="textSecondary"
      accessibilityLabel={t('memory.remember')}
      onPress={() =>
        composeMemoryItem({
          text: message.body,
          sourceType: 'conversation',
          sourceId: message.conversationId,
          isAiGenerated: message.role === 'persona',
        })
      }
    />
  );
}
