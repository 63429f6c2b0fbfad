import { I18n } from 'i18n-js';
import { de, en, es, it, mk } from 'make-plural/cardinals';

import type { Locale } from '@/types/api';

import { translations, type TranslationKey } from './translations';

/** A `count` value selects the plural form. Numbers get digit grouping, so pass a year as text. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

// Hermes has no Intl.PluralRules.
const PLURAL_RULES: Record<Locale, (count: number) => string> = { en, mk, it, es, de };

export const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

export function createTranslate(locale: Locale): Translate {
  const numberFormat = new Intl.NumberFormat(locale);
  const i18n = new I18n({ [locale]: { ...translations[locale] } }, { locale });
  i18n.pluralization.register(locale, (_i18n, count) => [PLURAL_RULES[locale](count), 'other']);
  // The default makes one pass per placeholder, and would expand `{{...}}` inside a user's text.
  i18n.interpolate = (_i18n, template, values) =>
    template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) =>
      typeof values[name] === 'number'
        ? numberFormat.format(values[name])
        : (values[name] ?? placeholder),
    );
  return (key, values) => i18n.t(key, values);
}
