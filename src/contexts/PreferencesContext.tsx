import { useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { LocaleProvider } from '@/i18n';
import { savePreferences, type PreferenceUpdate } from '@/storage/preferenceStorage';
import { ThemeProvider } from '@/theme';
import type { Preferences } from '@/types/preferences';
import { createRequiredContext } from '@/utils/createRequiredContext';

import { useDependencies } from './DependenciesContext';

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences(update: PreferenceUpdate): Promise<void>;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesContext');
export { usePreferences };

type PreferencesProviderProps = PropsWithChildren<{ initialPreferences: Preferences }>;

/** Holds the device preferences, and applies their theme and locale. */
export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps): ReactNode {
  const { preferenceStore } = useDependencies();
  const [preferences, setPreferences] = useState(initialPreferences);
  const updatePreferences = useCallback(
    async (update: PreferenceUpdate) =>
      setPreferences(await savePreferences(preferenceStore, update)),
    [preferenceStore],
  );
  const value = useMemo(
    () => ({ preferences, updatePreferences }),
    [preferences, updatePreferences],
  );
  return (
    <PreferencesContext value={value}>
      <ThemeProvider preference={preferences.theme}>
        <LocaleProvider preference={preferences.locale}>{children}</LocaleProvider>
      </ThemeProvider>
    </PreferencesContext>
  );
}
