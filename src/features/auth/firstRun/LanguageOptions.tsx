import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup, ToggleRow } from '@/components';
import { SUPPORTED_LOCALES, useTranslation } from '@/i18n';
import type { Locale } from '@/types/api';

/** Each language is named in itself, so that a reader finds it whichever one is active. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  mk: 'Македонски',
  it: 'Italiano',
  es: 'Español',
  de: 'Deutsch',
};

export function LanguageOptions({ onSelect }: { onSelect: (locale: Locale) => void }): ReactNode {
  const { t, locale: activeLocale } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('auth.language.title')}>
      <RowGroup>
        {SUPPORTED_LOCALES.map((locale) => (
          <ToggleRow
            key={locale}
            role="radio"
            label={LANGUAGE_NAMES[locale]}
            isChecked={locale === activeLocale}
            onChange={() => onSelect(locale)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
