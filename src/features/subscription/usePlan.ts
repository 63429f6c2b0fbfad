import { useMemo } from 'react';

import { useAccount } from '@/contexts/SessionContext';
import { useDeadlineClock } from '@/hooks/useDeadlineClock';

import { getPlanStatus, type PlanStatus } from './getPlanStatus';

/** The signed-in account's plan. It follows expiry and the end of a period without a request. */
export function usePlan(): PlanStatus {
  const account = useAccount();
  const now = useDeadlineClock([
    account.entitlementExpiresAt,
    account.usage.personaMessages.resetsAt,
    account.usage.interpretations.resetsAt,
    account.usage.narrativeAvailableAt,
  ]);
  return useMemo(() => getPlanStatus(account, now), [account, now]);
}
