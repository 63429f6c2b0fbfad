import { buildConversation, buildMemoryItem, buildMessage } from '@dev/factories';
import { getProviderRequests } from '@tests/support/devApi';

import { expect, test } from '../support/fixtures';

const KEPT_QUESTION = 'What do I really mean when I say “again”?';
const DELETED_THEME = 'Wanting to be seen, and stepping back when I am';

test('sends only the accepted suggestion that was not deleted', async ({ app, page, t }) => {
  const conversation = buildConversation();
  const messages = [
    buildMessage({ conversationId: conversation.id, body: 'I said yes again' }),
    buildMessage({ conversationId: conversation.id, role: 'persona', personaId: 'mirror' }),
  ];
  await app.openSignedInApp({ journal: { conversations: [conversation], messages } });
  await app.pressButton('dialogue.list.endAndReflect');
  await app.pressButton('memory.suggestions.acceptItem', { text: DELETED_THEME });
  await app.pressButton('memory.suggestions.acceptItem', { text: KEPT_QUESTION });
  await app.pressButton('common.done');

  await app.openTab('Reflection');
  await app.pressButton('memory.item.delete', { text: DELETED_THEME });
  await app.pressButton('common.delete');
  await expect(page.getByText(t('memory.item.shared'))).toHaveCount(1);

  const message = crypto.randomUUID();
  await app.openTab('DialogueList');
  await app.pressButton('dialogue.newConversation');
  await page.getByRole('button', { name: t('personas.mirror.description') }).click();
  await app.enterText('dialogue.composer.label', message);
  await app.pressButton('dialogue.composer.send');

  await expect
    .poll(() => getProviderRequests(message))
    .toEqual([expect.stringContaining(KEPT_QUESTION)]);
  expect((await getProviderRequests(message))[0]).not.toContain(DELETED_THEME);
});

test('keeps a narrative across reloads, before and after it is accepted', async ({
  app,
  page,
  t,
}) => {
  await app.openSignedInApp({ journal: { memoryItems: [buildMemoryItem()] } });
  await app.openTab('Reflection');

  await app.pressButton('memory.narrative.write');
  await expect(page.getByText(t('memory.narrative.proposalTitle'))).toBeVisible();
  await page.reload();
  await app.openTab('Reflection');
  await app.pressButton('memory.narrative.accept');
  await expect(page.getByText(t('memory.saved'))).toBeVisible();
  await page.reload();
  await app.openTab('Reflection');

  await expect(page.getByText(/^You have been listening/)).toBeVisible();
});
