import { expect, test } from '../support/fixtures';

const DRAFT = 'I cannot decide whether to move.';

test('goes from the daily limit to a premium persona, and then through expiry', async ({
  app,
  page,
  t,
}) => {
  const composer = page.getByRole('textbox', { name: t('dialogue.composer.label') });
  const replies = page.getByRole('button', { name: t('safety.report.action') });

  await test.step('the limit opens the Paywall', async () => {
    await app.openSignedInApp({ account: { messageCount: 20 } });
    await app.pressButton('dialogue.newConversation');
    await page.getByText(t('personas.mirror.description')).click();
    await composer.fill(DRAFT);
    await app.pressButton('dialogue.composer.send');
    await expect(page.getByText(t('subscription.reasons.messageLimit.title'))).toBeVisible();
  });

  await test.step('subscribing returns to the draft', async () => {
    await app.pressButton('subscription.subscribe');
    await expect(composer).toHaveValue(DRAFT);
  });

  await test.step('a premium persona replies', async () => {
    await app.pressButton('dialogue.switch.chipLabel', { persona: t('personas.mirror.name') });
    await page.getByText(t('personas.wise.description')).click();
    await page
      .getByLabel(t('dialogue.switch.chipLabel', { persona: t('personas.wise.name') }))
      .waitFor();
    await app.pressButton('dialogue.composer.send');
    await expect(replies).toHaveCount(1);
  });

  await test.step('expiry locks the persona and leaves the conversation readable', async () => {
    await page.evaluate(() => previewDependencies.billing.expireSubscription());
    await page.reload();
    await page.getByRole('button', { name: DRAFT }).click();
    await expect(page.getByText(t('dialogue.restriction.personaLocked'))).toBeVisible();
    await expect(replies).toHaveCount(1);
  });
});

test('continues with a free persona after expiry', async ({ app, page, t }) => {
  await app.openSignedInApp({ account: { entitlement: 'premium' } });
  await app.pressButton('dialogue.newConversation');
  await page.getByText(t('personas.wise.description')).click();
  await app.enterText('dialogue.composer.label', DRAFT);
  await page.evaluate(() => previewDependencies.billing.expireSubscription());
  await page.getByText(t('dialogue.restriction.personaLocked')).waitFor();

  await app.pressButton('dialogue.switch.chipLabel', { persona: t('personas.wise.name') });
  await page.getByText(t('personas.shadow.description')).click();
  await page
    .getByLabel(t('dialogue.switch.chipLabel', { persona: t('personas.shadow.name') }))
    .waitFor();
  await app.pressButton('dialogue.composer.send');

  await expect(page.getByRole('button', { name: t('safety.report.action') })).toBeVisible();
});
