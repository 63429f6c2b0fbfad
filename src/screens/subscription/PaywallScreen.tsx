import type { ReactNode } from 'react';

import { Screen, ScrollContent } from '@/components';
import { TermsNotice } from '@/features/auth/TermsNotice';
import { useSignInPrompt } from '@/features/auth/useSignInPrompt';
import { CrisisButton } from '@/features/safety/CrisisButton';
import { PaywallHero } from '@/features/subscription/PaywallHero';
import { PlanComparison } from '@/features/subscription/PlanComparison';
import { PurchaseControls } from '@/features/subscription/PurchaseControls';
import { usePurchaseFlow } from '@/features/subscription/usePurchaseFlow';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

export function PaywallScreen({ navigation, route }: RouteProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const promptSignIn = useSignInPrompt();
  const purchaseFlow = usePurchaseFlow({
    promptSignIn,
    onSubscribed() {
      // While the Paywall animates out, going back would close the screen below it.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  return (
    <Screen
      hasStars
      tint="wise"
      title={t('subscription.premiumName')}
      backStyle="close"
      onBack={navigation.goBack}
      actions={<CrisisButton />}
    >
      <ScrollContent footer={<PurchaseControls {...purchaseFlow} />}>
        <PaywallHero reason={route.params.reason} />
        <PlanComparison />
        <TermsNotice message={t('subscription.renewalTerms')} />
      </ScrollContent>
    </Screen>
  );
}
