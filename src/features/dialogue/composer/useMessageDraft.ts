import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { invalidateConversationQueries } from '@/queries/conversations';
import { useMoveMessageToDraftMutation } from '@/queries/messages';
import type { Message } from '@/types/entities';

export interface MessageDraft {
  text: string;
  changeText(text: string): void;
  /** Empties the draft, except for any text that was typed after `body` meanwhile. */
  removeSentText(body: string): void;
  /** Replaces an earlier question that the user has not edited, and keeps any other text. */
  insertQuestion(question: string): void;
  /** Moves an unsent message out of the conversation, to the start of the draft. */
  restoreMessage(message: Message): void;
}

export function useMessageDraft(conversationId: string, initialText: string): MessageDraft {
  const [text, setText] = useState(initialText);
  const { scheduleSave } = useDraftAutosave({ kind: 'message', ownerId: conversationId });
  const { mutateAsync: moveMessageToDraft } = useMoveMessageToDraftMutation();
  const queryClient = useQueryClient();
  const latestText = useRef(initialText);
  const lastQuestion = useRef('');

  // Lists mark drafts. This cleanup follows that of useDraftAutosave, so they read its last write.
  useEffect(() => () => void invalidateConversationQueries(queryClient), [queryClient]);

  function changeText(nextText: string): void {
    latestText.current = nextText;
    setText(nextText);
    scheduleSave(nextText);
  }

  function removeSentText(body: string): void {
    const currentText = latestText.current.trimStart();
    changeText(currentText.startsWith(body) ? currentText.slice(body.length).trimStart() : '');
  }

  function joinWithText(paragraph: string): string {
    return text.trim() === '' ? paragraph : `${paragraph}\n\n${text}`;
  }

  function insertQuestion(question: string): void {
    changeText(text === lastQuestion.current ? question : joinWithText(question));
    lastQuestion.current = question;
  }

  const restoreMessage = useGuardedAction(async (message: Message) => {
    const draftBody = joinWithText(message.body);
    // Set first, so that an autosave of the older text cannot follow the transaction.
    changeText(draftBody);
    await moveMessageToDraft({ message, draftBody });
  });

  return { text, changeText, removeSentText, insertQuestion, restoreMessage };
}
