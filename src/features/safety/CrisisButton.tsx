import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useTranslation } from '@/i18n';

import { useCrisisSheet } from './CrisisSheetProvider';

export function CrisisButton(): ReactNode {
  const { t } = useTranslation();
  const { openCrisisSheet } = useCrisisSheet();
  return (
    <IconButton
      icon="life-buoy"
      iconColor="accent"
      accessibilityLabel={t('safety.crisisHelp')}
      onPress={openCrisisSheet}
    />
  );
}
