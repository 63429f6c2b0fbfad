import { useDialogs, useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { usePlan } from '@/features/subscription/usePlan';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { useMemoryItemsMutation } from '@/queries/memoryItems';
import { deleteNarrativeProposal } from '@/storage/narrativeProposalRepository';

import { replaceNarrative } from './narrativeProposal';

interface ProposalActions {
  acceptProposal: () => void;
  /** Asks first on the free plan, which allows one narrative a week. */
  dismissProposal: () => Promise<void>;
}

export function useProposalActions(): ProposalActions {
  const { t } = useTranslation();
  const database = useDatabase();
  const { crypto } = useDependencies();
  const { entitlement } = usePlan();
  const { requestConfirmation } = useDialogs();
  const { showToast, showError } = useToasts();
  const replacement = useMemoryItemsMutation<void>(() =>
    database.runDeletion((transaction) => replaceNarrative(transaction, crypto.createUuid())),
  );
  const deletion = useMemoryItemsMutation<void>(() =>
    database.runDeletion(deleteNarrativeProposal),
  );

  function acceptProposal(): void {
    replacement.mutate(undefined, {
      onSuccess: () => showToast(t('memory.saved')),
      onError: showError,
    });
  }

  function confirmDismissal(): Promise<boolean> {
    return requestConfirmation({
      title: t('memory.narrative.dismissTitle'),
      message: t('memory.narrative.dismissMessage'),
      confirmLabel: t('memory.narrative.dismiss'),
      isDestructive: true,
    });
  }

  async function dismissProposal(): Promise<void> {
    if (entitlement === 'premium' || (await confirmDismissal())) {
      deletion.mutate(undefined, { onError: showError });
    }
  }

  return { acceptProposal, dismissProposal: useSingleFlight(dismissProposal) };
}
