import { useSourceDeletion } from '@/features/memory/useSourceDeletion';
import { useTranslation } from '@/i18n';
import { deleteAssociationSession } from '@/storage/associationSessionRepository';

/** Confirms and deletes the session. Resolves to true if it was deleted. */
export function useSessionDeletion(sessionId: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestDeletion = useSourceDeletion();
  return () =>
    requestDeletion({
      sourceId: sessionId,
      title: t('associationTest.deletion.title'),
      message: t('associationTest.deletion.message'),
      deleteSource: (transaction) => deleteAssociationSession(transaction, sessionId),
    });
}
