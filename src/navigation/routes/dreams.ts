export type DreamRoutes = {
  DreamEditor: { dreamId: string } | undefined;
  /** `section` is scrolled into view. */
  DreamDetail: {
    dreamId: string;
    section?: 'narrative' | 'associations' | 'interpretation' | 'tags';
  };
  Patterns: undefined;
};
