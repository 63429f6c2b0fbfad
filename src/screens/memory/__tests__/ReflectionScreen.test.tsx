import { screen } from '@testing-library/react-native';

import { buildConversation, buildDream, buildMemoryItem, buildMessage } from '@dev/factories';
import { buildAssociationJournal } from '@tests/support/associationJournal';
import { findFilesContaining } from '@tests/support/encryptedDatabase';
import { openTab, pressButton, pressControl } from '@tests/support/interactions';
import { renderUnlockedApp } from '@tests/support/lockSteps';
import { buildThemes, renderReflection, waitForTextRemoval } from '@tests/support/memorySteps';

const THEME = buildMemoryItem({ text: 'Saying yes' });
const QUESTION = buildMemoryItem({ kind: 'question', text: 'Whose voice is it?' });
const NARRATIVE = buildMemoryItem({ kind: 'narrative', text: 'You keep agreeing.' });

it('shows an empty state without items', async () => {
  await renderReflection();

  expect(screen.getByText('What you choose to remember gathers here.')).toBeOnTheScreen();
});

it('shows each item under the heading of its kind', async () => {
  const expectedTexts = [
    'Themes',
    THEME.text,
    'Open questions',
    QUESTION.text,
    'Narrative',
    NARRATIVE.text,
  ];

  await renderReflection([NARRATIVE, QUESTION, THEME]);

  const texts = screen.getAllByText(/./).map(({ props }) => props.children);
  expect(texts.filter((text) => expectedTexts.includes(text))).toEqual(expectedTexts);
});

it('shows only the five newest of ten years of themes at first', async () => {
  await renderReflection(buildThemes(3650));

  expect(screen.getAllByText(/^Theme \d+$/)).toHaveLength(5);
  expect(screen.getByText('Theme 3649')).toBeOnTheScreen();
});

it('loads older items on Show more', async () => {
  await renderReflection(buildThemes(7));

  await pressButton('Show more: Themes');

  expect(await screen.findByText('Theme 0')).toBeOnTheScreen();
});

it('lets an unreadable item be deleted, but not edited', async () => {
  const { runTransaction } = await renderUnlockedApp({
    isEncrypted: true,
    journal: { memoryItems: [THEME] },
  });
  await runTransaction(({ connection }) =>
    connection.execAsync("UPDATE memoryItems SET text = 'x'"),
  );

  await openTab('Reflection');

  expect(
    await screen.findByRole('button', { name: /^Delete: This entry is damaged/ }),
  ).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});

it('marks as shared exactly the items that a request holds', async () => {
  const oldQuestion = { ...QUESTION, updatedAt: '2015-01-01T00:00:00.000Z' };

  const { listSharedTexts } = await renderReflection([...buildThemes(15), oldQuestion]);

  const marks = screen.getAllByText(/^(Shared with the voices|Not shared)$/);
  expect(marks.map(({ props }) => props.children)).toEqual([
    ...Array(5).fill('Shared with the voices'),
    'Not shared',
  ]);
  expect(await listSharedTexts()).not.toContain(QUESTION.text);
});

it('expands a long item', async () => {
  await renderReflection([buildMemoryItem({ text: `${'word '.repeat(60)}ending` })]);

  await pressButton('Read all');

  expect(screen.getByText(/ending$/)).toBeOnTheScreen();
});

describe('the source link', () => {
  const sourceId = crypto.randomUUID();
  const dreamJournal = { dreams: [buildDream({ id: sourceId })] };
  const conversationJournal = {
    conversations: [buildConversation({ id: sourceId })],
    messages: [buildMessage({ conversationId: sourceId, body: 'I said yes again' })],
  };

  it.each([
    ['conversation', 'From a conversation', conversationJournal, 'I said yes again'],
    ['dream', 'From a dream', dreamJournal, 'The flooded house'],
    [
      'association',
      'From a word test',
      buildAssociationJournal({ id: sourceId }),
      'All your answers',
    ],
  ] as const)('opens the %s', async (sourceType, label, journal, expectedText) => {
    await renderReflection([buildMemoryItem({ sourceType, sourceId })], { journal });

    await pressButton(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('deleting a theme', () => {
  it('deletes the narrative too by default', async () => {
    const { readJournal } = await renderReflection([THEME, QUESTION, NARRATIVE]);

    await pressButton('Delete: Saying yes');
    await pressButton('Delete');

    await waitForTextRemoval(THEME.text);
    expect((await readJournal()).memoryItems).toMatchObject([QUESTION]);
  });

  it('withholds a narrative that is kept', async () => {
    const { listSharedTexts } = await renderReflection([THEME, QUESTION, NARRATIVE]);

    await pressButton('Delete: Saying yes');
    await pressControl('checkbox', 'Also delete the narrative');
    await pressButton('Delete');

    expect(await screen.findByText(/^It may mention something you deleted/)).toBeOnTheScreen();
    expect(await listSharedTexts()).toEqual([QUESTION.text]);
  });

  it('leaves no copy of its text on disk', async () => {
    const { dependencies } = await renderReflection([THEME]);

    await pressButton('Delete: Saying yes');
    await pressButton('Delete');

    await waitForTextRemoval(THEME.text);
    expect(findFilesContaining(dependencies.databaseDirectory, THEME.text)).toEqual([]);
  });
});

describe('with memory turned off', () => {
  async function renderAndDisableMemory() {
    const app = await renderReflection([THEME]);
    await pressControl('switch', 'Memory');
    await screen.findByRole('switch', { checked: false });
    return app;
  }

  it('shares nothing', async () => {
    const { listSharedTexts } = await renderAndDisableMemory();

    expect(screen.getByText('Not shared')).toBeOnTheScreen();
    expect(await listSharedTexts()).toEqual([]);
  });

  it('offers nothing that saves or sends', async () => {
    await renderAndDisableMemory();

    expect(screen.queryByRole('button', { name: /^(Add|Edit: |Write it with AI)/ })).toBeNull();
  });

  it('still lets the user read and delete an item', async () => {
    await renderAndDisableMemory();

    expect(screen.getByText(THEME.text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete: Saying yes' })).toBeEnabled();
  });
});
