import { useEffect, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

// setTimeout fires at once if its delay exceeds a signed 32-bit integer.
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Returns a time to compare with `deadlines`. It is updated whenever one of them passes. */
export function useDeadlineClock(deadlines: (Date | string | null)[]): Date {
  const [now, setNow] = useState(() => new Date());
  const nextDeadlineMs = Math.min(
    ...deadlines
      .filter((deadline) => deadline !== null)
      .map((deadline) => new Date(deadline).getTime())
      .filter((deadlineMs) => deadlineMs > now.getTime()),
  );

  // Timers do not run while the app is suspended.
  useAppStateChange(() => setNow(new Date()));

  useEffect(() => {
    if (Number.isFinite(nextDeadlineMs)) {
      const delayMs = Math.min(Math.max(nextDeadlineMs - Date.now(), 0), MAX_DELAY_MS);
      const timer = setTimeout(() => setNow(new Date()), delayMs);
      return () => clearTimeout(timer);
    }
  }, [nextDeadlineMs, now]);

  return now;
}
