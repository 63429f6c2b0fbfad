import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, FormHeading, RowGroup, Screen, ScrollContent, useToasts } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { JournalLocationRow } from '@/features/auth/firstRun/JournalLocationRow';
import { LanguageOptions } from '@/features/auth/firstRun/LanguageOptions';
import { CrisisRegionRow } from '@/features/safety/CrisisRegionRow';
import { useCrisisRegion } from '@/features/safety/useCrisisRegion';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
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
    <Screen hasStars>
      <ScrollContent>
        <View style={styles.heading}>
          <FormHeading
            icon="globe"
            title={t('auth.language.title')}
            message={t('auth.language.message')}
          />
        </View>
        <LanguageOptions onSelect={onSelectLocale} />
        <RowGroup>
          <CrisisRegionRow />
          <JournalLocationRow />
        </RowGroup>
        {/* Not pinned, so that a small screen scrolls past the rows above. */}
        <Button label={t('common.continue')} onPress={confirmSelection} style={styles.button} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  button: { marginTop: 'auto' },
});
