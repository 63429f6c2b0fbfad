// The preview's biometric prompt is `confirm()`, which Playwright dismisses unless told otherwise.

import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/createTranslate';

import type { PreviewApp } from './PreviewApp';

export const PASSPHRASE = 'lantern over still water';
export const PASSWORD = 'a lantern in the cellar';

interface Fixtures {
  app: PreviewApp;
  page: Page;
  t: Translate;
}

export function acceptNextBiometricPrompt(page: Page) {
  page.once('dialog', (dialog) => dialog.accept());
}

export async function enterNewPassphrase(app: PreviewApp, passphrase = PASSPHRASE) {
  await app.enterText('encryption.form.passphrase', passphrase);
  await app.enterText('encryption.form.confirmation', passphrase);
}

/** Encrypts the journal under `PASSPHRASE`. It starts on any tab and ends on Settings. */
export async function enableEncryption({ app, page, t }: Fixtures) {
  await app.openTab('Settings');
  await app.pressButton('encryption.title');
  await app.pressButton('encryption.enable.action');
  await app.pressButton('encryption.warning.accept');
  await enterNewPassphrase(app);
  await app.pressButton('encryption.enable.submit');
  await page.getByRole('heading', { name: t('encryption.on.title') }).waitFor();
  await app.pressButton('common.back');
}

export async function submitPassphrase(app: PreviewApp, passphrase = PASSPHRASE) {
  await app.enterText('lock.passphrase.label', passphrase);
  await app.pressButton('lock.unlock.submit');
}

/** Turns the lock on for a plaintext journal whose account has `PASSWORD`. It ends on Settings. */
export async function enableLock({ app, page, t }: Fixtures) {
  await app.openTab('Settings');
  await page.getByRole('switch', { name: t('lock.row.label') }).click();
  await app.enterText('lock.password.label', PASSWORD);
  acceptNextBiometricPrompt(page);
  await app.pressButton('lock.enable.submit');
  await page.getByRole('switch', { name: t('lock.row.label'), checked: true }).waitFor();
}

/** react-native-web derives `AppState` from the document's visibility. */
export async function setPageVisibility(page: Page, visibility: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

export async function backgroundApp(page: Page, durationMs = 120_000) {
  await setPageVisibility(page, 'hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs);
  await setPageVisibility(page, 'visible');
}
