import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ActionRow, useToasts } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useTranslation } from '@/i18n';

/** Free accounts need it too: after a failed payment the store goes on trying to charge. */
export function ManageSubscriptionRow(): ReactNode {
  const { t } = useTranslation();
  const { showErrorMessage } = useToasts();
  const { billing } = useDependencies();
  return (
    <ActionRow
      icon="credit-card"
      trailingIcon="external-link"
      label={t('subscription.plan.manage')}
      onPress={() =>
        Linking.openURL(billing.managementUrl).catch(() =>
          showErrorMessage(t('subscription.plan.manageFailed')),
        )
      }
    />
  );
}
