import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildMemoryItem } from '@dev/factories';
import { setNetworkConnected } from '@tests/support/deviceState';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, pressButton, pressControl } from '@tests/support/interactions';
import { MEMORY_TEXT_LABEL, renderReflection } from '@tests/support/memorySteps';

const THEME = buildMemoryItem({ text: 'Saying yes' });
const WITHHELD_NARRATIVE = buildMemoryItem({
  kind: 'narrative',
  text: 'You agree.',
  isWithheld: true,
});

async function saveText(text: string) {
  await enterText(MEMORY_TEXT_LABEL, text);
  await pressButton('Save');
}

it.each([
  ['Theme', 'theme'],
  ['Open question', 'question'],
  ['Narrative', 'narrative'],
])('adds an item as %s while offline', async (label, kind) => {
  const { readJournal } = await renderReflection();
  setNetworkConnected(false);

  await pressButton('Add');
  await pressControl('radio', label);
  await saveText('Rest');

  expect(await screen.findByText('Rest')).toBeOnTheScreen();
  expect((await readJournal()).memoryItems).toMatchObject([
    { kind, sourceType: 'manual', isAiGenerated: false },
  ]);
});

it('does not offer a second narrative', async () => {
  await renderReflection([WITHHELD_NARRATIVE]);

  await pressButton('Add');
  await saveText('');

  await screen.findByRole('alert');
  expect(screen.queryByRole('radio', { name: 'Narrative' })).toBeNull();
});

it('shows an edit in Reflection', async () => {
  await renderReflection([THEME]);

  await pressButton('Edit: Saying yes');
  await saveText('Saying no');

  expect(await screen.findByText('Saying no')).toBeOnTheScreen();
});

it.each([
  ['blank', '  ', 'Write a few words first.'],
  ['over-long', '🌊'.repeat(2001), 'Shorten this to 2,000 characters. It has 2,001.'],
])('refuses %s text', async (_name, text, expectedError) => {
  await renderReflection();

  await pressButton('Add');
  await saveText(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

it('restores the kind and text of an unsaved item', async () => {
  await renderReflection();
  await pressButton('Add');
  await enterText(MEMORY_TEXT_LABEL, 'Why now?');
  await pressControl('radio', 'Open question');

  await pressButton('Back');
  await pressButton('Add');

  expect(await screen.findByLabelText(MEMORY_TEXT_LABEL)).toHaveDisplayValue('Why now?');
  expect(screen.getByRole('radio', { name: 'Open question' })).toBeChecked();
});

it('starts empty after an item was saved', async () => {
  await renderReflection();
  await pressButton('Add');
  await saveText('Rest');
  await screen.findByText('Rest');

  await pressButton('Add');

  expect(await screen.findByLabelText(MEMORY_TEXT_LABEL)).toHaveDisplayValue('');
});

it('starts no draft when autocorrect changes the text after Save', async () => {
  const { readJournal } = await renderReflection();
  await pressButton('Add');
  const input = await screen.findByLabelText(MEMORY_TEXT_LABEL);
  // The haptic follows the write, while the editor is still mounted.
  jest
    .mocked(notificationAsync)
    .mockImplementationOnce(async () => fireEvent.changeText(input, 'Rest'));

  await saveText('Restt');

  await waitFor(() => expect(input).not.toBeOnTheScreen());
  expect((await readJournal()).drafts).toEqual([]);
});

it('does not restore a discarded draft', async () => {
  const draft = {
    kind: 'memoryItem',
    ownerId: THEME.id,
    body: 'Saying',
    updatedAt: THEME.updatedAt,
  } as const;
  await renderReflection([THEME], { journal: { drafts: [draft] } });
  await pressButton('Edit: Saying yes');
  await pressButton('Discard');
  await pressButton('Discard');
  await screen.findByDisplayValue('Saying yes');

  await pressButton('Back');
  await pressButton('Edit: Saying yes');

  expect(await screen.findByLabelText(MEMORY_TEXT_LABEL)).toHaveDisplayValue('Saying yes');
});

it.each([
  ['Add', 'INSERT'],
  ['Edit: Saying yes', 'UPDATE'],
] as const)('keeps the text after "%s" when the write fails', async (label, statement) => {
  await failTableWrites(await renderReflection([THEME]), statement, 'memoryItems');

  await pressButton(label);
  await saveText('Saying no');

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(MEMORY_TEXT_LABEL)).toHaveDisplayValue('Saying no');
});

it.each([
  ['shares a withheld narrative once it is edited', 'You pause.', ['You pause.']],
  ['still withholds a narrative that is saved unchanged', 'You agree.', []],
])('%s', async (_name, text, expectedTexts) => {
  const { listSharedTexts } = await renderReflection([WITHHELD_NARRATIVE]);

  await pressButton('Edit: You agree.');
  await saveText(text);

  await screen.findByText(text);
  expect(await listSharedTexts()).toEqual(expectedTexts);
});

it('returns to Reflection after the item is deleted', async () => {
  await renderReflection([THEME]);
  await pressButton('Edit: Saying yes');

  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'Delete this theme?' });
  await pressButton('Delete');

  expect(await screen.findByText(/gathers here/)).toBeOnTheScreen();
});

it('is read-only when a search opens it while memory is off', async () => {
  await renderReflection([THEME], { journal: { settings: { memoryEnabled: false } } });
  await pressButton('Search');
  await enterText('Search your journal', 'saying');

  await pressButton(/Saying yes/);

  await screen.findByRole('switch', { name: 'Memory', checked: false });
  expect(screen.getByText(THEME.text)).toBeOnTheScreen();
  expect(screen.queryByLabelText(MEMORY_TEXT_LABEL)).toBeNull();
});
