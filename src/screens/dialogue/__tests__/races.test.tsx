import { screen } from '@testing-library/react-native';

import { JournalDatabase } from '@/storage/JournalDatabase';
import {
  CLOSING_LINE,
  renderConversation,
  selectMenuAction,
  sendMessage,
  switchPersona,
  waitForReplies,
} from '@tests/support/dialogue';
import { enterText } from '@tests/support/interactions';

const runTransaction = jest.spyOn(JournalDatabase.prototype, 'runTransaction');

/** Runs `performActions` while the app's transactions wait, as they do behind a slow one. */
async function runWhileDatabaseIsBusy(performActions: () => Promise<void>) {
  const database = runTransaction.mock.contexts.at(-1) as JournalDatabase;
  await database.runTransaction(performActions);
}

it.each(['mirror', 'wise'] as const)(
  'sends to the new persona while a switch from %s is still being stored',
  async (personaId) => {
    const { requests } = await renderConversation({ conversation: { personaId } });

    await runWhileDatabaseIsBusy(async () => {
      await switchPersona('Shadow');
      await sendMessage('I said yes again');
    });
    await waitForReplies();

    expect(requests).toMatchObject([{ personaId: 'shadow' }]);
  },
);

it('keeps a message as the draft while the end is still being stored', async () => {
  const { sockets } = await renderConversation();

  await runWhileDatabaseIsBusy(async () => {
    await selectMenuAction('End conversation');
    await sendMessage('One more thing');
  });
  await screen.findByText(CLOSING_LINE);

  expect(await screen.findByText('Your unsent draft')).toBeOnTheScreen();
  expect(sockets).toEqual([]);
});

it('keeps text that is typed while the message is still being stored', async () => {
  await renderConversation();

  await runWhileDatabaseIsBusy(async () => {
    await sendMessage('I said yes again');
    await enterText('Message', 'I said yes again And then');
  });
  await waitForReplies();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And then');
});
