import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components';
import { usePlan } from '@/features/subscription/usePlan';
import { useTranslation } from '@/i18n';

import type { NarrativeStatus } from './getNarrativeStatus';
import { useNarrativeRequest } from './useNarrativeRequest';

/** Offers to generate a narrative, or says when the plan allows the next one. */
export function NarrativeOffer({ status }: { status: NarrativeStatus }): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const { entitlement, narrativeAvailableAt } = usePlan();
  const { isRequesting, requestNarrative } = useNarrativeRequest();

  if (status === 'noInput' || (status === 'current' && entitlement === 'free')) {
    return null;
  }
  if (narrativeAvailableAt) {
    const date = formatDate(narrativeAvailableAt, 'dateTime');
    return (
      <Notice icon="clock" message={t('memory.narrative.availableAt', { date })}>
        <Button
          variant="secondary"
          size="small"
          label={t('memory.narrative.upgrade')}
          onPress={() => navigation.navigate('Paywall', { reason: 'narrative' })}
        />
      </Notice>
    );
  }

  const requestButton = (
    <Button
      variant="secondary"
      size="small"
      icon={status === 'missing' ? 'feather' : 'refresh-cw'}
      label={t(status === 'missing' ? 'memory.narrative.write' : 'memory.narrative.refresh')}
      isLoading={isRequesting}
      onPress={requestNarrative}
    />
  );
  if (status === 'outdated') {
    return <Notice message={t('memory.narrative.outdated')}>{requestButton}</Notice>;
  }
  return requestButton;
}
