import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import type { JournalContents } from '@dev/insertJournalContents';
import { pressAndroidBack } from '@tests/support/deviceState';
import { renderConversation } from '@tests/support/dialogue';
import { readJournalContents } from '@tests/support/encryptedDatabase';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, pressButton, pressControl } from '@tests/support/interactions';
import { MEMORY_TEXT_LABEL, SAVED_MESSAGE } from '@tests/support/memorySteps';

async function openComposer({
  body = 'I said yes again',
  ...journal
}: Partial<JournalContents> & { body?: string } = {}) {
  const app = await renderConversation({ messages: [{ body }], journal });
  await pressButton('Remember');
  return {
    ...app,
    listStoredItems: async () => (await app.runTransaction(readJournalContents)).memoryItems,
  };
}

it('stores the edited text with the chosen kind and its source', async () => {
  const { conversation, listStoredItems } = await openComposer();

  await enterText(MEMORY_TEXT_LABEL, ' Why do I say yes? ');
  await pressControl('radio', 'Open question');
  await pressButton('Save');

  await screen.findByText(SAVED_MESSAGE);
  expect(await listStoredItems()).toMatchObject([
    {
      kind: 'question',
      text: 'Why do I say yes?',
      sourceType: 'conversation',
      sourceId: conversation.id,
    },
  ]);
});

it.each([
  ['user', false],
  ['persona', true],
] as const)('stores a %s message with isAiGenerated %s', async (role, isAiGenerated) => {
  const { runTransaction } = await renderConversation({ messages: [{ role }] });

  await pressButton('Remember');
  await pressButton('Save');

  await screen.findByText(SAVED_MESSAGE);
  expect((await runTransaction(readJournalContents)).memoryItems).toMatchObject([
    { isAiGenerated },
  ]);
});

it('confirms with a haptic', async () => {
  await openComposer();

  await pressButton('Save');

  await screen.findByText(SAVED_MESSAGE);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('stores one item after a double tap', async () => {
  const { listStoredItems } = await openComposer();
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText(SAVED_MESSAGE);
  expect(await listStoredItems()).toHaveLength(1);
});

it('shortens an over-long source and says so', async () => {
  await openComposer({ body: 'word '.repeat(500) });

  expect(await screen.findByText(/^Only the beginning fits/)).toBeOnTheScreen();
  expect(screen.getByLabelText(MEMORY_TEXT_LABEL).props.value).toHaveLength(2000);
});

it('asks before closing with edited text', async () => {
  await openComposer();
  await enterText(MEMORY_TEXT_LABEL, 'Saying yes');

  pressAndroidBack();
  await pressButton('Keep writing');

  expect(await screen.findByLabelText(MEMORY_TEXT_LABEL)).toHaveDisplayValue('Saying yes');
});

it('keeps the text when the write fails', async () => {
  await failTableWrites(await openComposer(), 'INSERT', 'memoryItems');
  await enterText(MEMORY_TEXT_LABEL, 'Saying yes');

  await pressButton('Save');

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(MEMORY_TEXT_LABEL)).toHaveDisplayValue('Saying yes');
});

it('offers no editor while memory is off', async () => {
  await openComposer({ settings: { memoryEnabled: false } });

  expect(await screen.findByRole('heading', { name: 'Memory is off' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(MEMORY_TEXT_LABEL, { includeHiddenElements: true })).toBeNull();
});

it('continues once the user turns memory on', async () => {
  await openComposer({ settings: { memoryEnabled: false } });

  await pressButton('Turn memory on');

  expect(await screen.findByLabelText(MEMORY_TEXT_LABEL)).toHaveDisplayValue('I said yes again');
});
