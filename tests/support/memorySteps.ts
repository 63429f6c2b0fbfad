import { screen, waitFor } from '@testing-library/react-native';

import { loadSharedMemoryItems } from '@/features/memory/loadSharedMemoryItems';
import type { MemoryItem } from '@/types/entities';
import { buildMemoryItem } from '@dev/factories';

import { renderSignedInApp, type SignedInOptions } from '../renderApp';
import { readJournalContents } from './encryptedDatabase';
import { openTab, pressButton } from './interactions';

export const MEMORY_TEXT_LABEL = 'What to remember';
export const SAVED_MESSAGE = 'Saved to Reflection.';
export const PROPOSAL_TITLE = 'Does this ring true?';

/** Builds `Theme 0`, `Theme 1` and so on, each a day newer than the one before. */
export function buildThemes(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildMemoryItem({
      text: `Theme ${index}`,
      updatedAt: new Date(Date.UTC(2016, 0, index + 1)).toISOString(),
    }),
  );
}

export async function renderReflection(
  memoryItems: MemoryItem[] = [],
  options: SignedInOptions = {},
) {
  const app = await renderSignedInApp({ ...options, journal: { memoryItems, ...options.journal } });
  await openTab('Reflection');
  await screen.findByRole('switch', { name: 'Memory' });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  return {
    ...app,
    readJournal: () => app.runTransaction(readJournalContents),
    listSharedTexts: async () =>
      (await app.runTransaction(loadSharedMemoryItems)).map(({ text }) => text),
  };
}

export async function requestProposal() {
  await pressButton(/^(Write it with AI|Refresh the narrative)$/);
  await screen.findByText(PROPOSAL_TITLE);
}

export async function acceptProposal() {
  await pressButton('Accept this narrative');
  await screen.findByText(SAVED_MESSAGE);
}

export function waitForTextRemoval(text: string | RegExp) {
  return waitFor(() =>
    expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0),
  );
}
