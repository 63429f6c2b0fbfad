import { useMemo, type ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useTaggedDreamsQuery } from '@/queries/dreams';
import type { Dream } from '@/types/entities';

import { findRecurringImages } from './findRecurringImages';

export function RecurringImagesNotice({ dream }: { dream: Dream }): ReactNode {
  const { t } = useTranslation();
  const { data: allDreams } = useTaggedDreamsQuery();
  const recurringImages = useMemo(
    () => findRecurringImages(dream, allDreams ?? []),
    [allDreams, dream],
  );
  if (recurringImages.length === 0) {
    return null;
  }
  const images = recurringImages
    .map(({ image, dreamCount }) => `${image}\u00a0(${dreamCount})`)
    .join(', ');
  return <Notice icon="repeat" message={t('dreams.interpretation.recurringImages', { images })} />;
}
