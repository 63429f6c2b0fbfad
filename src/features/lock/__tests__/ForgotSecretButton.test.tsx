import { screen } from '@testing-library/react-native';

import { getJournalKeyName, getKeyCheckName } from '@/storage/secureStoreKeys';
import { setAppState } from '@tests/support/deviceState';
import { buildJournalWithText, readJournalContents } from '@tests/support/encryptedDatabase';
import { enterText, pressButton } from '@tests/support/interactions';
import {
  answerBiometricPrompt,
  renderLockedApp,
  setBiometricStatus,
} from '@tests/support/lockSteps';

const journal = buildJournalWithText('I never sent the letter');

async function openExplanation() {
  const app = await renderLockedApp({ isEncrypted: true, hasLock: true, journal });
  await answerBiometricPrompt(app, 'unavailable');
  await pressButton('Forgot passphrase');
  return app;
}

async function openTypedConfirmation() {
  const app = await openExplanation();
  setBiometricStatus(app, 'success');
  await pressButton('Erase and start again');
  await screen.findByLabelText('Type ERASE to confirm');
  return app;
}

async function confirmErasure() {
  await enterText('Type ERASE to confirm', ' erase ');
  await pressButton('Erase journal');
  await screen.findAllByRole('tab');
}

it('explains that the passphrase cannot be reset', async () => {
  await openExplanation();

  expect(await screen.findByText(/nobody can read this journal/)).toBeOnTheScreen();
});

it("erases nothing without the phone's own authentication", async () => {
  const { runTransaction } = await openExplanation();

  await pressButton('Erase and start again');

  expect(await screen.findByText(/Nothing was erased/)).toBeOnTheScreen();
  expect(await runTransaction(readJournalContents)).toMatchObject(journal);
});

it('does not erase until the confirmation is typed in full', async () => {
  await openTypedConfirmation();

  await enterText('Type ERASE to confirm', 'ERAS');

  expect(screen.getByRole('button', { name: 'Erase journal' })).toBeDisabled();
});

it('withdraws the confirmation when the app goes to the background', async () => {
  await openTypedConfirmation();

  setAppState('background');

  expect(screen.queryByRole('button', { name: 'Erase journal' })).toBeNull();
});

it('opens an empty journal after erasing', async () => {
  const { runTransaction } = await openTypedConfirmation();

  await confirmErasure();

  expect(Object.values(await runTransaction(readJournalContents)).flat()).toEqual([]);
});

it.each([
  ['key check', getKeyCheckName],
  ['key', getJournalKeyName],
])('removes the %s from the secure store', async (_name, getName) => {
  const { dependencies, journalId } = await openTypedConfirmation();

  await confirmErasure();

  expect(await dependencies.secureStore.getItem(getName(journalId))).toBeNull();
});

it('deletes an export that is still in the cache', async () => {
  const { fileSharing } = (await openTypedConfirmation()).dependencies;
  fileSharing.temporaryFileNames.push('export.zip');

  await confirmErasure();

  expect(fileSharing.temporaryFileNames).toEqual([]);
});

it('explains that an emailed code cannot replace a forgotten password', async () => {
  const app = await renderLockedApp({ hasLock: true });
  await answerBiometricPrompt(app, 'unavailable');

  await pressButton('Forgot password');

  expect(await screen.findByText(/An emailed code or a reset cannot open it/)).toBeOnTheScreen();
});
