import { screen } from '@testing-library/react-native';

import { buildMemoryItem } from '@dev/factories';
import { buildAssociationJournal } from '@tests/support/associationJournal';
import { renderHistory } from '@tests/support/associationSteps';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { pressButton, pressControl } from '@tests/support/interactions';

const EMPTY_ANSWER = { response: '' };
const EARLIER_INSTANT = '2026-01-10T09:00:00.000Z';

it('lists tests newest first, with their flagged words', async () => {
  await renderHistory({
    journal: buildAssociationJournal(
      { startedAt: EARLIER_INSTANT },
      { answers: { 2: EMPTY_ANSWER, 4: EMPTY_ANSWER } },
    ),
  });

  const [newerCard, olderCard] = await screen.findAllByRole('button', { name: /stood out/ });
  expect(newerCard).toHaveTextContent(/water.*dead/);
  expect(olderCard).toHaveTextContent(/No word stood out/);
});

it('names only the words flagged more than once', async () => {
  await renderHistory({
    journal: buildAssociationJournal(
      { answers: { 2: EMPTY_ANSWER, 4: EMPTY_ANSWER } },
      { answers: { 2: EMPTY_ANSWER } },
      { answers: { 4: EMPTY_ANSWER }, wordListVersion: 'jung-2-v1' },
    ),
  });

  expect(await screen.findByLabelText(/, in \d+ tests?$/)).toHaveAccessibleName(
    'water, in 2 tests',
  );
});

it('counts a word across languages, and names it as its latest test did', async () => {
  await renderHistory({
    journal: buildAssociationJournal(
      { answers: { 2: EMPTY_ANSWER }, locale: 'de' },
      { answers: { 2: EMPTY_ANSWER }, startedAt: EARLIER_INSTANT },
    ),
  });

  expect(await screen.findByRole('button', { name: 'Wasser, in 2 tests' })).toBeOnTheScreen();
});

it('opens the latest test that flagged a recurring word', async () => {
  await renderHistory({
    journal: buildAssociationJournal(
      { answers: { 2: EMPTY_ANSWER }, startedAt: EARLIER_INSTANT },
      { answers: { 2: { ...EMPTY_ANSWER, note: 'The lake again' } } },
    ),
  });

  await pressButton('water, in 2 tests');

  expect(await screen.findByText('The lake again')).toBeOnTheScreen();
});

describe('deleting a test', () => {
  const sourceId = crypto.randomUUID();
  const theme = buildMemoryItem({ sourceType: 'association', sourceId });
  const narrative = buildMemoryItem({ kind: 'narrative', updatedAt: EARLIER_INSTANT });
  const journal = { ...buildAssociationJournal({ id: sourceId }), memoryItems: [theme, narrative] };
  const sourceOption = 'Also delete what was remembered from it';
  const narrativeOption = 'Also delete the narrative';

  async function deleteTest(toggledOptions: string[] = []) {
    await pressButton(/^Delete test: /);
    for (const option of toggledOptions) {
      await pressControl('checkbox', option);
    }
    await pressButton('Delete');
  }

  it.each([
    [
      'keeps its memory items by default',
      [],
      [
        { id: theme.id, sourceId: null },
        { id: narrative.id, isWithheld: false },
      ],
    ],
    ['deletes its memory items and the narrative on request', [sourceOption], []],
    [
      'withholds a narrative that outlives its memory items',
      [sourceOption, narrativeOption],
      [{ id: narrative.id, isWithheld: true }],
    ],
  ])('%s', async (_name, toggledOptions, expectedItems) => {
    const { readJournal } = await renderHistory({ journal });

    await deleteTest(toggledOptions);

    await screen.findByText(/^Twenty words/);
    expect((await readJournal()).memoryItems).toMatchObject(expectedItems);
  });

  it('deletes no memory item if the test cannot be deleted', async () => {
    const app = await renderHistory({ journal });
    await failTableWrites(app, 'DELETE', 'associationSessions');

    await deleteTest([sourceOption]);

    await screen.findByText(DISK_FULL_MESSAGE);
    expect((await app.readJournal()).memoryItems).toHaveLength(2);
  });
});
