import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup, Sheet, ToggleRow } from '@/components';
import {
  KNOWN_REGION_CODES,
  UNKNOWN_REGION_CODE,
  type CrisisRegionCode,
} from '@/data/crisisRegions';
import { useTranslation } from '@/i18n';

interface CrisisRegionSheetProps {
  selectedCode: CrisisRegionCode;
  /** Receives null if the sheet was dismissed. */
  onClose: (pickedCode: CrisisRegionCode | null) => void;
}

export function CrisisRegionSheet({ selectedCode, onClose }: CrisisRegionSheetProps): ReactNode {
  const { t, locale } = useTranslation();
  const title = t('safety.region.pickerTitle');
  const collator = new Intl.Collator(locale);
  const sortedCodes = [...KNOWN_REGION_CODES].sort((first, second) =>
    collator.compare(t(`safety.regions.${first}`), t(`safety.regions.${second}`)),
  );
  const codes: CrisisRegionCode[] = [...sortedCodes, UNKNOWN_REGION_CODE];
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {codes.map((code) => (
            <ToggleRow
              key={code}
              role="radio"
              label={t(`safety.regions.${code}`)}
              isChecked={code === selectedCode}
              onChange={() => onClose(code)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
