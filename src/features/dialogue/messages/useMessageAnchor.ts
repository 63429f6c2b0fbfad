import { useState } from 'react';

import type { Conversation } from '@/types/entities';

type MessageAnchor = [messageId: string | undefined, setMessageId: (messageId?: string) => void];

/**
 * The message that the list opens at, or undefined for the latest one. Any change to
 * `conversation` clears it, so that the user sees the message or divider that they added.
 */
export function useMessageAnchor(
  { updatedAt }: Conversation,
  initialMessageId: string | undefined,
): MessageAnchor {
  const [anchor, setAnchor] = useState({ messageId: initialMessageId, updatedAt });
  return [
    anchor.updatedAt === updatedAt ? anchor.messageId : undefined,
    (messageId) => setAnchor({ messageId, updatedAt }),
  ];
}
