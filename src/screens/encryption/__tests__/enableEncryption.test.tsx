import { screen, waitFor } from '@testing-library/react-native';

import { getJournalKeyName, getKeyCheckName } from '@/storage/secureStoreKeys';
import { getSecuritySettings } from '@/storage/securityRepository';
import { renderSignedInApp } from '@tests/renderApp';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import { pressAndroidBack } from '@tests/support/deviceState';
import {
  buildJournalWithText,
  findFilesContaining,
  TEST_PASSPHRASE,
} from '@tests/support/encryptedDatabase';
import { pressButton } from '@tests/support/interactions';
import {
  enableEncryption,
  enterNewPassphrase,
  findBiometricFailure,
  openEncryptionScreen,
  renderUnlockedApp,
  startEncryptionSetup,
} from '@tests/support/lockSteps';

const SECRET_TEXT = 'I never sent the letter';

/** Renders the app on a phone whose disk is full for the first statement that matches `pattern`. */
function renderAppWithFailingStatement(pattern: RegExp) {
  const dependencies = createTestDependencies();
  const { openDatabase } = dependencies;
  let hasFailed = false;
  dependencies.openDatabase = async (fileName) => {
    const connection = await openDatabase(fileName);
    async function execAsync(sql: string) {
      if (!hasFailed && pattern.test(sql)) {
        hasFailed = true;
        throw new Error('database or disk is full');
      }
      return connection.execAsync(sql);
    }
    return { ...connection, execAsync };
  };
  return renderSignedInApp({ dependencies, journal: buildJournalWithText(SECRET_TEXT) });
}

async function submitNewPassphrase(passphrase = TEST_PASSPHRASE, confirmation = passphrase) {
  await startEncryptionSetup();
  await enterNewPassphrase(passphrase, confirmation);
  await pressButton('Encrypt my journal');
}

it('says that earlier phone backups are out of reach', async () => {
  await renderSignedInApp();

  await openEncryptionScreen();

  expect(await screen.findByText(/cannot reach a backup/)).toBeOnTheScreen();
});

it('warns that there is no recovery before it asks for a passphrase', async () => {
  await renderSignedInApp();
  await openEncryptionScreen();

  await pressButton('Turn on encryption');

  expect(await screen.findByRole('heading', { name: 'There is no recovery' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('New passphrase', { includeHiddenElements: true })).toBeNull();
});

it('needs authentication while the lock is on', async () => {
  await renderUnlockedApp({ hasLock: true });

  await startEncryptionSetup();

  await findBiometricFailure();
  expect(screen.queryByLabelText('New passphrase', { includeHiddenElements: true })).toBeNull();
});

it.each([
  ['seven letters', 'abcdefg'],
  ['four emoji', '🌙🌙🌙🌙'],
  ['seven letters with a decomposed accent', 'mañanas'.normalize('NFD')],
])('refuses a passphrase of %s', async (_name, passphrase) => {
  await renderSignedInApp();

  await submitNewPassphrase(passphrase);

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('refuses two passphrases that differ', async () => {
  await renderSignedInApp();

  await submitNewPassphrase(TEST_PASSPHRASE, `${TEST_PASSPHRASE} `);

  expect(await screen.findByText('The two passphrases do not match.')).toBeOnTheScreen();
});

it('accepts a repeated passphrase whose accent is composed differently', async () => {
  await renderSignedInApp();

  await submitNewPassphrase('ensueños', 'ensueños'.normalize('NFD'));

  expect(await screen.findByText('Encryption is on.')).toBeOnTheScreen();
});

it('shows a progress dialog that Android back cannot dismiss', async () => {
  const { secureStore } = (await renderSignedInApp()).dependencies;
  let finishRekey!: () => void;
  jest
    .spyOn(secureStore, 'setItem')
    .mockReturnValue(new Promise((resolve) => (finishRekey = () => resolve(undefined))));
  await submitNewPassphrase();
  const progressBar = await screen.findByRole('progressbar', { name: 'Encrypting your journal' });

  pressAndroidBack();

  expect(progressBar).toBeOnTheScreen();
  finishRekey();
  await screen.findByText('Encryption is on.');
});

it('puts the key check in the secure store, but not the key', async () => {
  const { dependencies, journalId, runTransaction } = await renderSignedInApp();

  await enableEncryption();

  const { keyRecord } = await runTransaction(getSecuritySettings);
  const { values } = dependencies.secureStore;
  expect(values.get(getKeyCheckName(journalId))).toBe(keyRecord!.keyCheck);
  expect(values.has(getJournalKeyName(journalId))).toBe(false);
});

it('deletes a plaintext export that is still in the cache', async () => {
  const { fileSharing } = (await renderSignedInApp()).dependencies;
  fileSharing.temporaryFileNames.push('export.zip');

  await enableEncryption();

  expect(fileSharing.temporaryFileNames).toEqual([]);
});

it('reports success when only the secure store fails', async () => {
  const { secureStore } = (await renderSignedInApp()).dependencies;
  jest.spyOn(secureStore, 'setItem').mockRejectedValue(new Error('keychain error'));
  jest.spyOn(secureStore, 'removeItem').mockRejectedValue(new Error('keychain error'));

  await submitNewPassphrase();

  expect(await screen.findByText('Encryption is on.')).toBeOnTheScreen();
});

it('shows a failed rekey and keeps the typed passphrase', async () => {
  await renderAppWithFailingStatement(/UPDATE user/);

  await submitNewPassphrase();

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('New passphrase')).toHaveDisplayValue(TEST_PASSPHRASE);
});

it('offers to retry a clean-up that failed', async () => {
  const { dependencies } = await renderAppWithFailingStatement(/wal_checkpoint/);
  await enableEncryption();
  const notice = screen.getByText(/Older copies of your text/);

  await pressButton('Retry');

  await waitFor(() => expect(notice).not.toBeOnTheScreen());
  expect(findFilesContaining(dependencies.databaseDirectory, SECRET_TEXT)).toEqual([]);
});
