export type { Translate } from './createTranslate';
export { LocaleProvider, useTranslation, type Localization } from './LocaleProvider';
export { SUPPORTED_LOCALES } from './supportedLocales';
export type { TranslationKey } from './translations';
