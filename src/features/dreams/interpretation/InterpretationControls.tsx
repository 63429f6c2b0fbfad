import type { ReactNode } from 'react';

import { Button, Notice, OfflineNotice, ThemedText } from '@/components';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { useCrisisSignal } from '@/features/safety/useCrisisSignal';
import type { PlanStatus } from '@/features/subscription/getPlanStatus';
import { usePlan } from '@/features/subscription/usePlan';
import { useTranslation, type Localization } from '@/i18n';
import { useUserSettingsQuery } from '@/queries/userSettings';
import type { Dream } from '@/types/entities';

import { RecurringImagesNotice } from './RecurringImagesNotice';
import { useInterpretation } from './useInterpretation';
import { listTagNames } from '../tags/tagNames';

export function InterpretationControls({ dream }: { dream: Dream }): ReactNode {
  const localization = useTranslation();
  const { t } = localization;
  const plan = usePlan();
  const { data: settings } = useUserSettingsQuery();
  const { hasRecentCrisisSignal } = useCrisisSignal();
  const { isPending, interpretDream, retrySave } = useInterpretation(dream);
  const quotaText = describeQuota(plan, localization);
  const isInterpreted = dream.interpretation !== null;
  const canSendRecurringImages =
    plan.entitlement === 'premium' &&
    settings?.memoryEnabled &&
    listTagNames(dream, 'images').length > 0;

  if (retrySave) {
    return (
      <Notice tone="danger" icon="alert-circle" message={t('dreams.interpretation.saveFailed')}>
        <Button size="small" label={t('common.retry')} onPress={retrySave} />
      </Notice>
    );
  }
  if (hasRecentCrisisSignal && plan.remainingInterpretationCount === 0) {
    return <Notice message={quotaText}>{!dream.safetyFlag && <CrisisLink />}</Notice>;
  }
  return (
    <>
      <OfflineNotice />
      {canSendRecurringImages && <RecurringImagesNotice dream={dream} />}
      <Button
        variant={isInterpreted ? 'secondary' : 'primary'}
        icon={isInterpreted ? 'refresh-cw' : 'eye'}
        label={t(isInterpreted ? 'dreams.interpretation.repeat' : 'dreams.interpretation.start')}
        isLoading={isPending}
        onPress={interpretDream}
      />
      <ThemedText variant="caption" color="textSecondary" align="center">
        {isPending ? t('dreams.interpretation.pending') : quotaText}
      </ThemedText>
    </>
  );
}

function describeQuota(plan: PlanStatus, { t, formatDate }: Localization): string {
  const count = plan.remainingInterpretationCount;
  if (count === null) {
    return t('dreams.interpretation.unlimited');
  }
  return count > 0
    ? t('dreams.interpretation.remaining', { count })
    : t('dreams.interpretation.noneRemaining', {
        date: formatDate(plan.interpretationsResetAt, 'date'),
      });
}
