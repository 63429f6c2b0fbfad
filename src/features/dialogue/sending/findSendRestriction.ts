import type { PlanStatus } from '@/features/subscription/getPlanStatus';
import type { PersonaId } from '@/types/entities';

/** The codes that the server returns for a chat request with status 402. */
export const SEND_RESTRICTIONS = [
  'persona_locked',
  'message_limit_reached',
  'fair_use_limit_reached',
  'message_too_long',
] as const;

export type SendRestriction = (typeof SEND_RESTRICTIONS)[number];

/** Returns why `plan` refuses a message of `length` code points to `personaId`, or null. */
export function findSendRestriction(
  plan: Pick<PlanStatus, 'entitlement' | 'limits' | 'remainingMessageCount'>,
  personaId: PersonaId,
  length: number,
): SendRestriction | null {
  if (!plan.limits.personaIds.includes(personaId)) {
    return 'persona_locked';
  }
  if (plan.remainingMessageCount === 0) {
    return plan.entitlement === 'premium' ? 'fair_use_limit_reached' : 'message_limit_reached';
  }
  return length > plan.limits.maxMessageLength ? 'message_too_long' : null;
}
