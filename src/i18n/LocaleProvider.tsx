import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import type { Locale } from '@/types/api';
import { createRequiredContext } from '@/utils/createRequiredContext';

import { createFormatDate, type FormatDate } from './createFormatDate';
import { createTranslate, type Translate } from './createTranslate';
import { selectLocale } from './supportedLocales';

export interface Localization {
  locale: Locale;
  t: Translate;
  formatDate: FormatDate;
}

const [LocaleContext, useTranslation] = createRequiredContext<Localization>('LocaleContext');
export { useTranslation };

type LocaleProviderProps = PropsWithChildren<{ preference: Locale | null }>;

export function LocaleProvider({ preference, children }: LocaleProviderProps): ReactNode {
  const deviceLocales = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const locale = preference ?? selectLocale(deviceLocales.map(({ languageCode }) => languageCode));
  const localization = useMemo(
    () => ({
      locale,
      t: createTranslate(locale),
      formatDate: createFormatDate(locale, uses24hourClock),
    }),
    [locale, uses24hourClock],
  );
  return <LocaleContext value={localization}>{children}</LocaleContext>;
}
