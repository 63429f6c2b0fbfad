import { useNavigation } from '@react-navigation/native';
import {
  skipToken,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAiAccess } from '@/features/auth/useAiAccess';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { useRefreshAccountMutation } from '@/queries/account';
import { useMemoryItemsMutation } from '@/queries/memoryItems';
import { hasErrorCode } from '@/services/ApiError';

import {
  fetchNarrativeProposal,
  replaceNarrative,
  type NarrativeProposal,
} from './narrativeProposal';

const PROPOSAL_KEY = ['narrativeProposal'];

interface NarrativeProposalState {
  proposal: NarrativeProposal | null;
  isRequesting: boolean;
  requestProposal: () => Promise<void>;
  acceptProposal: (proposal: NarrativeProposal) => Promise<void>;
  dismissProposal: () => void;
}

/**
 * The proposal is held in the query cache, not on disk. It outlives the screen, because a free
 * account cannot request another for a week.
 */
export function useNarrativeProposal(): NarrativeProposalState {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { api } = useSession();
  const { crypto } = useDependencies();
  const { showToast, showError, showErrorMessage } = useToasts();
  const requestAiAccess = useAiAccess();
  const { mutate: refreshAccount } = useRefreshAccountMutation();
  const { data: proposal = null } = useQuery<NarrativeProposal | null>({
    queryKey: PROPOSAL_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
  });

  function showRequestError(error: Error): void {
    if (hasErrorCode(error, 'narrative_limit_reached')) {
      navigation.navigate('Paywall', { reason: 'narrative' });
    } else if (hasErrorCode(error, 'fair_use_limit_reached')) {
      showErrorMessage(t('memory.narrative.limitReached'));
    } else {
      showError(error);
    }
  }

  const request = useMutation({
    mutationKey: PROPOSAL_KEY,
    mutationFn: () => fetchNarrativeProposal(database, api, locale),
    onSuccess: (result) => queryClient.setQueryData(PROPOSAL_KEY, result),
    onError: showRequestError,
    onSettled: () => refreshAccount(),
  });

  async function requestProposal(): Promise<void> {
    if ((await requestAiAccess()) && queryClient.isMutating({ mutationKey: PROPOSAL_KEY }) === 0) {
      request.mutate();
    }
  }

  function dismissProposal(): void {
    queryClient.setQueryData(PROPOSAL_KEY, null);
  }

  const { mutateAsync: storeProposal } = useMemoryItemsMutation(
    async (accepted: NarrativeProposal) => {
      await database.runDeletion((transaction) =>
        replaceNarrative(transaction, accepted, crypto.createUuid()),
      );
      dismissProposal();
      showToast(t('memory.saved'));
    },
  );

  return {
    proposal,
    isRequesting: useIsMutating({ mutationKey: PROPOSAL_KEY }) > 0,
    requestProposal,
    acceptProposal: useSingleFlight((accepted) => storeProposal(accepted).catch(showError)),
    dismissProposal,
  };
}
