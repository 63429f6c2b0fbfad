import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useAccount, useSession } from '@/contexts/SessionContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefreshAccountMutation, useSubmitPurchaseMutation } from '@/queries/account';
import { hasErrorCode } from '@/services/ApiError';

import { usePlan } from './usePlan';

/**
 * Refreshes the account and submits any purchase that the server lacks: at launch, sign-in,
 * reconnection and expiry, on return to the foreground, and when the store reports a change.
 * A failure is not shown, since the next of these events tries again.
 */
export function useEntitlementSync(): void {
  const { billing } = useDependencies();
  const { hasToken } = useSession();
  const canSync = !useIsOffline() && hasToken;
  // The store may have renewed a subscription whose stored expiry has passed.
  const hasExpiredLocally = useAccount().entitlement !== usePlan().entitlement;
  const syncEntitlement = useSyncTrigger();

  useEffect(() => {
    if (canSync) {
      syncEntitlement();
      const subscription = billing.addPurchaseListener(() => syncEntitlement());
      return () => subscription.remove();
    }
  }, [billing, canSync, hasExpiredLocally, syncEntitlement]);

  useAppStateChange((status) => {
    if (canSync && status === 'active') {
      syncEntitlement();
    }
  });
}

function useSyncTrigger(): () => void {
  const { billing } = useDependencies();
  const { mutateAsync: refreshAccount } = useRefreshAccountMutation();
  const { mutateAsync: submitPurchase } = useSubmitPurchaseMutation();
  // Each submission costs a request to the store, so another account's purchase is sent only once.
  const rejectedToken = useRef<string>(null);

  return useMutation({
    mutationFn: async () => {
      if ((await refreshAccount()).entitlement === 'premium') {
        return;
      }
      const result = await billing.entitlement();
      if (
        result.status !== 'purchased' ||
        result.purchase.purchaseToken === rejectedToken.current
      ) {
        return;
      }
      await submitPurchase(result.purchase).catch((error: unknown) => {
        if (hasErrorCode(error, 'purchase_owned_by_another_account')) {
          rejectedToken.current = result.purchase.purchaseToken;
        }
      });
    },
  }).mutate;
}
