import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useDialogs, useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useSession } from '@/contexts/SessionContext';
import { useAiAccess } from '@/features/auth/useAiAccess';
import { useTranslation } from '@/i18n';
import { useRefreshAccountMutation } from '@/queries/account';
import { MEMORY_ITEMS_KEY } from '@/queries/memoryItems';
import { hasErrorCode } from '@/services/ApiError';
import { getErrorMessage } from '@/services/getErrorMessage';

import { generateNarrative, storeProposal, type GeneratedNarrative } from './narrativeProposal';

// The key lets a remounted screen find a request that is still running.
const REQUEST_KEY = ['narrativeRequest'];

interface NarrativeRequest {
  isRequesting: boolean;
  requestNarrative: () => Promise<void>;
}

/** Generates a narrative and stores it as the proposal, also after the screen has closed. */
export function useNarrativeRequest(): NarrativeRequest {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { api } = useSession();
  const { requestConfirmation } = useDialogs();
  const { showError, showErrorMessage } = useToasts();
  const requestAiAccess = useAiAccess();
  const { mutate: refreshAccount } = useRefreshAccountMutation();

  function showRequestError(error: Error): void {
    if (hasErrorCode(error, 'narrative_limit_reached')) {
      // Otherwise Reflection shows the next available date when the user returns to it.
      if (navigation.isFocused()) {
        navigation.navigate('Paywall', { reason: 'narrative' });
      }
    } else if (hasErrorCode(error, 'fair_use_limit_reached')) {
      showErrorMessage(t('memory.narrative.limitReached'));
    } else {
      showError(error);
    }
  }

  // The request has been counted by now, so a failure repeats only the write.
  async function storeWithRetry(narrative: GeneratedNarrative): Promise<void> {
    try {
      await database.runTransaction((transaction) => storeProposal(transaction, narrative));
    } catch (error) {
      const shouldRetry = await requestConfirmation({
        title: t('memory.narrative.notStored'),
        message: getErrorMessage(error, t),
        confirmLabel: t('common.retry'),
        cancelLabel: t('memory.narrative.dismiss'),
      });
      if (shouldRetry) {
        await storeWithRetry(narrative);
      }
    }
  }

  const { mutate: sendRequest } = useMutation({
    mutationKey: REQUEST_KEY,
    mutationFn: async () => storeWithRetry(await generateNarrative(database, api, locale)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMORY_ITEMS_KEY }),
    onError: showRequestError,
    onSettled: () => refreshAccount(),
  });

  async function requestNarrative(): Promise<void> {
    if ((await requestAiAccess()) && queryClient.isMutating({ mutationKey: REQUEST_KEY }) === 0) {
      sendRequest();
    }
  }

  return { isRequesting: useIsMutating({ mutationKey: REQUEST_KEY }) > 0, requestNarrative };
}
