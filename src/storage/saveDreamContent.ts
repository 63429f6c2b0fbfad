import type { DraftKey, Dream } from '@/types/entities';
import { getCurrentInstant } from '@/utils/dates';

import { deleteDraft } from './draftRepository';
import { getDream, insertDream, updateDream } from './dreamRepository';
import type { Transaction } from './JournalDatabase';

/** The fields that the editor writes. */
export type DreamContent = Pick<
  Dream,
  'title' | 'dreamDate' | 'narrative' | 'mood' | 'associations'
>;

type InterpretedText = Pick<Dream, 'narrative' | 'associations'>;

export interface DreamSubmission {
  id: string;
  content: DreamContent;
  draftKey: DraftKey;
}

/** Whether two versions of a dream differ in the text that an interpretation is based on. */
export function hasInterpretedTextChanged(
  previous: InterpretedText,
  next: InterpretedText,
): boolean {
  return (
    previous.narrative !== next.narrative ||
    JSON.stringify(previous.associations) !== JSON.stringify(next.associations)
  );
}

/** Inserts or updates the dream `id`, and deletes the draft that it came from. */
export async function saveDreamContent(
  transaction: Transaction,
  { id, content, draftKey }: DreamSubmission,
): Promise<void> {
  if (await getDream(transaction, id)) {
    await updateDream(transaction, id, (dream) => ({
      ...content,
      isInterpretationOutdated:
        dream.isInterpretationOutdated ||
        (dream.interpretation !== null && hasInterpretedTextChanged(dream, content)),
    }));
  } else {
    await insertDream(transaction, createDream(id, content));
  }
  await deleteDraft(transaction, draftKey);
}

function createDream(id: string, content: DreamContent): Dream {
  const createdAt = getCurrentInstant();
  return {
    ...content,
    id,
    images: [],
    themes: [],
    userTags: { images: [], themes: [] },
    interpretation: null,
    interpretedAt: null,
    isInterpretationOutdated: false,
    safetyFlag: false,
    createdAt,
    updatedAt: createdAt,
  };
}
