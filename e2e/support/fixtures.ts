import { test as base, expect } from '@playwright/test';

import { createTranslate, type Translate } from '@/i18n/createTranslate';
import type { Locale } from '@/types/api';

import { PreviewApp } from './PreviewApp';

export interface PreviewOptions {
  appLocale: Locale;
}

export const test = base.extend<PreviewOptions & { t: Translate; app: PreviewApp }>({
  appLocale: ['en', { option: true }],

  t: ({ appLocale }, provideFixture) => provideFixture(createTranslate(appLocale)),

  app: async ({ page, t, appLocale, locale }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const preferences = { locale: appLocale, crisisRegion: locale?.split('-')[1] };
    await provideFixture(new PreviewApp(page, t, preferences));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
