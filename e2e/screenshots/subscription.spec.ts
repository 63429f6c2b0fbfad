import { buildDream } from '@dev/factories';

import { sendMessage } from '../support/dialogue';
import { expect, test } from '../support/fixtures';

test('paywall', async ({ app, page, t }) => {
  await app.openSignedInApp({ account: { messageCount: 6, interpretationCount: 2 } });
  await app.openTab('Settings');
  await app.pressButton('subscription.plan.free');
  await expect(page.getByText('$7.99')).toBeVisible();
  await app.captureScreen('paywall');

  await page.getByText(t('subscription.renewalTerms')).scrollIntoViewIfNeeded();
  await app.captureScreen('paywall-terms');

  await app.pressButton('subscription.restore');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('paywall-nothing-to-restore');

  await app.pressButton('common.close');
  await app.pressButton('subscription.subscribe');
  await expect(page.getByText(t('subscription.plan.unlimited'), { exact: true })).toBeVisible();
  await app.captureScreen('plan-premium');
});

test('paywall for a locked persona', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.pressButton('dialogue.newConversation');
  await page.getByText(t('personas.wise.description')).click();
  await page.getByText('$7.99').waitFor();
  await app.captureScreen('paywall-persona');
});

for (const [reason, messageCount, text] of [
  ['message-limit', 20, 'I said yes again.'],
  ['message-length', 0, 'I said yes again. '.repeat(60)],
] as const) {
  test(`paywall for a message: ${reason}`, async ({ app, page, t }) => {
    await app.openSignedInApp({ account: { messageCount } });
    await app.pressButton('dialogue.newConversation');
    await page.getByText(t('personas.mirror.description')).click();
    await sendMessage(app, text);
    await page.getByText('$7.99').waitFor();
    await app.captureScreen(`paywall-${reason}`);
  });
}

test('paywall for a fourth interpretation', async ({ app, page }) => {
  const dream = buildDream();
  await app.openSignedInApp({ account: { interpretationCount: 3 }, journal: { dreams: [dream] } });
  await app.openTab('DreamList');
  await page.getByRole('button', { name: dream.title }).click();
  await app.pressButton('dreams.interpretation.start');
  await page.getByText('$7.99').waitFor();
  await app.captureScreen('paywall-interpretation-limit');
});

test('paywall without the store', async ({ app, page, context, t }) => {
  await app.openSignedInApp();
  await page.evaluate(() => {
    previewDependencies.billing.isAvailable = false;
  });
  await app.openTab('Settings');
  await app.pressButton('subscription.plan.free');
  await expect(page.getByText(t('subscription.storeUnavailable'))).toBeVisible();
  await app.captureScreen('paywall-store-unavailable');

  await context.setOffline(true);
  await expect(page.getByText(t('errors.needsConnection'))).toBeVisible();
  await app.captureScreen('paywall-offline');
});
