import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useRefreshAccountMutation, useSubmitPurchaseMutation } from '@/queries/account';
import { hasErrorCode } from '@/services/ApiError';

export type PurchaseAction = 'subscribe' | 'restore';

/** An outcome that leaves the account free and needs an explanation. */
export type PurchaseProblem =
  'pending' | 'notPurchased' | 'storeFailed' | 'otherAccount' | 'invalid' | 'unconfirmed';

type PurchaseOutcome = 'subscribed' | 'cancelled' | PurchaseProblem;

/** Gets a purchase from the store and submits it. It rejects only before the store is asked. */
export function usePurchaseMutation(): UseMutationResult<PurchaseOutcome, Error, PurchaseAction> {
  const { billing } = useDependencies();
  const { mutateAsync: refreshAccount } = useRefreshAccountMutation();
  const { mutateAsync: submitPurchase } = useSubmitPurchaseMutation();

  return useMutation({
    mutationFn: async (action): Promise<PurchaseOutcome> => {
      // First, so that nobody pays while the server is down or for an account that has the plan.
      const account = await refreshAccount();
      if (account.entitlement === 'premium') {
        return 'subscribed';
      }
      const storeRequest =
        action === 'subscribe' ? billing.subscribe(account.id) : billing.restore();
      const result = await storeRequest.catch(() => ({ status: 'storeFailed' as const }));
      if (result.status !== 'purchased') {
        return result.status;
      }
      return submitPurchase(result.purchase).then(() => 'subscribed', classifySubmissionError);
    },
  });
}

function classifySubmissionError(error: unknown): PurchaseProblem {
  if (hasErrorCode(error, 'purchase_owned_by_another_account')) {
    return 'otherAccount';
  }
  return hasErrorCode(error, 'purchase_invalid') ? 'invalid' : 'unconfirmed';
}
