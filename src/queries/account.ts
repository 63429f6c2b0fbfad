import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';

/** Fetches the account's entitlement and usage. On failure the stored copy stays in use. */
export function useRefreshAccountMutation(): UseMutationResult<void, Error, void> {
  const { api, storeAccount } = useSession();
  return useMutation({
    // Mutations with one scope run in sequence, so an older response cannot replace a newer one.
    scope: { id: 'account' },
    mutationFn: async () => storeAccount(await api.getAccount()),
  });
}
