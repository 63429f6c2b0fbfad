import { fireEvent, screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import { renderSignedInApp } from '@tests/renderApp';
import { submitPassword, TEST_PASSWORD, signInThroughApi } from '@tests/support/authSteps';
import { findSharedFiles } from '@tests/support/backupSteps';
import { getTestApiUrl, revokeToken } from '@tests/support/devApi';
import { buildJournalWithText, findFilesContaining } from '@tests/support/encryptedDatabase';
import { openTab, pressButton } from '@tests/support/interactions';
import { findBiometricFailure, renderUnlockedApp } from '@tests/support/lockSteps';

const JOURNAL_TEXT = 'lighthouse';

function renderJournal() {
  const journal = buildJournalWithText(JOURNAL_TEXT);
  return renderSignedInApp({ journal, account: { password: TEST_PASSWORD } });
}

function isJournalStored({ dependencies }: Awaited<ReturnType<typeof renderJournal>>) {
  return findFilesContaining(dependencies.databaseDirectory, JOURNAL_TEXT).length > 0;
}

async function openConfirmation(label: string) {
  await openTab('Settings');
  await pressButton(label);
  await screen.findByText('Umbral cannot reach earlier phone backups or exports.');
}

async function confirmDeletion(label: string) {
  await openConfirmation(label);
  await pressButton(label);
}

async function closeNotice(title: string) {
  await screen.findByRole('heading', { name: title });
  await pressButton('Close');
}

describe.each(['Delete all data', 'Delete account'])('%s', (label) => {
  it('offers an export first, and keeps the journal when cancelled', async () => {
    const app = await renderJournal();
    await openConfirmation(label);

    await pressButton('Export first');
    const files = await findSharedFiles(app.dependencies);
    await pressButton('Cancel');

    expect(files['journal.json']).toContain(JOURNAL_TEXT);
    expect(isJournalStored(app)).toBe(true);
  });

  it('cannot be confirmed by the second half of a double tap', async () => {
    await renderJournal();
    await openTab('Settings');

    fireEvent.press(await screen.findByRole('button', { name: label }));

    expect(screen.getByRole('button', { name: label })).toBeDisabled();
  });

  it('removes the database and temporary files', async () => {
    const app = await renderJournal();
    app.dependencies.fileSharing.temporaryFileNames.push('umbral.zip');

    await confirmDeletion(label);
    await screen.findByRole('heading', { name: /is deleted/ });

    expect(isJournalStored(app)).toBe(false);
    expect(app.dependencies.fileSharing.temporaryFileNames).toEqual([]);
  });

  it('needs authentication while the lock is on', async () => {
    const journal = buildJournalWithText(JOURNAL_TEXT);
    const app = await renderUnlockedApp({ hasLock: true, journal });

    await confirmDeletion(label);
    await findBiometricFailure();

    expect(isJournalStored(app)).toBe(true);
  });

  it('says so when the phone cannot remove the database', async () => {
    const { dependencies } = await renderJournal();
    jest.spyOn(dependencies, 'deleteDatabase').mockRejectedValue(new Error('EIO'));

    await confirmDeletion(label);

    expect(await screen.findByText(/phone could not remove/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('leaves the user signed in with an empty journal', async () => {
    await renderJournal();
    await screen.findAllByText(JOURNAL_TEXT);

    await confirmDeletion('Delete all data');
    await closeNotice('Your data is deleted');

    expect(await screen.findByText('Choose a voice to begin.')).toBeOnTheScreen();
  });

  it('removes the key check and keeps the token', async () => {
    const { dependencies } = await renderUnlockedApp({ isEncrypted: true });

    await confirmDeletion('Delete all data');
    await closeNotice('Your data is deleted');

    expect([...dependencies.secureStore.values.keys()]).toEqual([SESSION_TOKEN_KEY]);
  });
});

describe('Delete account', () => {
  it('says that a subscription is cancelled separately', async () => {
    await renderJournal();

    await openConfirmation('Delete account');

    expect(screen.getByText(/does not end a subscription/)).toBeOnTheScreen();
  });

  it('removes the account from the server and signs out', async () => {
    const { token } = await renderJournal();

    await confirmDeletion('Delete account');
    await closeNotice('Your account is deleted');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    await expect(new ApiClient(getTestApiUrl(), token).getAccount()).rejects.toThrow(
      'unauthorized',
    );
  });

  it.each([
    ['network_error', 'Needs connection.'],
    ['internal_error', /Umbral could not answer/],
  ] as const)('keeps the journal after %s', async (code, expectedMessage) => {
    const app = await renderJournal();
    jest.spyOn(ApiClient.prototype, 'deleteAccount').mockRejectedValueOnce(new ApiError(code));

    await confirmDeletion('Delete account');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(isJournalStored(app)).toBe(true);
  });

  it('continues after a 401 once the user has signed in again', async () => {
    const { account, token } = await renderJournal();
    await revokeToken(token);

    await confirmDeletion('Delete account');
    await pressButton('Sign in and delete');
    await submitPassword(TEST_PASSWORD);
    await closeNotice('Your account is deleted');

    await expect(signInThroughApi(account.email, TEST_PASSWORD)).rejects.toThrow(
      'invalid_credentials',
    );
  });

  it('can wipe the phone alone after a 401', async () => {
    const app = await renderJournal();
    await revokeToken(app.token);

    await confirmDeletion('Delete account');
    await pressButton('Delete from this phone only');
    await closeNotice('Deleted from this phone');

    expect(isJournalStored(app)).toBe(false);
    expect(await signInThroughApi(app.account.email, TEST_PASSWORD)).toHaveProperty('token');
  });
});
