import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import type { Account, ApiSchemas } from '@/types/api';

export interface PlanStatus {
  entitlement: ApiSchemas['Entitlement'];
  /** The limits of `entitlement`. */
  limits: ApiSchemas['PlanLimits'];
  remainingMessageCount: number;
  messagesResetAt: Date;
  /** Null if the plan has no limit. */
  remainingInterpretationCount: number | null;
  interpretationsResetAt: Date;
  /** Null if a narrative can be requested now. */
  narrativeAvailableAt: Date | null;
}

/** What `account` allows at `now`, which may be long after the server returned it. */
export function getPlanStatus(account: Account, now: Date): PlanStatus {
  const { usage } = account;
  const isPremium =
    account.entitlement === 'premium' &&
    parseFutureInstant(account.entitlementExpiresAt, now) !== null;
  const entitlement = isPremium ? 'premium' : 'free';
  const limits = account.limits[entitlement];
  const messages = getCurrentPeriod(usage.personaMessages, addDays, now);
  const interpretations = getCurrentPeriod(usage.interpretations, addMonths, now);
  return {
    entitlement,
    limits,
    remainingMessageCount: Math.max(limits.messagesPerDay - messages.count, 0),
    messagesResetAt: messages.resetsAt,
    remainingInterpretationCount:
      limits.interpretationsPerMonth === null
        ? null
        : Math.max(limits.interpretationsPerMonth - interpretations.count, 0),
    interpretationsResetAt: interpretations.resetsAt,
    narrativeAvailableAt:
      limits.narrativeIntervalDays === null
        ? null
        : parseFutureInstant(usage.narrativeAvailableAt, now),
  };
}

function getCurrentPeriod(
  { count, resetsAt }: ApiSchemas['PeriodUsage'],
  addPeriods: (instant: string, periodCount: number) => Date,
  now: Date,
): { count: number; resetsAt: Date } {
  let endedPeriodCount = 0;
  while (addPeriods(resetsAt, endedPeriodCount) <= now) {
    endedPeriodCount += 1;
  }
  return {
    count: endedPeriodCount === 0 ? count : 0,
    resetsAt: addPeriods(resetsAt, endedPeriodCount),
  };
}

function parseFutureInstant(instant: string | null, now: Date): Date | null {
  return instant !== null && new Date(instant) > now ? new Date(instant) : null;
}
