import { useActiveDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import {
  clearFailedAttempts,
  loadFailedAttempts,
  saveFailedAttempts,
} from '@/storage/failedAttempts';

import { getRetryDelayMinutes } from './getRetryDelayMinutes';

interface AttemptResult {
  isAccepted: boolean;
  retryDelayMinutes: number;
}

/** The returned function runs `checkSecret` and counts its failures, unless a delay is running. */
export function useAttemptLimit(): (checkSecret: () => Promise<boolean>) => Promise<AttemptResult> {
  const { journalId } = useActiveDatabase();
  const { secureStore } = useDependencies();

  return async (checkSecret) => {
    const previousAttempts = await loadFailedAttempts(secureStore, journalId);
    const retryDelayMinutes = getRetryDelayMinutes(previousAttempts, Date.now());
    if (retryDelayMinutes > 0) {
      return { isAccepted: false, retryDelayMinutes };
    }
    if (await checkSecret()) {
      await clearFailedAttempts(secureStore, journalId);
      return { isAccepted: true, retryDelayMinutes: 0 };
    }
    const attempts = { count: previousAttempts.count + 1, lastFailedAtMs: Date.now() };
    await saveFailedAttempts(secureStore, journalId, attempts);
    return { isAccepted: false, retryDelayMinutes: getRetryDelayMinutes(attempts, Date.now()) };
  };
}
