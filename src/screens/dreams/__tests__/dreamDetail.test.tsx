import { fireEvent, screen } from '@testing-library/react-native';

import { listMemoryItems } from '@/storage/memoryItemRepository';
import { buildConversation, buildDream, buildMessage } from '@dev/factories';
import { listStoredDreams, renderDreamDetail } from '@tests/support/dreamSteps';
import { pressButton } from '@tests/support/interactions';

it('shows the narrative as plain text', async () => {
  const narrative = '# 3 doors, *none* open';

  await renderDreamDetail({ narrative });

  expect(await screen.findByText(narrative)).toBeOnTheScreen();
});

it('shows the interpretation as Markdown', async () => {
  await renderDreamDetail({ interpretation: 'The **heron** waits.' });

  expect(await screen.findByText('heron')).toBeOnTheScreen();
});

it('deletes the dream and returns to the list', async () => {
  const app = await renderDreamDetail();

  await pressButton('Delete dream');
  await pressButton('Delete');

  expect(await screen.findByText('Record your first dream.')).toBeOnTheScreen();
  expect(await listStoredDreams(app)).toEqual([]);
});

it('asks once after a double tap on Delete dream', async () => {
  await renderDreamDetail();
  const deleteButton = await screen.findByRole('button', { name: 'Delete dream' });

  fireEvent.press(deleteButton);
  fireEvent.press(deleteButton);
  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('creates a memory item whose source is the dream', async () => {
  const { dream, runTransaction } = await renderDreamDetail();

  await pressButton('Remember');
  await pressButton('Save');

  await screen.findByText('Saved to Reflection.');
  const page = await runTransaction((transaction) =>
    listMemoryItems(transaction, { cursor: null }),
  );
  expect(page.items).toMatchObject([
    { text: dream.narrative, sourceType: 'dream', sourceId: dream.id },
  ]);
});

it.each([
  [['Speak with this image: water'], /speak with “water”.*Crying.*Water was rising/s],
  [['kitchen', 'Speak with this image'], /speak with “kitchen”.*Water was rising/s],
  [['Speak about this dream'], /speak about a dream.*Water was rising/s],
])('fills the composer with an opening message after %j', async (buttonNames, openingMessage) => {
  await renderDreamDetail({ associations: { water: 'Crying' }, images: ['kitchen'] });

  for (const name of buttonNames) {
    await pressButton(name);
  }
  await pressButton(/^Mirror/);

  expect(await screen.findByDisplayValue(openingMessage)).toBeOnTheScreen();
});

it('links to a conversation that started from the dream', async () => {
  const dream = buildDream();
  const conversation = buildConversation({ sourceId: dream.id, systemPromptKey: 'dream' });
  const message = buildMessage({ conversationId: conversation.id, body: 'Why are you rising?' });
  await renderDreamDetail(dream, {
    journal: { conversations: [conversation], messages: [message] },
  });

  await pressButton(/^Mirror · /);

  expect(await screen.findByText('Why are you rising?')).toBeOnTheScreen();
});
