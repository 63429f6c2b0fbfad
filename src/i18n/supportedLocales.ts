import type { Locale } from '@/types/api';

export const SUPPORTED_LOCALES = ['en', 'mk', 'it', 'es', 'de'] as const satisfies Locale[];

/** Returns the first of the device's `languageCodes` that the app supports, or English. */
export function selectLocale(languageCodes: (string | null)[]): Locale {
  return languageCodes.find(isSupportedLocale) ?? 'en';
}

function isSupportedLocale(languageCode: string | null): languageCode is Locale {
  return SUPPORTED_LOCALES.some((locale) => locale === languageCode);
}
