import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
      <ScrollContent>
        <LanguageOptions onSelect={onSelectLocale} />
        <RowGroup>
          <CrisisRegionRow />
        </RowGroup>
        <RowGroup>
          <JournalLocationRow />
        </RowGroup>
        {/* Not pinned, so that a small screen scrolls past the rows above. */}
        <Button label={t('common.continue')} onPress={confirmSelection} style={styles.button} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 'auto' },
});
