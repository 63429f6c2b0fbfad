// Seeded word tests. Jest and Playwright share this file.

import { WORD_LISTS, WORDS_PER_LIST } from '@/data/wordLists';
import { flagAssociationItems } from '@/features/associationTest/flagAssociationItems';
import type { AssociationItem, AssociationSession } from '@/types/entities';
import { buildAssociationItem, buildAssociationSession } from '@dev/factories';

export interface SessionOptions extends Partial<AssociationSession> {
  /** Overrides by item index. Every other answer is unremarkable. */
  answers?: Record<number, Partial<AssociationItem>>;
  answerCount?: number;
}

function buildSession({
  answers = {},
  answerCount = WORDS_PER_LIST,
  ...overrides
}: SessionOptions) {
  const session = buildAssociationSession({
    completed: answerCount === WORDS_PER_LIST,
    ...overrides,
  });
  const items = WORD_LISTS[session.wordListVersion]!.slice(0, answerCount).map((word, index) =>
    buildAssociationItem({
      sessionId: session.id,
      index,
      stimulus: word[session.locale],
      ...answers[index],
    }),
  );
  return { session, items: session.completed ? flagAssociationItems(items) : items };
}

export function buildAssociationJournal(...sessionOptions: SessionOptions[]) {
  const sessions = sessionOptions.map(buildSession);
  return {
    associationSessions: sessions.map(({ session }) => session),
    associationItems: sessions.flatMap(({ items }) => items),
  };
}
