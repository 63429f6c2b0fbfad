export interface ConversationOrigin {
  systemPromptKey: 'dream' | 'associationTest';
  sourceId: string;
  /** Fills the composer, where the user can edit it before sending. */
  openingMessage: string;
}

export type DialogueRoutes = {
  /** `origin` starts the conversation from a dream or a word test. */
  PersonaPicker: { origin: ConversationOrigin } | undefined;
  /** `messageId` is scrolled into view and highlighted. */
  Conversation: { conversationId: string; messageId?: string };
};
