import { buildMemoryItem } from '@dev/factories';

import { expect, test } from '../support/fixtures';
import {
  acceptNextBiometricPrompt,
  backgroundApp,
  enableEncryption,
  enableLock,
  PASSWORD,
  submitPassphrase,
} from '../support/lockSteps';

test('an encrypted journal opens with its passphrase after a reload', async ({ app, page, t }) => {
  const memoryItem = buildMemoryItem();
  await app.openSignedInApp({ journal: { memoryItems: [memoryItem] } });
  await enableEncryption({ app, page, t });

  await page.reload();
  await submitPassphrase(app);

  await app.openTab('Reflection');
  await expect(page.getByText(memoryItem.text)).toBeVisible();
});

test('a forgotten passphrase leads to an empty journal', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: { memoryItems: [buildMemoryItem()] } });
  await enableEncryption({ app, page, t });
  await page.reload();

  await app.pressButton('lock.passphrase.forgot');
  acceptNextBiometricPrompt(page);
  await app.pressButton('lock.erase.action');
  await page.getByRole('dialog').getByRole('textbox').fill(t('lock.erase.word'));
  await app.pressButton('lock.erase.submit');

  await app.openTab('Reflection');
  await expect(page.getByText(t('memory.empty'))).toBeVisible();
});

test('unlocking returns to the same scroll position', async ({ app, page, t }) => {
  await app.openSignedInApp({ account: { password: PASSWORD } });
  await enableLock({ app, page, t });
  const lastFootnote = page.getByText(t('auth.disclaimer'));
  await lastFootnote.scrollIntoViewIfNeeded();
  await backgroundApp(page);
  await page.getByText(t('lock.biometrics.failure')).waitFor();

  acceptNextBiometricPrompt(page);
  await app.pressButton('lock.biometrics.action');

  await expect(lastFootnote).toBeInViewport();
});

test.describe('after the lock timeout', () => {
  test.beforeEach(async ({ app, page, t }) => {
    await app.openSignedInApp({ account: { password: PASSWORD } });
    await enableLock({ app, page, t });
    await backgroundApp(page);
    await page.getByText(t('lock.biometrics.failure')).waitFor();
  });

  test('the blur covers the whole screen', async ({ page }) => {
    expect(await page.getByTestId('blur-background').boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...page.viewportSize(),
    });
  });

  test('a keyboard cannot move the focus into the journal', async ({ page, t }) => {
    await page.getByRole('button', { name: t('lock.biometrics.action') }).press('Shift+Tab');

    await expect(page.getByTestId('lockable-content')).toBeHidden();
  });
});
