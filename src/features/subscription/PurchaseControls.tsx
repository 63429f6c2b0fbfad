import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Notice, OfflineNotice, ThemedText } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { useStorePlanQuery } from '@/queries/storePlan';

import type { PurchaseFlow } from './usePurchaseFlow';

export function PurchaseControls({ runningAction, runAction }: PurchaseFlow): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: plan, isError, isFetching, refetch } = useStorePlanQuery({ enabled: !isOffline });

  if (isError && !isOffline) {
    return (
      <>
        <Notice icon="alert-circle" message={t('subscription.storeUnavailable')} />
        <Button label={t('common.retry')} icon="refresh-cw" variant="secondary" onPress={refetch} />
      </>
    );
  }
  return (
    <>
      <OfflineNotice />
      {plan && !isOffline && (
        <View>
          <ThemedText variant="heading" align="center">
            {t(`subscription.price.${plan.period.unit}`, {
              price: plan.price,
              count: plan.period.count,
            })}
          </ThemedText>
          {/* On a small screen, the full renewal terms are visible only after scrolling. */}
          <ThemedText variant="caption" color="textSecondary" align="center">
            {t('subscription.renewalSummary')}
          </ThemedText>
        </View>
      )}
      <View>
        <Button
          label={t('subscription.subscribe')}
          isLoading={isFetching || runningAction === 'subscribe'}
          disabled={isOffline || runningAction !== null}
          onPress={() => runAction('subscribe')}
        />
        <Button
          label={t('subscription.restore')}
          variant="text"
          size="small"
          isLoading={runningAction === 'restore'}
          disabled={isOffline || runningAction !== null}
          onPress={() => runAction('restore')}
        />
      </View>
    </>
  );
}
