import { useEffect, useEffectEvent, useState } from 'react';

import { MessageDialog, useDialogs, useToasts } from '@/components';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';

import { usePlan } from './usePlan';
import {
  usePurchaseMutation,
  type PurchaseAction,
  type PurchaseProblem,
} from './usePurchaseMutation';

interface PurchaseFlowOptions {
  /** Resolves to true once there is a session token. */
  promptSignIn(): Promise<boolean>;
  onSubscribed(): void;
}

export interface PurchaseFlow {
  runningAction: PurchaseAction | null;
  runAction(action: PurchaseAction): Promise<void>;
}

export function usePurchaseFlow({ promptSignIn, onSubscribed }: PurchaseFlowOptions): PurchaseFlow {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const { showToast, showError } = useToasts();
  const purchase = usePurchaseMutation();
  const { entitlement } = usePlan();
  const [initialEntitlement] = useState(entitlement);
  // The plan can also arrive by itself, when a pending payment is approved.
  const isSubscribed =
    purchase.data === 'subscribed' || (initialEntitlement === 'free' && entitlement === 'premium');

  const finishFlow = useEffectEvent(() => {
    showToast(t('subscription.subscribed'));
    onSubscribed();
  });
  useEffect(() => {
    if (isSubscribed) {
      finishFlow();
    }
  }, [isSubscribed]);

  function explainProblem(problem: PurchaseProblem): Promise<void> {
    return showDialog((close) => (
      <MessageDialog
        title={t(`subscription.problems.${problem}.title`)}
        message={t(`subscription.problems.${problem}.message`)}
        onClose={close}
      />
    ));
  }

  const runAction = useSingleFlight(async (action: PurchaseAction) => {
    const outcome = (await promptSignIn()) && (await purchase.mutateAsync(action).catch(showError));
    if (outcome && outcome !== 'subscribed' && outcome !== 'cancelled') {
      await explainProblem(outcome);
    }
  });

  return { runningAction: purchase.isPending ? purchase.variables : null, runAction };
}
