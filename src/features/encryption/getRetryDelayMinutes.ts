import type { FailedAttempts } from '@/storage/failedAttempts';

const FIRST_DELAYED_FAILURE_COUNT = 5;
const MAX_DELAY_MINUTES = 15;
const MINUTE_MS = 60_000;

/** Returns the minutes left of a delay that starts at one and doubles with each further failure. */
export function getRetryDelayMinutes(
  { count, lastFailedAtMs }: FailedAttempts,
  nowMs: number,
): number {
  if (count < FIRST_DELAYED_FAILURE_COUNT) {
    return 0;
  }
  const delayMinutes = Math.min(2 ** (count - FIRST_DELAYED_FAILURE_COUNT), MAX_DELAY_MINUTES);
  // Absolute, or a clock that is corrected back by a year would delay the user for that year.
  const elapsedMinutes = Math.abs(nowMs - lastFailedAtMs) / MINUTE_MS;
  return Math.max(Math.ceil(delayMinutes - elapsedMinutes), 0);
}
