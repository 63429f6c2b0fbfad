import { screen, within } from '@testing-library/react-native';
import { Line, Rect } from 'react-native-svg';

import { buildConversation, buildMessage } from '@dev/factories';
import { buildAssociationJournal } from '@tests/support/associationJournal';
import { openResult, renderHistory, renderResult } from '@tests/support/associationSteps';
import { waitForReplies } from '@tests/support/dialogue';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, pressButton } from '@tests/support/interactions';
import { SAVED_MESSAGE } from '@tests/support/memorySteps';

const SESSION = { id: crypto.randomUUID(), answers: { 2: { response: 'deep', latencyMs: 6000 } } };
const SUMMARY = 'In the word test I paused at “water”, then answered “deep”.';
const NOTE_LABEL = 'Your note on “water”';

async function enterNote(text: string) {
  await pressButton('Write a note: water');
  await enterText(NOTE_LABEL, text);
}

it('draws 20 bars, and only the slow one crosses the threshold', async () => {
  await renderResult(SESSION);

  const chart = within(screen.getByRole('img', { name: /^Bar chart/ }));
  const thresholdY = chart.UNSAFE_getByType(Line).props.y1;
  const crossings = chart.UNSAFE_getAllByType(Rect).map((bar) => bar.props.y < thresholdY);
  expect(crossings).toEqual(Array.from({ length: 20 }, (_, index) => index === 2));
});

it.each([
  ['Slow: a marked pause', { latencyMs: 2800 }],
  ['Slow: a slight pause', { latencyMs: 2600 }],
  ['Repeated the word', { response: 'Water' }],
  ['No answer', { response: '' }],
])('gives the reason "%s"', async (expectedReason, answer) => {
  await renderResult({ answers: { 2: answer } });

  expect(screen.getByRole('heading', { name: 'water' })).toBeOnTheScreen();
  expect(screen.getAllByText(expectedReason)[0]).toBeOnTheScreen();
});

it('says so when no word is flagged', async () => {
  await renderResult({});

  expect(screen.getByRole('heading', { name: 'No word stood out' })).toBeOnTheScreen();
});

it('states no threshold when every answer is empty', async () => {
  await renderResult({ answers: Array(20).fill({ response: '' }) });

  expect(screen.queryByText(/was slow for you/)).toBeNull();
});

it('saves a note and leaves no draft', async () => {
  const { readJournal } = await renderResult(SESSION);
  await enterNote('The lake behind our house');

  await pressButton('Save');

  expect(await screen.findByText('The lake behind our house')).toBeOnTheScreen();
  expect((await readJournal()).drafts).toEqual([]);
});

it('restores an unsaved note', async () => {
  await renderResult(SESSION);
  await enterNote('The lake');

  await pressButton('Back');
  await openResult();

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('The lake');
});

it('asks before Cancel discards a typed note', async () => {
  await renderResult(SESSION);
  await enterNote('The lake');

  await pressButton('Cancel');
  await pressButton('Keep writing');

  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('The lake');
});

it('keeps a note in the editor when the write fails', async () => {
  await failTableWrites(await renderResult(SESSION), 'UPDATE', 'associationItems');
  await enterNote('The lake');

  await pressButton('Save');

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('The lake');
});

it('refuses a note over 2,000 characters', async () => {
  await renderResult(SESSION);

  await enterNote('a'.repeat(2001));

  expect(screen.getByRole('alert')).toHaveTextContent(/Shorten this to 2,000/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('remembers a flagged word with its session as the source', async () => {
  const { readJournal } = await renderResult(SESSION);

  await pressButton('Remember: water');
  await pressButton('Save');

  await screen.findByText(SAVED_MESSAGE);
  expect((await readJournal()).memoryItems).toMatchObject([
    { text: SUMMARY, sourceType: 'association', sourceId: SESSION.id },
  ]);
});

it('starts a conversation about a flagged word', async () => {
  const { readJournal } = await renderResult(SESSION);

  await pressButton('Talk about it: water');
  await pressButton(/^Mirror\./);
  await screen.findByDisplayValue(SUMMARY);
  await pressButton('Send');

  await waitForReplies();
  expect((await readJournal()).conversations).toMatchObject([
    { systemPromptKey: 'associationTest', sourceId: SESSION.id },
  ]);
});

it('links to a conversation that started from the test', async () => {
  const conversation = buildConversation({ personaId: 'mirror', sourceId: SESSION.id });
  const message = buildMessage({ conversationId: conversation.id, body: 'The lake again' });
  await renderHistory({
    journal: {
      ...buildAssociationJournal(SESSION),
      conversations: [conversation],
      messages: [message],
    },
  });
  await openResult();

  await pressButton(/^Mirror · /);

  expect(await screen.findByText(message.body)).toBeOnTheScreen();
});

it('returns to the history after the test is deleted', async () => {
  await renderResult(SESSION);

  await pressButton('Delete test');
  await pressButton('Delete');

  expect(await screen.findByText(/^Twenty words/)).toBeOnTheScreen();
});
