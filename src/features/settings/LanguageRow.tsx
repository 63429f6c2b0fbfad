import type { ReactNode } from 'react';

import { ActionRow, Sheet, useDialogs, useToasts } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { LANGUAGE_NAMES, LanguageOptions } from '@/features/auth/firstRun/LanguageOptions';
import { useTranslation } from '@/i18n';
import type { Locale } from '@/types/api';

export function LanguageRow(): ReactNode {
  const { t, locale } = useTranslation();
  const { showDialog } = useDialogs();
  const { showError } = useToasts();
  const { updatePreferences } = usePreferences();
  const label = t('auth.language.title');

  async function pickLanguage(): Promise<void> {
    const pickedLocale = await showDialog<Locale | null>((close) => (
      <Sheet title={label} onClose={() => close(null)}>
        <LanguageOptions onSelect={close} />
      </Sheet>
    ));
    if (pickedLocale !== null) {
      await updatePreferences({ locale: pickedLocale }).catch(showError);
    }
  }

  return (
    <ActionRow
      icon="globe"
      label={label}
      description={LANGUAGE_NAMES[locale]}
      onPress={pickLanguage}
    />
  );
}
