export type AssociationTestRoutes = {
  AssociationIntro: undefined;
  AssociationTest: { sessionId: string };
  /** `itemId` is scrolled into view and highlighted. */
  AssociationResult: { sessionId: string; itemId?: string };
};
