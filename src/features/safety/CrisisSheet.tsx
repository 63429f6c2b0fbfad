import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { ActionRow, InlineError, RowGroup, Sheet, ThemedText } from '@/components';
import {
  CRISIS_REGIONS,
  UNKNOWN_REGION_CODE,
  type CrisisRegion,
  type CrisisRegionCode,
} from '@/data/crisisRegions';
import { useTranslation } from '@/i18n';

import { CrisisGuidance } from './CrisisGuidance';
import { CrisisLineCard } from './CrisisLineCard';
import { CrisisRegionSheet } from './CrisisRegionSheet';
import { DirectoryCard } from './DirectoryCard';
import { EmergencyCard } from './EmergencyCard';
import { useCrisisRegion } from './useCrisisRegion';

const UNKNOWN_REGION: CrisisRegion = { emergencyNumbers: [], lines: [] };

export function CrisisSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const storedRegion = useCrisisRegion();
  const regionChange = useMutation({ mutationFn: storedRegion.saveRegion });
  const [isPickingRegion, setIsPickingRegion] = useState(false);
  // The picked region's numbers are shown even if the preference cannot be written.
  const regionCode = regionChange.variables ?? storedRegion.regionCode;
  const { emergencyNumbers, lines }: CrisisRegion =
    regionCode === UNKNOWN_REGION_CODE ? UNKNOWN_REGION : CRISIS_REGIONS[regionCode];

  function closeRegionSheet(pickedCode: CrisisRegionCode | null): void {
    setIsPickingRegion(false);
    if (pickedCode !== null) {
      regionChange.mutate(pickedCode);
    }
  }

  if (isPickingRegion) {
    return <CrisisRegionSheet selectedCode={regionCode} onClose={closeRegionSheet} />;
  }
  return (
    <Sheet title={t('safety.sheet.title')} onClose={onClose}>
      <ThemedText color="textSecondary">{t('safety.sheet.introduction')}</ThemedText>
      {lines.map((line) => (
        <CrisisLineCard key={line.name} line={line} />
      ))}
      <EmergencyCard numbers={emergencyNumbers} isPrimary={lines.length === 0} />
      {lines.length === 0 && <DirectoryCard />}
      <RowGroup>
        <ActionRow
          icon="map-pin"
          label={t(`safety.regions.${regionCode}`)}
          description={t('safety.region.change')}
          onPress={() => setIsPickingRegion(true)}
        />
      </RowGroup>
      {regionChange.isError && <InlineError message={t('safety.region.notSaved')} />}
      <CrisisGuidance />
    </Sheet>
  );
}
