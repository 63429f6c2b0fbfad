import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useSession } from '@/contexts/SessionContext';
import { useCrisisSignal } from '@/features/safety/useCrisisSignal';
import { usePlan } from '@/features/subscription/usePlan';
import { useTranslation } from '@/i18n';
import { useRefreshAccountMutation } from '@/queries/account';
import { useUpdateDreamMutation } from '@/queries/dreams';
import { ApiError } from '@/services/ApiError';
import { loadTaggedDreams } from '@/storage/loadTaggedDreams';
import { getUserSettings } from '@/storage/userRepository';
import type { ApiSchemas } from '@/types/api';
import type { Dream } from '@/types/entities';

import { applyInterpretation } from './applyInterpretation';
import { findRecurringImages } from './findRecurringImages';

export interface InterpretationRequest {
  /** Also true for a request that an earlier visit to the dream started. */
  isPending: boolean;
  /** Does nothing while a request for the dream is pending. */
  sendRequest(): void;
  /** Set after a failed write. It stores the same result again, without another request. */
  retrySave: (() => void) | null;
}

/** The result is stored, and `onError` is called, even after the caller has unmounted. */
export function useInterpretationRequest(
  dream: Dream,
  onError: (error: Error) => void,
): InterpretationRequest {
  const { locale } = useTranslation();
  const { api } = useSession();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { entitlement } = usePlan();
  const { reportCrisisSignal } = useCrisisSignal();
  const { mutate: refreshAccount } = useRefreshAccountMutation();
  const save = useUpdateDreamMutation(dream.id);
  const mutationKey = ['dreams', 'interpretation', dream.id];

  async function loadRecurringImages(): Promise<ApiSchemas['RecurringImage'][]> {
    const { memoryEnabled } = await database.runTransaction(getUserSettings);
    return entitlement === 'premium' && memoryEnabled
      ? findRecurringImages(dream, await loadTaggedDreams(database))
      : [];
  }

  const request = useMutation({
    mutationKey,
    async mutationFn() {
      const response = await api.interpretDream({
        narrative: dream.narrative,
        associations: dream.associations,
        recurringImages: await loadRecurringImages(),
        locale,
      });
      if (response.safetyFlag) {
        reportCrisisSignal();
      }
      await save.mutateAsync((current) => applyInterpretation(current, dream, response));
    },
    onError(error) {
      if (error instanceof ApiError && error.details.safetyFlag) {
        reportCrisisSignal();
      }
      onError(error);
    },
    onSettled: () => refreshAccount(),
  });

  return {
    isPending: useIsMutating({ mutationKey }) > 0 || save.isPending,
    sendRequest() {
      if (queryClient.isMutating({ mutationKey }) === 0) {
        request.mutate();
      }
    },
    retrySave: save.isError ? () => save.mutate(save.variables, { onError }) : null,
  };
}
