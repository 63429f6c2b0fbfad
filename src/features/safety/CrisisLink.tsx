import type { ReactNode } from 'react';

import { Button } from '@/components';
import { useTranslation } from '@/i18n';

import { useCrisisSheet } from './CrisisSheetProvider';

export function CrisisLink(): ReactNode {
  const { t } = useTranslation();
  const { openCrisisSheet } = useCrisisSheet();
  return (
    <Button
      variant="text"
      size="small"
      icon="life-buoy"
      label={t('safety.findHelp')}
      onPress={openCrisisSheet}
    />
  );
}
