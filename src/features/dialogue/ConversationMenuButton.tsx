import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ActionRow, IconButton, RowGroup, Sheet, useDialogs } from '@/components';
import { useSourceDeletion } from '@/features/memory/useSourceDeletion';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useTranslation } from '@/i18n';
import { deleteConversation } from '@/storage/conversationRepository';
import type { Conversation } from '@/types/entities';

import { cancelPendingReply } from './sending/pendingReplies';
import { useConversationEnd } from './useConversationEnd';
import { useSourceLink } from './useSourceLink';

type MenuAction = () => Promise<void> | void;

export function ConversationMenuButton({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const sourceLink = useSourceLink(conversation);
  const endConversation = useConversationEnd(conversation.id);
  const requestSourceDeletion = useSourceDeletion();

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await requestSourceDeletion({
      sourceId: conversation.id,
      title: t('dialogue.deletion.title'),
      message: t('dialogue.deletion.message'),
      deleteSource: (transaction) => deleteConversation(transaction, conversation.id),
    });
    if (isDeleted) {
      cancelPendingReply(queryClient, conversation.id);
      navigation.goBack();
    }
  }

  const openMenu = useGuardedAction(async () => {
    const selectedAction = await showDialog<MenuAction | null>((close) => (
      <Sheet title={t('dialogue.menu.title')} onClose={() => close(null)}>
        <RowGroup>
          {sourceLink && <ActionRow {...sourceLink} onPress={() => close(sourceLink.onPress)} />}
          {conversation.status === 'active' && (
            <ActionRow
              icon="stop-circle"
              label={t('dialogue.menu.end')}
              description={t('dialogue.menu.endHint')}
              onPress={() => close(endConversation)}
            />
          )}
          <ActionRow
            isDestructive
            icon="trash-2"
            label={t('dialogue.menu.delete')}
            onPress={() => close(confirmDeletion)}
          />
        </RowGroup>
      </Sheet>
    ));
    await selectedAction?.();
  });

  return (
    <IconButton
      icon="more-horizontal"
      accessibilityLabel={t('dialogue.menu.open')}
      onPress={openMenu}
    />
  );
}
