import { UNREADABLE_VALUE } from '@/storage/fieldCodec';
import { buildConversation, buildDream, buildMemoryItem, buildMessage } from '@dev/factories';

import { test } from '../support/fixtures';

test('unreadable entries', async ({ app, page, t }) => {
  const conversation = buildConversation({ title: UNREADABLE_VALUE });
  await app.openSignedInApp({
    journal: {
      conversations: [conversation],
      messages: [buildMessage({ conversationId: conversation.id, body: UNREADABLE_VALUE })],
      dreams: [buildDream({ narrative: UNREADABLE_VALUE }), buildDream()],
      memoryItems: [buildMemoryItem({ text: UNREADABLE_VALUE })],
    },
  });
  const unreadableEntry = page.getByRole('button', { name: t('common.unreadable') });
  await unreadableEntry.waitFor();
  await app.captureScreen('unreadable-conversation-list');
  await unreadableEntry.click();
  await page.getByRole('textbox').waitFor();
  await app.captureScreen('unreadable-message');
  await app.pressButton('common.back');

  await app.openTab('DreamList');
  await page.getByText('The flooded house').waitFor();
  await app.captureScreen('unreadable-dream-list');
  await unreadableEntry.click();
  await page.getByRole('button', { name: t('dreams.deletion.action') }).waitFor();
  await app.captureScreen('unreadable-dream');
  await app.pressButton('common.back');

  await app.openTab('Reflection');
  await page.getByText(t('memory.source.manual')).waitFor();
  await app.captureScreen('unreadable-memory-item');
});
