import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { ANSWERED_MESSAGES, renderConversationList } from '@tests/support/dialogue';
import { readJournalContents } from '@tests/support/encryptedDatabase';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, pressButton } from '@tests/support/interactions';
import { MEMORY_TEXT_LABEL } from '@tests/support/memorySteps';

const QUESTION = 'What do I really mean when I say “again”?';

async function renderSuggestions(messages = ANSWERED_MESSAGES) {
  const app = await renderConversationList({ messages });
  await pressButton('End and reflect');
  await screen.findByRole('heading', { name: 'Worth keeping?' });
  return {
    ...app,
    listStoredItems: async () => (await app.runTransaction(readJournalContents)).memoryItems,
  };
}

it('stores nothing before a candidate is accepted', async () => {
  const { listStoredItems } = await renderSuggestions();

  await screen.findByText(QUESTION);

  expect(await listStoredItems()).toEqual([]);
});

it('stores only the accepted candidate, with its source', async () => {
  const { conversation, listStoredItems } = await renderSuggestions();

  await pressButton(`Accept: ${QUESTION}`);

  await screen.findByText('Remembered');
  expect(await listStoredItems()).toMatchObject([
    { kind: 'question', text: QUESTION, sourceType: 'conversation', sourceId: conversation.id },
  ]);
});

it('stores a candidate as the user edited it', async () => {
  const { listStoredItems } = await renderSuggestions();

  await pressButton(`Edit: ${QUESTION}`);
  await enterText(MEMORY_TEXT_LABEL, 'Why again?');
  await pressButton('Save');

  await screen.findByText('Remembered');
  expect(await listStoredItems()).toMatchObject([{ kind: 'question', text: 'Why again?' }]);
});

it('removes a dismissed candidate', async () => {
  await renderSuggestions();

  await pressButton(`Dismiss: ${QUESTION}`);

  expect(screen.queryByText(QUESTION)).toBeNull();
});

describe('after a dismissal has moved the next candidate up', () => {
  function dismissFirstCandidate() {
    fireEvent.press(screen.getAllByRole('button', { name: /^Dismiss: / })[0]!);
  }

  beforeEach(async () => {
    await renderSuggestions();
    await screen.findByText(QUESTION);
    dismissFirstCandidate();
  });

  it('ignores the second half of a double tap', () => {
    dismissFirstCandidate();

    expect(screen.getAllByRole('button', { name: /^Accept: / })).toHaveLength(2);
  });

  it('accepts a later tap', async () => {
    await waitFor(() => {
      dismissFirstCandidate();

      expect(screen.getAllByRole('button', { name: /^Accept: / }).length).toBe(1);
    });
  });
});

it('stores one item after a double tap on Accept', async () => {
  const { listStoredItems } = await renderSuggestions();
  const acceptButton = await screen.findByRole('button', { name: `Accept: ${QUESTION}` });

  fireEvent.press(acceptButton);
  fireEvent.press(acceptButton);

  await screen.findByText('Remembered');
  expect(await listStoredItems()).toHaveLength(1);
});

it('labels each candidate as AI text', async () => {
  await renderSuggestions();

  expect(await screen.findAllByText('AI')).toHaveLength(3);
});

it('reports a candidate', async () => {
  await renderSuggestions();

  await pressButton(`Report: ${QUESTION}`);
  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Report sent. Thank you.');
});

it('still offers a candidate that could not be stored', async () => {
  await failTableWrites(await renderSuggestions(), 'INSERT', 'memoryItems');

  await pressButton(`Accept: ${QUESTION}`);

  await screen.findByText(DISK_FULL_MESSAGE);
  expect(screen.getByRole('button', { name: `Accept: ${QUESTION}` })).toBeEnabled();
});

it('retries after the provider fails', async () => {
  await renderSuggestions([...ANSWERED_MESSAGES, { body: `#failonce ${crypto.randomUUID()}` }]);

  await pressButton('Retry');

  expect(await screen.findAllByRole('button', { name: /^Accept: / })).toHaveLength(3);
});

it('says so when there are no candidates', async () => {
  jest
    .spyOn(ApiClient.prototype, 'suggestMemoryItems')
    .mockResolvedValueOnce({ themes: [], questions: [] });

  await renderSuggestions();

  expect(await screen.findByText(/^Nothing new to suggest/)).toBeOnTheScreen();
});

it('explains the fair-use limit in place of the Paywall', async () => {
  jest
    .spyOn(ApiClient.prototype, 'suggestMemoryItems')
    .mockRejectedValueOnce(new ApiError('fair_use_limit_reached', { status: 402 }));

  await renderSuggestions();

  expect(await screen.findByText(/^That is all the suggestions for today/)).toBeOnTheScreen();
});
