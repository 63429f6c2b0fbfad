const AI_NOTICE_INTERVAL_MS = 3 * 60 * 60 * 1000;

/**
 * True if the message created at `createdAt` is the first of a three-hour interval. Intervals
 * count from `startedAt`, so the result does not depend on how many messages are loaded.
 */
export function isAiNoticeDue(
  startedAt: string,
  previousCreatedAt: string,
  createdAt: string,
): boolean {
  function getIntervalIndex(instant: string): number {
    return Math.floor((Date.parse(instant) - Date.parse(startedAt)) / AI_NOTICE_INTERVAL_MS);
  }
  return getIntervalIndex(createdAt) !== getIntervalIndex(previousCreatedAt);
}
