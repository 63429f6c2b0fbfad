import type { DreamTags } from '@/types/entities';

export type DreamSection = 'narrative' | 'associations' | 'interpretation' | 'tags';

/** A number of days that ends today, or the whole journal. */
export type PatternPeriod = 30 | 90 | 365 | 'allTime';

export interface Tag {
  kind: keyof DreamTags;
  name: string;
}

export type DreamRoutes = {
  /** `shouldAddAssociation` focuses a new association instead of the narrative. */
  DreamEditor: { dreamId: string; shouldAddAssociation?: boolean } | undefined;
  /** Opens at `section`, and within it at `sectionFraction` (0 to 1) of its height. */
  DreamDetail: { dreamId: string; section?: DreamSection; sectionFraction?: number };
  Patterns: undefined;
  TagHistory: { tag: Tag; period: PatternPeriod };
};
