import type { Localization } from '@/i18n';
import type { PaywallReason } from '@/navigation/routes/subscription';

import type { PlanStatus } from './getPlanStatus';

/** Says what the user can do, or until when they must wait, without subscribing. */
export function describePaywallReason(
  reason: PaywallReason,
  plan: PlanStatus,
  { t, formatDate }: Localization,
): string {
  switch (reason) {
    case 'messageLimit':
      return t('subscription.reasons.messageLimit.message', {
        time: formatDate(plan.messagesResetAt, 'time'),
      });
    case 'interpretationLimit':
      return t('subscription.reasons.interpretationLimit.message', {
        date: formatDate(plan.interpretationsResetAt, 'date'),
      });
    case 'narrative':
      return plan.narrativeAvailableAt === null
        ? t('subscription.reasons.narrative.message')
        : t('subscription.reasons.narrative.datedMessage', {
            date: formatDate(plan.narrativeAvailableAt, 'date'),
          });
    default:
      return t(`subscription.reasons.${reason}.message`);
  }
}
