/** The columns of each table that hold written text, and so pass through the `FieldCodec`. */
export const ENCODED_COLUMNS: Record<string, string[]> = {
  conversations: ['title'],
  messages: ['body'],
  dreams: ['title', 'images', 'themes', 'userTags', 'associations', 'narrative', 'interpretation'],
  associationItems: ['stimulus', 'response', 'note'],
  memoryItems: ['text'],
  narrativeProposal: ['text'],
  drafts: ['body'],
};
