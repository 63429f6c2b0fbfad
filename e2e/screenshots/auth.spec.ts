import { randomUUID } from 'node:crypto';

import { getEmailedCode } from '@tests/support/devApi';

import { expect, test } from '../support/fixtures';

test('first run', async ({ app, page, t }) => {
  const email = `ana.${randomUUID().slice(0, 4)}@example.com`;
  await app.openApp();
  await page.getByText(t('auth.welcome.tagline')).waitFor();
  await app.captureScreen('auth-welcome');

  await app.pressButton('auth.welcome.begin');
  await app.enterText('auth.fields.birthYear', '2020');
  await app.captureScreen('auth-age-gate');
  await app.pressButton('common.continue');
  await page.getByText(t('auth.ageRestriction.title')).waitFor();
  await app.captureScreen('auth-age-restriction');

  await app.pressButton('auth.ageRestriction.correctYear');
  await app.enterText('auth.fields.birthYear', '2002');
  await app.pressButton('common.continue');
  await app.enterText('auth.fields.email', email);
  await app.captureScreen('auth-sign-in');

  await page.context().setOffline(true);
  await page.getByText(t('errors.needsConnection')).waitFor();
  await app.captureScreen('auth-sign-in-offline');
  await page.context().setOffline(false);

  await page.getByRole('radio', { name: t('auth.signIn.method.password') }).click();
  await app.enterText('auth.fields.password', 'a wrong password');
  await app.pressButton('auth.signIn.submit.password');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('auth-sign-in-password');

  await app.pressButton('auth.newPassword.signUp.link');
  await app.enterText('auth.fields.newPassword', 'a lantern in the cellar');
  await app.enterText('auth.fields.repeatedPassword', 'a lantern in the cellar');
  await app.captureScreen('auth-new-password');

  await app.pressButton('auth.signIn.submit.code');
  await app.enterText('auth.code.label', '4170');
  await app.captureScreen('auth-code');
  const code = await getEmailedCode(email);
  await app.enterText('auth.code.label', code === '000000' ? '111111' : '000000');
  await expect(page.getByText(t('auth.errors.wrongCode'))).toBeVisible();
  await app.captureScreen('auth-code-wrong');

  await app.enterText('auth.code.label', code);
  await page.getByRole('radio', { name: 'Italiano' }).waitFor();
  await app.captureScreen('auth-language');
});

test('second account', async ({ app, page, t }) => {
  const email = `ben.${randomUUID().slice(0, 4)}@example.com`;
  await app.openSignedInApp();
  await app.openTab('Settings');
  await app.pressButton('auth.signOut.action');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('auth.signOut.action') })
    .click();
  await app.enterText('auth.fields.email', email);
  await app.pressButton('auth.signIn.submit.code');
  await app.enterText('auth.code.label', await getEmailedCode(email));

  await app.enterText('auth.fields.birthYear', '2020');
  await app.captureScreen('auth-birth-year');
  await app.pressButton('auth.ageGate.createAccount');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('auth-birth-year-underage');
});
