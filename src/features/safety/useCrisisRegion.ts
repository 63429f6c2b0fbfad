import { useLocales } from 'expo-localization';

import { usePreferences } from '@/contexts/PreferencesContext';
import {
  KNOWN_REGION_CODES,
  UNKNOWN_REGION_CODE,
  type CrisisRegionCode,
} from '@/data/crisisRegions';

interface CrisisRegionSelection {
  regionCode: CrisisRegionCode;
  saveRegion(regionCode: CrisisRegionCode): Promise<void>;
}

/** The region that the user chose, or else the device's. */
export function useCrisisRegion(): CrisisRegionSelection {
  const { preferences, updatePreferences } = usePreferences();
  const [deviceLocale] = useLocales();
  const preferredCode = preferences.crisisRegion ?? deviceLocale.regionCode;
  return {
    regionCode: KNOWN_REGION_CODES.find((code) => code === preferredCode) ?? UNKNOWN_REGION_CODE,
    saveRegion: (crisisRegion) => updatePreferences({ crisisRegion }),
  };
}
