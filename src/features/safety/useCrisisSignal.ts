import { addHours } from 'date-fns/addHours';

import { useDeadlineClock } from '@/hooks/useDeadlineClock';
import { useUpdateUserSettingsMutation, useUserSettingsQuery } from '@/queries/userSettings';
import { getCurrentInstant } from '@/utils/dates';

import { useCrisisSheet } from './CrisisSheetProvider';

// Not a calendar day: a signal just before midnight must still count just after it.
const SIGNAL_DURATION_HOURS = 24;

interface CrisisSignal {
  /** True for 24 hours after a phrase match or a safety flag. */
  hasRecentCrisisSignal: boolean;
  /** Opens the crisis sheet and records the time. It also works after the caller has unmounted. */
  reportCrisisSignal(): void;
}

export function useCrisisSignal(): CrisisSignal {
  const { openCrisisSheet } = useCrisisSheet();
  const settings = useUserSettingsQuery();
  const update = useUpdateUserSettingsMutation();
  // The mutation's variables cover the time before the write commits, and a write that fails.
  const signalAt = update.variables?.lastCrisisSignalAt ?? settings.data?.lastCrisisSignalAt;
  const expiresAt = signalAt ? addHours(signalAt, SIGNAL_DURATION_HOURS) : null;
  const now = useDeadlineClock([expiresAt]);
  return {
    hasRecentCrisisSignal: expiresAt !== null && now < expiresAt,
    reportCrisisSignal() {
      openCrisisSheet();
      update.mutate({ lastCrisisSignalAt: getCurrentInstant() });
    },
  };
}
