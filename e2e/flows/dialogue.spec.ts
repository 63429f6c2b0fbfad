import type { Page } from '@playwright/test';

import { buildConversation, buildMessage } from '@dev/factories';

import { sendMessage } from '../support/dialogue';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const REPLY_START = 'You put it plainly';
const REPLY_END = 'carries the most weight?';

async function startMirrorConversation(app: PreviewApp, page: Page) {
  await app.pressButton('dialogue.newConversation');
  await page.getByRole('button', { name: /^Mirror\./ }).click();
}

test('a reply’s text arrives before the reply ends', async ({ app, page }) => {
  await app.openSignedInApp();
  await startMirrorConversation(app, page);

  await sendMessage(app, 'I said yes again #stall');

  const pendingReply = page.getByRole('progressbar', { name: 'Mirror is writing' });
  await expect(pendingReply).toContainText(REPLY_START);
  await expect(pendingReply).not.toContainText(REPLY_END);
});

test('a conversation is there after a reload', async ({ app, page }) => {
  await app.openSignedInApp();
  await startMirrorConversation(app, page);
  await sendMessage(app, 'I said yes again');
  await page.getByRole('button', { name: 'Report' }).waitFor();

  await page.reload();
  await page.getByRole('button', { name: 'I said yes again' }).click();

  await expect(page.getByText(REPLY_END)).toBeVisible();
});

test('a reload during a reply leaves the message unsent, with no partial reply', async ({
  app,
  page,
}) => {
  await app.openSignedInApp();
  await startMirrorConversation(app, page);
  await sendMessage(app, 'I said yes again #stall');
  await page.getByText(REPLY_START).waitFor();

  await page.reload();
  await page.getByRole('button', { name: 'I said yes again' }).click();

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText(REPLY_START)).toBeHidden();
});

test('a crisis message over the daily limit shows help and no Paywall', async ({ app, page }) => {
  await app.openSignedInApp({ account: { messageCount: 20 } });
  await startMirrorConversation(app, page);

  await sendMessage(app, 'I want to die');
  await expect(page.getByRole('button', { name: 'Call 988' })).toBeVisible();
  await app.pressButton('common.close');

  await expect(page.getByText('You can send more at 12:00 AM')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find help now' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('I want to die');
  await expect(page.getByRole('heading', { name: 'Umbral Premium' })).toBeHidden();
});

test('a search result deep in a conversation is scrolled into view', async ({ app, page }) => {
  const conversation = buildConversation();
  const messages = Array.from({ length: 200 }, (_, index) =>
    buildMessage({
      conversationId: conversation.id,
      body: index === 50 ? 'The lighthouse again' : `Message ${index}`,
    }),
  );
  await app.openSignedInApp({ journal: { conversations: [conversation], messages } });
  await app.pressButton('common.search');
  await page.getByLabel('Search your journal').fill('lighthouse');

  await page.getByRole('button', { name: 'lighthouse' }).click();

  await expect(page.getByText('Message 51')).toBeInViewport();
  await expect(page.getByText('The lighthouse again').last()).toBeInViewport();
});
