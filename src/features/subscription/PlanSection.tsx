import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow, RowContent, RowGroup } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { useTranslation } from '@/i18n';

import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { usePlan } from './usePlan';

export function PlanSection(): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const { entitlementExpiresAt } = useAccount();
  const { entitlement, limits, ...usage } = usePlan();
  return (
    <RowGroup title={t('subscription.plan.title')}>
      {entitlement === 'premium' && entitlementExpiresAt !== null ? (
        <RowContent
          icon="star"
          label={t('subscription.premiumName')}
          description={t('subscription.plan.periodEnd', {
            date: formatDate(new Date(entitlementExpiresAt), 'date'),
          })}
        />
      ) : (
        <ActionRow
          icon="star"
          label={t('subscription.plan.free')}
          description={t('subscription.plan.seePremium')}
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
        />
      )}
      <RowContent
        icon="message-circle"
        label={t('subscription.plan.messages')}
        description={t('subscription.plan.remainingMessages', {
          count: usage.remainingMessageCount,
          limit: limits.messagesPerDay,
          time: formatDate(usage.messagesResetAt, 'time'),
        })}
      />
      <RowContent
        icon="moon"
        label={t('subscription.plan.interpretations')}
        description={
          usage.remainingInterpretationCount === null || limits.interpretationsPerMonth === null
            ? t('subscription.plan.unlimited')
            : t('subscription.plan.remainingInterpretations', {
                count: usage.remainingInterpretationCount,
                limit: limits.interpretationsPerMonth,
                date: formatDate(usage.interpretationsResetAt, 'date'),
              })
        }
      />
      <ManageSubscriptionRow />
    </RowGroup>
  );
}
