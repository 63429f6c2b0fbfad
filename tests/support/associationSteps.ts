import { screen, waitFor } from '@testing-library/react-native';

import { renderSignedInApp, type SignedInOptions } from '../renderApp';
import { buildAssociationJournal, type SessionOptions } from './associationJournal';
import { advanceClock, freezeClock } from './clock';
import { readJournalContents } from './encryptedDatabase';
import { enterText, openTab, pressButton } from './interactions';

export async function renderHistory(options?: SignedInOptions) {
  const app = await renderSignedInApp(options);
  await openTab('Associations');
  return { ...app, readJournal: () => app.runTransaction(readJournalContents) };
}

export async function openResult() {
  await pressButton(/stood out/);
  await screen.findByText('All your answers');
}

export async function renderResult(session: SessionOptions) {
  const app = await renderHistory({ journal: buildAssociationJournal(session) });
  await openResult();
  return app;
}

export async function answerPracticeWord() {
  await screen.findByText('Practice word, not timed');
  await pressButton('Next');
  await screen.findByText(/^Word \d+ of 20$/);
}

/** Starts a new test on a frozen clock, and stops at its first timed word. */
export async function startWordTest(options?: SignedInOptions) {
  const app = await renderHistory(options);
  freezeClock();
  await pressButton('New test');
  await pressButton('Begin');
  await answerPracticeWord();
  return app;
}

export async function answerWord(response: string, latencyMs = 1500) {
  const positionText: string = screen.getByText(/^Word \d+ of 20$/).props.children;
  await enterText('Your word', response);
  advanceClock(latencyMs);
  await pressButton('Next');
  await waitFor(() => expect(screen.queryAllByText(positionText).length).toBe(0));
}
