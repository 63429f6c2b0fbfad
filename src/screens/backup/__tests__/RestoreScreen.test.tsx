import { screen } from '@testing-library/react-native';

import { MAX_ARCHIVE_BYTES } from '@/features/backup/archive/archiveFormat';
import { buildConversation, buildDream, buildMemoryItem, buildMessage } from '@dev/factories';
import { renderSignedInApp, type SignedInOptions } from '@tests/renderApp';
import { readJournalContents } from '@tests/support/encryptedDatabase';
import { failTableWrites } from '@tests/support/failTableWrites';
import { openTab, pressButton, pressControl } from '@tests/support/interactions';
import { buildExportZip } from '@tests/support/journalArchive';

const memoryItems = [buildMemoryItem({ text: 'Envy' }), buildMemoryItem({ text: 'Waiting' })];

async function chooseFile(bytes: Uint8Array | null, options?: SignedInOptions) {
  const app = await renderSignedInApp(options);
  app.dependencies.fileSharing.pickedBytes = bytes;
  await openTab('Settings');
  await pressButton('Restore from an export');
  await pressButton('Choose a file');
  return app;
}

async function confirmRestore() {
  await pressButton('Add to my journal');
  await screen.findByRole('heading', { name: 'Your writing is back' });
}

it('previews the new, present and differing rows', async () => {
  const [identicalDream, editedDream] = [buildDream(), buildDream()];
  const dreams = [identicalDream, editedDream, buildDream(), buildDream()];
  const journal = { dreams: [identicalDream, { ...editedDream, mood: 1 }] };

  await chooseFile(await buildExportZip({ dreams }), { journal });

  expect(await screen.findByText('New: 2 · Already here: 1 · Different: 1')).toBeOnTheScreen();
});

it('says in the summary that the phone’s version stayed', async () => {
  const dream = buildDream();
  const journal = { dreams: [{ ...dream, mood: 1 }] };
  await chooseFile(await buildExportZip({ dreams: [dream, buildDream()] }), { journal });

  await confirmRestore();

  expect(screen.getByText(/1 entry is different.*The phone’s version stays/)).toBeOnTheScreen();
});

it('shows restored rows in a list that was already open', async () => {
  const conversations = [buildConversation({ title: 'The unsent letter' })];
  const messages = [buildMessage({ conversationId: conversations[0]!.id })];
  await chooseFile(await buildExportZip({ conversations, messages }));

  await confirmRestore();
  await pressButton('Done');
  await openTab('Dialogue');

  expect(await screen.findByText('The unsent letter')).toBeOnTheScreen();
});

it('has nothing to add from an export that the phone already holds', async () => {
  const journal = { dreams: [buildDream()] };

  await chooseFile(await buildExportZip(journal), { journal });

  expect(await screen.findByRole('heading', { name: 'Nothing to add' })).toBeOnTheScreen();
});

it.each([
  ['Envy', ['Envy']],
  ['Select all (2)', ['Envy', 'Waiting']],
])('restores the memory items that "%s" selects', async (label, expectedTexts) => {
  const app = await chooseFile(await buildExportZip({ memoryItems }));

  await pressControl('checkbox', label);
  await confirmRestore();

  const contents = await app.runTransaction(readJournalContents);
  expect(contents.memoryItems.map(({ text }) => text).sort()).toEqual(expectedTexts);
});

it('lists the 31st memory item after "Show more"', async () => {
  const items = Array.from({ length: 31 }, (_, index) =>
    buildMemoryItem({ text: `Theme ${index + 1}` }),
  );
  await chooseFile(await buildExportZip({ memoryItems: items }));
  await screen.findByText('Theme 30');
  expect(screen.queryByText('Theme 31')).toBeNull();

  await pressButton('Show more');

  expect(await screen.findByText('Theme 31')).toBeOnTheScreen();
});

it('offers no memory item while memory is off', async () => {
  const journal = { settings: { memoryEnabled: false } };

  await chooseFile(await buildExportZip({ memoryItems }), { journal });

  expect(await screen.findByText(/Memory is off/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it.each([
  [/not a zip file/, async () => Buffer.from('%PDF')],
  [/damaged or incomplete/, async () => (await buildExportZip()).subarray(0, 50)],
  [/newer version of Umbral/, () => buildExportZip({ formatVersion: 2 })],
  [/over the limit of 200 MB/, async () => new Uint8Array(MAX_ARCHIVE_BYTES + 1)],
  [/dreams\[0\]\.mood/, () => buildExportZip({ dreams: [buildDream({ mood: 9 })] })],
])('names the cause of a refusal: %s', async (expectedMessage, buildFile) => {
  await chooseFile(await buildFile());

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('shows no error when the picker is cancelled', async () => {
  await chooseFile(null);

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps the preview for another try after a failed write', async () => {
  const app = await chooseFile(await buildExportZip({ dreams: [buildDream()] }));
  await failTableWrites(app, 'INSERT', 'dreams');

  await pressButton('Add to my journal');

  expect(await screen.findByText(/Nothing was restored/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to my journal' })).toBeEnabled();
});
