import { useEffect } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { usePreferences } from '@/contexts/PreferencesContext';

/** Cancels the reminder while no account is signed in, however the session ended. */
export function useReminderCancellation(): void {
  const { reminderScheduler } = useDependencies();
  const isSignedOut = usePreferences().preferences.activeJournalId === null;
  useEffect(() => {
    if (isSignedOut) {
      // The next launch tries again.
      reminderScheduler.cancelReminder().catch(() => undefined);
    }
  }, [isSignedOut, reminderScheduler]);
}
