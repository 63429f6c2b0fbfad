import { screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { getJournalKeyName } from '@/storage/secureStoreKeys';
import { renderSignedInApp } from '@tests/renderApp';
import { enterNewPassword, TEST_PASSWORD } from '@tests/support/authSteps';
import { findFilesContaining, TEST_PASSPHRASE } from '@tests/support/encryptedDatabase';
import { enterText, openTab, pressButton } from '@tests/support/interactions';
import {
  enableLock,
  findBiometricFailure,
  findLockSwitch,
  renderUnlockedApp,
  setBiometricStatus,
  submitAccountPassword,
  submitPassphrase,
  toggleLock,
} from '@tests/support/lockSteps';

function renderAppWithPassword() {
  return renderSignedInApp({ account: { password: TEST_PASSWORD } });
}

describe('turning the lock on', () => {
  it('explains a missing enrolment and stays off', async () => {
    const { dependencies } = await renderAppWithPassword();
    dependencies.biometrics.isEnrolled = false;

    await toggleLock();

    await screen.findByRole('heading', { name: 'Set up biometrics first' });
    await pressButton('Close');
    expect(await findLockSwitch(false)).toBeOnTheScreen();
  });

  it.each([
    ['Set a password', /With a password, you can sign in/],
    ['Turn on encryption', 'A key that only you hold'],
  ])('offers "%s" when there is no fallback', async (buttonName, expectedText) => {
    await renderSignedInApp();
    await toggleLock();

    await screen.findByRole('heading', { name: 'Add a second way in' });
    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['not the password', 'short'])('rejects the wrong password "%s"', async (password) => {
    await renderAppWithPassword();
    await toggleLock();

    await submitAccountPassword(password, 'Turn on');

    expect(await screen.findByText(/That password is not right/)).toBeOnTheScreen();
  });

  it('needs a connection to check a password that this phone has not stored', async () => {
    await renderAppWithPassword();
    jest
      .spyOn(ApiClient.prototype, 'verifyCredentials')
      .mockRejectedValueOnce(new ApiError('network_error'));
    await toggleLock();

    await submitAccountPassword(TEST_PASSWORD, 'Turn on');

    expect(await screen.findByText('Needs connection.')).toBeOnTheScreen();
  });

  it('stays off when the biometric prompt fails', async () => {
    setBiometricStatus(await renderAppWithPassword(), 'failure');
    await toggleLock();

    await submitAccountPassword(TEST_PASSWORD, 'Turn on');

    await screen.findByText(/the lock is still off/);
    expect(await findLockSwitch(false)).toBeOnTheScreen();
  });

  it('does not store the password itself', async () => {
    const { dependencies } = await renderAppWithPassword();

    await enableLock();

    expect(findFilesContaining(dependencies.databaseDirectory, TEST_PASSWORD)).toEqual([]);
  });

  it('prevents screen capture', async () => {
    const { dependencies } = await renderAppWithPassword();

    await enableLock();

    expect(dependencies.screenCapture.isPrevented).toBe(true);
  });

  it('lets biometrics open an encrypted journal at the next launch', async () => {
    const app = await renderUnlockedApp({ isEncrypted: true });
    setBiometricStatus(app, 'success');
    await toggleLock();
    await submitPassphrase(TEST_PASSPHRASE, 'Turn on');
    await findLockSwitch(true);

    app.relaunchApp();

    expect(await screen.findByRole('tab', { name: 'Dialogue' })).toBeOnTheScreen();
  });
});

describe('turning the lock off', () => {
  async function renderAppAndDisableLock() {
    const app = await renderUnlockedApp({ isEncrypted: true, hasLock: true });
    setBiometricStatus(app, 'success');
    await toggleLock();
    await findLockSwitch(false);
    return app;
  }

  it('needs authentication', async () => {
    await renderUnlockedApp({ hasLock: true });
    await toggleLock();
    await findBiometricFailure();

    await pressButton('Cancel');

    expect(await findLockSwitch(true)).toBeOnTheScreen();
  });

  it('accepts the fallback when biometrics are unavailable', async () => {
    setBiometricStatus(await renderUnlockedApp({ hasLock: true }), 'unavailable');
    await toggleLock();

    await submitAccountPassword(TEST_PASSWORD, 'Continue');

    expect(await findLockSwitch(false)).toBeOnTheScreen();
  });

  it('removes the key from the secure store', async () => {
    const { dependencies, journalId } = await renderAppAndDisableLock();

    expect(await dependencies.secureStore.getItem(getJournalKeyName(journalId))).toBeNull();
  });

  it('allows screen capture again', async () => {
    const { dependencies } = await renderAppAndDisableLock();

    expect(dependencies.screenCapture.isPrevented).toBe(false);
  });
});

describe('changing the password with the lock on', () => {
  it('needs authentication', async () => {
    await renderUnlockedApp({ hasLock: true });
    await openTab('Settings');

    await pressButton('Change password');

    await findBiometricFailure();
    expect(screen.queryByLabelText('New password')).toBeNull();
  });

  it('makes the new password the fallback', async () => {
    const app = await renderUnlockedApp({ hasLock: true });
    setBiometricStatus(app, 'success');
    await openTab('Settings');
    await pressButton('Change password');
    await enterText('Current password', TEST_PASSWORD);
    await enterNewPassword('a newer password');
    await pressButton('Save');
    await screen.findByText('Password saved.');
    setBiometricStatus(app, 'unavailable');
    app.relaunchApp();

    await submitAccountPassword('a newer password');

    expect(await screen.findByRole('tab', { name: 'Dialogue' })).toBeOnTheScreen();
  });
});
