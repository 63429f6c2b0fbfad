import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';

import { test } from '../support/fixtures';

test('settings', async ({ app, page, t }) => {
  await app.openSignedInApp({
    account: { password: 'a lantern in the cellar' },
    journal: { settings: { aiConsentProvider: null } },
  });
  await app.openTab('Settings');
  await page.getByRole('switch', { name: t('settings.aiConsent.label') }).waitFor();
  await app.captureScreen('settings');
  for (const group of ['general', 'privacy', 'journal', 'help'] as const) {
    await page
      .getByRole('heading', { name: t(`settings.groups.${group}`), exact: true })
      .evaluate((heading) => heading.scrollIntoView());
    await app.captureScreen(`settings-${group}`);
  }

  await app.pressButton('auth.signOut.action');
  await app.captureScreen('settings-sign-out');
  await app.pressButton('common.cancel');

  await app.pressButton('auth.language.title');
  await app.captureScreen('settings-language');
  await app.pressButton('common.close');

  await page.getByRole('switch', { name: t('settings.aiConsent.label') }).click();
  await page.getByRole('dialog').waitFor();
  await app.captureScreen('settings-ai-consent');
  await app.pressButton('auth.consent.agree');

  await app.pressButton('settings.password.change.title');
  await app.enterText('settings.password.current', 'a lantern in the cellar');
  await app.captureScreen('settings-password');
});

test('setting a first password', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.openTab('Settings');
  await app.pressButton('settings.password.set.title');
  await page.getByText(t('settings.password.set.message')).waitFor();
  await app.captureScreen('settings-first-password');
});

test('expired sign-in', async ({ app, page }) => {
  await app.openSignedInApp();
  await page.evaluate((key) => localStorage.removeItem(key), SESSION_TOKEN_KEY);
  await page.reload();
  await app.openTab('Settings');
  await app.captureScreen('settings-expired');

  await app.pressButton('auth.signInAgain.title');
  await app.captureScreen('settings-sign-in-again');
});
