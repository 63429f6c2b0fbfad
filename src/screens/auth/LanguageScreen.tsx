import type { ReactNode } from 'react';

import { Button, RowGroup, Screen, ScrollContent, useToasts } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { JournalLocationRow } from '@/features/auth/JournalLocationRow';
import { LanguageOptions } from '@/features/auth/LanguageOptions';
import { CrisisRegionRow } from '@/features/safety/CrisisRegionRow';
import { useCrisisRegion } from '@/features/safety/useCrisisRegion';
import { useTranslation } from '@/i18n';
import type { Locale } from '@/types/api';

interface LanguageScreenProps {
  onSelectLocale: (locale: Locale) => void;
}

export function LanguageScreen({ onSelectLocale }: LanguageScreenProps): ReactNode {
  const { t, locale } = useTranslation();
  const { showError } = useToasts();
  const { updatePreferences } = usePreferences();
  const { regionCode } = useCrisisRegion();

  function confirmSelection(): void {
    updatePreferences({ locale, crisisRegion: regionCode }).catch(showError);
  }

  return (
    <Screen hasStars title={t('auth.language.title')}>
      <ScrollContent footer={<Button label={t('common.continue')} onPress={confirmSelection} />}>
        <LanguageOptions onSelect={onSelectLocale} />
        <RowGroup>
          <CrisisRegionRow />
        </RowGroup>
        <RowGroup>
          <JournalLocationRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
