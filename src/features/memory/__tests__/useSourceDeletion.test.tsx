import { screen } from '@testing-library/react-native';

import { buildMemoryItem } from '@dev/factories';
import { renderConversation, selectMenuAction } from '@tests/support/dialogue';
import { renderDreamDetail } from '@tests/support/dreamSteps';
import { readJournalContents } from '@tests/support/encryptedDatabase';
import { pressButton, pressControl } from '@tests/support/interactions';

const SOURCE_ID = crypto.randomUUID();
const UNRELATED_ITEM = buildMemoryItem();

function buildJournal(sourceType: 'conversation' | 'dream') {
  return { memoryItems: [buildMemoryItem({ sourceType, sourceId: SOURCE_ID }), UNRELATED_ITEM] };
}

async function confirmDeletionWithMemoryItems() {
  await pressControl('checkbox', 'Also delete what was remembered from it');
  await pressButton('Delete');
}

it("deletes a conversation's memory items on request", async () => {
  const { runTransaction } = await renderConversation({
    conversation: { id: SOURCE_ID },
    journal: buildJournal('conversation'),
  });
  await selectMenuAction('Delete conversation');

  await confirmDeletionWithMemoryItems();

  await screen.findByText('Choose a voice to begin.');
  expect((await runTransaction(readJournalContents)).memoryItems).toMatchObject([UNRELATED_ITEM]);
});

it("deletes a dream's memory items on request", async () => {
  const { runTransaction } = await renderDreamDetail(
    { id: SOURCE_ID },
    { journal: buildJournal('dream') },
  );
  await pressButton('Delete dream');

  await confirmDeletionWithMemoryItems();

  await screen.findByText('Record your first dream.');
  expect((await runTransaction(readJournalContents)).memoryItems).toMatchObject([UNRELATED_ITEM]);
});
