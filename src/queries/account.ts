import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import type { Account, ApiSchemas, Locale } from '@/types/api';
import type { Purchase } from '@/types/billing';

/** Fetches the account's entitlement and usage. On failure the stored copy stays in use. */
export function useRefreshAccountMutation(): UseMutationResult<Account, Error, void> {
  const { api } = useSession();
  return useAccountMutation(() => api.getAccount());
}

export function useSubmitPurchaseMutation(): UseMutationResult<Account, Error, Purchase> {
  const { api } = useSession();
  return useAccountMutation((purchase) => api.submitPurchase(purchase));
}

export function useSetPasswordMutation(): UseMutationResult<
  Account,
  Error,
  ApiSchemas['SetPasswordRequest']
> {
  const { api } = useSession();
  return useAccountMutation((request) => api.setPassword(request));
}

export function useUpdateLocaleMutation(): UseMutationResult<Account, Error, Locale> {
  const { api } = useSession();
  return useAccountMutation((locale) => api.updateAccount({ locale }));
}

/** A request whose response replaces the stored account. */
function useAccountMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<Account>,
): UseMutationResult<Account, Error, Variables> {
  const { storeAccount } = useSession();
  return useMutation({
    // Mutations with one scope run in sequence, so an older response cannot replace a newer one.
    scope: { id: 'account' },
    mutationFn: async (variables) => {
      const account = await sendRequest(variables);
      await storeAccount(account);
      return account;
    },
  });
}
