export type MemoryRoutes = {
  MemoryEditor: { memoryItemId: string } | undefined;
  MemorySuggestions: { conversationId: string };
};
