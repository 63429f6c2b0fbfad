import { useState, type ReactNode } from 'react';

import { LocaleProvider } from '@/i18n';
import { LanguageScreen } from '@/screens/auth/LanguageScreen';
import type { Locale } from '@/types/api';

import { NavigationLayer } from './NavigationLayer';

/** Storing a locale ends first run, so until then the selection applies only inside this layer. */
export function FirstRunLayer(): ReactNode {
  const [selectedLocale, setSelectedLocale] = useState<Locale | null>(null);
  return (
    <LocaleProvider preference={selectedLocale}>
      <NavigationLayer>
        <LanguageScreen onSelectLocale={setSelectedLocale} />
      </NavigationLayer>
    </LocaleProvider>
  );
}
