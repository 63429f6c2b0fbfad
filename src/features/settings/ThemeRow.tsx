import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowContent, SegmentedControl, useToasts } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { ThemePreference } from '@/types/preferences';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <>
      <RowContent icon="sun" label={t('settings.theme.label')} />
      <View style={styles.options}>
        <SegmentedControl
          accessibilityLabel={t('settings.theme.label')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => updatePreferences({ theme }).catch(showError)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
