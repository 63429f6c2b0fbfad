import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { WORDS_PER_LIST } from '@/data/wordLists';
import { useTranslation } from '@/i18n';
import { ASSOCIATION_SESSIONS_KEY, SESSION_DETAILS_KEY } from '@/queries/associationSessions';
import {
  insertAssociationItem,
  listAssociationItems,
  updateAssociationItemFlag,
} from '@/storage/associationItemRepository';
import {
  completeAssociationSession,
  getUnfinishedAssociationSession,
  insertAssociationSession,
  listUsedWordListVersions,
} from '@/storage/associationSessionRepository';
import type { Transaction } from '@/storage/JournalDatabase';
import type { AssociationItem } from '@/types/entities';
import { getCurrentInstant } from '@/utils/dates';

import { flagAssociationItems } from '../flagAssociationItems';
import { selectWordListVersion } from '../selectWordListVersion';

const LAST_INDEX = WORDS_PER_LIST - 1;

type Answer = Pick<AssociationItem, 'sessionId' | 'index' | 'stimulus' | 'response' | 'latencyMs'>;

/** Resolves to the ID of a new session, or of the unfinished one if there is one. */
export function useStartSessionMutation(): UseMutationResult<string, Error, void> {
  const { locale } = useTranslation();
  const { crypto } = useDependencies();
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function startSession(transaction: Transaction): Promise<string> {
    const unfinishedSession = await getUnfinishedAssociationSession(transaction);
    if (unfinishedSession) {
      return unfinishedSession.id;
    }
    const id = crypto.createUuid();
    await insertAssociationSession(transaction, {
      id,
      startedAt: getCurrentInstant(),
      wordListVersion: selectWordListVersion(await listUsedWordListVersions(transaction)),
      locale,
      completed: false,
    });
    return id;
  }

  return useMutation({
    mutationFn: () => database.runTransaction(startSession),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ASSOCIATION_SESSIONS_KEY }),
  });
}

/** Stores one answer. The last one also flags the items and completes the session. */
export function useSaveAnswerMutation(): UseMutationResult<void, Error, Answer> {
  const { crypto } = useDependencies();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer) =>
      database.runTransaction(async (transaction) => {
        await insertAssociationItem(transaction, {
          ...answer,
          id: crypto.createUuid(),
          flagged: false,
          flagReason: null,
          note: '',
        });
        if (answer.index === LAST_INDEX) {
          await finalizeSession(transaction, answer.sessionId);
        }
      }),
    onSuccess: async (_result, { index }) => {
      if (index === LAST_INDEX) {
        await queryClient.invalidateQueries({ queryKey: ASSOCIATION_SESSIONS_KEY });
      } else {
        // Reloading the history between two words would add to the next word's latency.
        void queryClient.invalidateQueries({ queryKey: SESSION_DETAILS_KEY });
      }
    },
  });
}

async function finalizeSession(transaction: Transaction, sessionId: string): Promise<void> {
  const items = await listAssociationItems(transaction, sessionId);
  const readableItems = items.filter(({ isUnreadable }) => !isUnreadable);
  for (const item of flagAssociationItems(readableItems).filter(({ flagged }) => flagged)) {
    await updateAssociationItemFlag(transaction, item);
  }
  await completeAssociationSession(transaction, sessionId);
}
