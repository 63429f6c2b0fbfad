import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { palettes } from '@/theme/palettes';
import { renderSignedInApp, type SignedInOptions } from '@tests/renderApp';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import { setNetworkConnected } from '@tests/support/deviceState';
import { findFilesContaining } from '@tests/support/encryptedDatabase';
import { enterText, openTab, pressButton, pressControl } from '@tests/support/interactions';
import { renderUnlockedApp } from '@tests/support/lockSteps';
import { buildLanternJournal, buildMessageJournal } from '@tests/support/searchJournal';

const INPUT_LABEL = 'Search your journal';
const PROMPT = /^Find a word, a name or an image/;
const FILLER_BODIES = new Array<string>(299).fill('Another message');

async function searchJournal(query: string) {
  await pressButton('Search');
  await enterText(INPUT_LABEL, query);
}

async function renderSearch(query: string, options: SignedInOptions = {}) {
  await renderSignedInApp({ journal: buildLanternJournal(), ...options });
  await searchJournal(query);
}

/** Returns dependencies that await `onRead` before each page of messages after the first. */
function interceptLaterPages(onRead: () => Promise<void>) {
  const dependencies = createTestDependencies();
  const { openDatabase } = dependencies;
  dependencies.openDatabase = async (fileName) => {
    const connection = await openDatabase(fileName);
    return {
      ...connection,
      async getAllAsync(sql, parameters) {
        if (sql.includes('(createdAt, id) <')) {
          await onRead();
        }
        return connection.getAllAsync(sql, parameters);
      },
    };
  };
  return dependencies;
}

/** Searches 300 messages, and blocks the scan after the first 100 until `releaseScan`. */
async function renderBlockedSearch() {
  let releaseScan = () => {};
  const release = new Promise<void>((resolve) => (releaseScan = resolve));
  const onRead = jest.fn(() => release);
  await renderSearch('lantern', {
    journal: buildMessageJournal(['A lantern', ...FILLER_BODIES]),
    dependencies: interceptLaterPages(onRead),
  });
  await waitFor(() => expect(onRead).toHaveBeenCalled());
  return { onRead, releaseScan };
}

it.each(['Dialogue', 'Dreams', 'Associations', 'Reflection'])(
  'opens from the %s tab',
  async (tab) => {
    await renderSignedInApp();
    await openTab(tab);

    await pressButton('Search');

    expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
  },
);

it('lists an excerpt of each match, newest first', async () => {
  await renderSearch('LANTERN');

  expect(await screen.findAllByRole('button', { name: /lantern/ })).toEqual(
    [
      'Who carries the lantern?',
      'A lantern hung above the stairs.',
      'Perhaps the lantern is your attention.',
      'Keeping a lantern lit',
      'old lantern',
    ].map((name) => screen.getByRole('button', { name })),
  );
});

it('highlights the match', async () => {
  await renderSearch('stairs');

  expect(await screen.findByText('stairs')).toHaveStyle({ color: palettes.light.accent });
});

it('labels a result that the AI wrote', async () => {
  await renderSearch('attention');

  const card = await screen.findByRole('button', { name: /attention/ });
  expect(within(card).getByText('AI')).toBeOnTheScreen();
});

it('narrows the results to the kind of the selected chip', async () => {
  await renderSearch('lantern');

  await pressControl('radio', 'Memory');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
  expect(screen.getByText('Keeping a lantern lit')).toBeOnTheScreen();
});

it('offers to search everything when a chip leaves no results', async () => {
  await renderSearch('stairs');
  await pressControl('radio', 'Memory');

  await pressButton('Search everything');

  expect(await screen.findByText('A lantern hung above the stairs.')).toBeOnTheScreen();
});

it('says so when nothing matches', async () => {
  await renderSearch('%');

  expect(await screen.findByText(/^Nothing matches\./)).toBeOnTheScreen();
});

it('works offline', async () => {
  await renderSignedInApp({ journal: buildLanternJournal() });
  setNetworkConnected(false);

  await searchJournal('lantern');

  expect(await screen.findByText('5 results')).toBeOnTheScreen();
});

it('searches an encrypted journal and leaves no plaintext on disk', async () => {
  const app = await renderUnlockedApp({ isEncrypted: true, journal: buildLanternJournal() });

  await searchJournal('lantern');

  expect(await screen.findByText('5 results')).toBeOnTheScreen();
  expect(findFilesContaining(app.dependencies.databaseDirectory, 'lantern')).toEqual([]);
});

it.each([
  ['dream', /above the stairs/, 'The cellar'],
  ['interpretation', /your attention/, 'Interpretation'],
  ['word', /old lantern/, 'Word test'],
])('opens the screen of a matching %s', async (_kind, excerpt, heading) => {
  await renderSearch('lantern');

  await pressButton(excerpt);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('opens a long conversation at the matching message', async () => {
  await renderSearch('lantern', { journal: buildMessageJournal([...FILLER_BODIES, 'A lantern']) });

  await pressButton(/A lantern/);

  await screen.findByRole('button', { name: 'Conversation options' });
  expect(await screen.findByText('A lantern')).toBeOnTheScreen();
});

it('shows an edit on returning from a result', async () => {
  await renderSearch('lantern');
  await pressButton(/Keeping a lantern lit/);

  await enterText('What to remember', 'Putting the lantern down');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /the lantern down/ })).toBeOnTheScreen();
  expect(screen.queryByText('Keeping a lantern lit')).toBeNull();
});

it('searches further at the end of the list', async () => {
  await renderSearch('another', { journal: buildMessageJournal(FILLER_BODIES) });
  await screen.findByText('100 results so far');

  fireEvent(screen.getAllByText('Another message')[0]!, 'endReached');

  expect(await screen.findByText('200 results so far')).toBeOnTheScreen();
});

it('shows its first results and its progress while it scans', async () => {
  await renderBlockedSearch();

  expect(await screen.findByText('A lantern')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Searching' })).toHaveAccessibilityValue({
    now: 33,
  });
});

it('cancels the scan when the query changes', async () => {
  const { onRead, releaseScan } = await renderBlockedSearch();

  await enterText(INPUT_LABEL, 'another');
  await waitFor(() => expect(screen.queryByText('A lantern')).toBeNull());
  releaseScan();

  expect(await screen.findByText('99 results so far')).toBeOnTheScreen();
  expect(onRead).toHaveBeenCalledTimes(1);
});

it('returns to the prompt when the query is cleared', async () => {
  await renderSearch('lantern');
  await screen.findByText('5 results');

  await pressButton('Clear the search');

  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
});

it('finishes on a retry after a read fails', async () => {
  await renderSearch('lantern', {
    journal: buildMessageJournal([...FILLER_BODIES, 'A lantern']),
    dependencies: interceptLaterPages(jest.fn().mockRejectedValueOnce(new Error('disk I/O error'))),
  });
  await screen.findByText(/^The search could not finish/);

  await pressButton('Retry');

  expect(await screen.findByText('A lantern')).toBeOnTheScreen();
});
