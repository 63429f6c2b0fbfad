import { randomUUID } from 'node:crypto';

import { getEmailedCode } from '@tests/support/devApi';

import { expect, test } from '../support/fixtures';

const MESSAGE = 'I keep postponing the call';
const MIRROR_REPLY = /which one carries the most weight\?/;

test('a new user signs up, talks with the Mirror and finds it after a reload', async ({
  app,
  page,
  t,
}) => {
  const email = `${randomUUID()}@example.com`;
  await app.openApp();
  await app.pressButton('auth.welcome.begin');
  await app.enterText('auth.fields.birthYear', '1990');
  await app.pressButton('common.continue');
  await app.enterText('auth.fields.email', email);
  await app.pressButton('auth.signIn.submit.code');
  await app.enterText('auth.code.label', await getEmailedCode(email));
  await app.pressButton('common.continue');

  await app.pressButton('dialogue.newConversation');
  await page.getByRole('button', { name: t('personas.mirror.name') }).click();
  await app.enterText('dialogue.composer.label', MESSAGE);
  await app.pressButton('dialogue.composer.send');
  await app.pressButton('auth.consent.agree');
  // A reply gets its Report button once it is complete and stored.
  await page.getByRole('button', { name: t('safety.report.action') }).waitFor();

  await page.reload();
  await page.getByRole('button', { name: MESSAGE }).click();

  await expect(page.getByText(MIRROR_REPLY)).toBeVisible();
});
