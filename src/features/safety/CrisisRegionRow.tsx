import type { ReactNode } from 'react';

import { ActionRow, useDialogs, useToasts } from '@/components';
import type { CrisisRegionCode } from '@/data/crisisRegions';
import { useTranslation } from '@/i18n';

import { CrisisRegionSheet } from './CrisisRegionSheet';
import { useCrisisRegion } from './useCrisisRegion';

/** A row for a `RowGroup`. */
export function CrisisRegionRow(): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const { showError } = useToasts();
  const { regionCode, saveRegion } = useCrisisRegion();

  async function pickRegion(): Promise<void> {
    const pickedCode = await showDialog<CrisisRegionCode | null>((close) => (
      <CrisisRegionSheet selectedCode={regionCode} onClose={close} />
    ));
    if (pickedCode !== null) {
      await saveRegion(pickedCode).catch(showError);
    }
  }

  return (
    <ActionRow
      icon="map-pin"
      label={t('safety.region.label')}
      description={t(`safety.regions.${regionCode}`)}
      onPress={pickRegion}
    />
  );
}
