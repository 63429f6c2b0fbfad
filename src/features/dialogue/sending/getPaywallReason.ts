import type { PaywallReason } from '@/navigation/routes/subscription';
import type { ApiSchemas } from '@/types/api';

import type { SendRestriction } from './findSendRestriction';

/** Returns null if `premiumLimits` would not lift `restriction` for a message of `length`. */
export function getPaywallReason(
  restriction: SendRestriction,
  length: number,
  premiumLimits: Pick<ApiSchemas['PlanLimits'], 'maxMessageLength'>,
): PaywallReason | null {
  switch (restriction) {
    case 'persona_locked':
      return 'persona';
    case 'message_limit_reached':
      return 'messageLimit';
    case 'message_too_long':
      return length <= premiumLimits.maxMessageLength ? 'messageLength' : null;
    case 'fair_use_limit_reached':
      return null;
  }
}
