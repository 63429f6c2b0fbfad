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
