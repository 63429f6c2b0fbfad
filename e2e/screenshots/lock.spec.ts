import { buildSampleJournal } from '@dev/sampleJournal';

import { expect, test } from '../support/fixtures';
import { interceptStatements } from '../support/interceptStatements';
import {
  acceptNextBiometricPrompt,
  backgroundApp,
  enableEncryption,
  enableLock,
  enterNewPassphrase,
  PASSWORD,
  setPageVisibility,
  submitPassphrase,
} from '../support/lockSteps';

test('encryption set-up', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.openTab('Settings');
  await page.getByRole('switch', { name: t('lock.row.label') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('lock-needs-fallback');

  await app.pressButton('encryption.enable.action');
  await expect(page.getByText(t('encryption.off.title'))).toBeVisible();
  await app.captureScreen('encryption-off');

  await app.pressButton('encryption.enable.action');
  await app.captureScreen('encryption-warning');

  await app.pressButton('encryption.warning.accept');
  await enterNewPassphrase(app);
  await app.captureScreen('encryption-passphrase');

  await page.evaluate(() => {
    previewDependencies.crypto.deriveKey = () => new Promise(() => undefined);
  });
  await app.pressButton('encryption.enable.submit');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.captureScreen('encryption-progress');
});

test('encryption settings', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await enableEncryption({ app, page, t });
  await app.pressButton('encryption.title');
  await expect(page.getByRole('alert')).toBeHidden();
  await app.captureScreen('encryption-on');

  await app.pressButton('encryption.disable.action');
  await app.captureScreen('encryption-turn-off');
});

test('a failed clean-up', async ({ app, page, t }) => {
  const interceptNextStatement = await interceptStatements(page);
  await app.openSignedInApp();
  await interceptNextStatement('VACUUM', 'diskFull');
  await enableEncryption({ app, page, t });
  await app.pressButton('encryption.title');
  await expect(page.getByText(t('encryption.enable.success'))).toBeHidden();
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await app.captureScreen('encryption-clean-up');
});

test('unlocking with a passphrase', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await enableEncryption({ app, page, t });
  await page.reload();
  await expect(page.getByText(t('lock.unlock.title'))).toBeVisible();
  await app.captureScreen('unlock-passphrase');

  await submitPassphrase(app, 'lantern over water');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('unlock-wrong-passphrase');

  await app.pressButton('lock.passphrase.forgot');
  await app.captureScreen('unlock-forgot');

  acceptNextBiometricPrompt(page);
  await app.pressButton('lock.erase.action');
  await expect(page.getByText(t('lock.erase.title'))).toBeVisible();
  await app.captureScreen('unlock-erase');
});

test('biometric lock', async ({ app, page, t }) => {
  const lockSwitch = page.getByRole('switch', { name: t('lock.row.label') });
  await app.openSignedInApp({
    account: { password: PASSWORD },
    journal: buildSampleJournal(new Date()),
  });
  await app.openTab('Settings');
  await page.evaluate(() => (previewDependencies.biometrics.isEnrolled = false));
  await lockSwitch.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('lock-not-enrolled');

  await app.pressButton('common.close');
  await page.evaluate(() => (previewDependencies.biometrics.isEnrolled = true));
  await lockSwitch.click();
  await app.enterText('lock.password.label', PASSWORD);
  await app.captureScreen('lock-turn-on');

  await app.pressButton('common.cancel');
  await enableLock({ app, page, t });
  await lockSwitch.click();
  await expect(page.getByText(t('lock.biometrics.failure'))).toBeVisible();
  await app.captureScreen('lock-turn-off');

  await app.pressButton('common.cancel');
  await app.openTab('DreamList');
  await page.getByRole('button', { name: t('common.search') }).waitFor();
  await setPageVisibility(page, 'hidden');
  await app.captureScreen('lock-privacy-overlay');

  await backgroundApp(page);
  await expect(page.getByText(t('lock.biometrics.failure'))).toBeVisible();
  await app.captureScreen('unlock-biometrics');

  await page.evaluate(() => (previewDependencies.biometrics.isEnrolled = false));
  await app.pressButton('lock.biometrics.action');
  await expect(page.getByRole('textbox')).toBeVisible();
  await app.captureScreen('unlock-password');
});
