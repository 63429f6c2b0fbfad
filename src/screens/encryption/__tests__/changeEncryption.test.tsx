import { screen } from '@testing-library/react-native';

import { getJournalKeyName } from '@/storage/secureStoreKeys';
import { getSecuritySettings } from '@/storage/securityRepository';
import { buildMemoryItem } from '@dev/factories';
import { TEST_PASSWORD } from '@tests/support/authSteps';
import { TEST_PASSPHRASE } from '@tests/support/encryptedDatabase';
import { openTab, pressButton } from '@tests/support/interactions';
import {
  backgroundApp,
  enterNewPassphrase,
  findBiometricFailure,
  openEncryptionScreen,
  queryUnlockScreen,
  renderUnlockedApp,
  setBiometricStatus,
  submitPassphrase,
} from '@tests/support/lockSteps';

const NEXT_PASSPHRASE = 'a door behind the wardrobe';
const memoryItem = buildMemoryItem();

async function renderEncryptionScreen(options: Parameters<typeof renderUnlockedApp>[0] = {}) {
  const journal = { memoryItems: [memoryItem] };
  const app = await renderUnlockedApp({ isEncrypted: true, journal, ...options });
  setBiometricStatus(app, 'success');
  await openEncryptionScreen();
  return app;
}

async function changePassphrase() {
  await pressButton('Change passphrase');
  await submitPassphrase(TEST_PASSPHRASE, 'Continue');
  await enterNewPassphrase(NEXT_PASSPHRASE);
  await pressButton('Save new passphrase');
  await screen.findByText('Your passphrase has been changed.');
}

async function disableEncryption() {
  await pressButton('Turn off encryption');
  await submitPassphrase(TEST_PASSPHRASE, 'Turn off');
  await screen.findByText('Encryption is off.');
}

async function findJournalText() {
  await openTab('Reflection');
  return screen.findByText(memoryItem.text);
}

it.each([
  ['Change passphrase', 'Continue'],
  ['Turn off encryption', 'Turn off'],
])('refuses "%s" with a wrong passphrase', async (actionName, submitName) => {
  await renderEncryptionScreen();
  await pressButton(actionName);

  await submitPassphrase('not the passphrase', submitName);

  expect(await screen.findByText(/That passphrase is not right/)).toBeOnTheScreen();
});

describe('after the passphrase changes', () => {
  it('opens with the new one', async () => {
    const { relaunchApp } = await renderEncryptionScreen();
    await changePassphrase();
    relaunchApp();

    await submitPassphrase(NEXT_PASSPHRASE);

    expect(await findJournalText()).toBeOnTheScreen();
  });

  it('rejects the previous one', async () => {
    const { relaunchApp } = await renderEncryptionScreen();
    await changePassphrase();
    relaunchApp();

    await submitPassphrase(TEST_PASSPHRASE);

    expect(await screen.findByText(/That passphrase is not right/)).toBeOnTheScreen();
  });

  it('still opens with biometrics', async () => {
    const { relaunchApp } = await renderEncryptionScreen({ hasLock: true });
    await changePassphrase();

    relaunchApp();

    expect(await findJournalText()).toBeOnTheScreen();
  });
});

describe('turning encryption off', () => {
  it('lets the journal open without a passphrase', async () => {
    const { relaunchApp } = await renderEncryptionScreen();
    await disableEncryption();

    relaunchApp();

    expect(await findJournalText()).toBeOnTheScreen();
  });

  it('removes the key from the secure store', async () => {
    const { dependencies, journalId } = await renderEncryptionScreen({ hasLock: true });

    await disableEncryption();

    expect(await dependencies.secureStore.getItem(getJournalKeyName(journalId))).toBeNull();
  });

  it('warns that a lock with no other fallback will turn off', async () => {
    await renderEncryptionScreen({ hasLock: true });

    await pressButton('Turn off encryption');

    expect(await screen.findByText(/The biometric lock will turn off too/)).toBeOnTheScreen();
  });

  it('does not leave Unlock without a fallback if the app locked meanwhile', async () => {
    const app = await renderEncryptionScreen({ hasLock: true });
    setBiometricStatus(app, 'failure');
    // This is the rekey's first step, so the rest of it runs below Unlock.
    jest
      .spyOn(app.dependencies.fileSharing, 'deleteTemporaryFiles')
      .mockImplementationOnce(async () => {
        backgroundApp();
        await findBiometricFailure();
      });

    await disableEncryption();

    expect(queryUnlockScreen()).toBeNull();
  });

  it.each([
    ['turns off a lock that has no password', undefined, false],
    ['keeps a lock that has a password', TEST_PASSWORD, true],
  ])('%s to fall back to', async (_name, password, expected) => {
    const app = await renderEncryptionScreen({ hasLock: true, account: { password } });

    await disableEncryption();

    expect((await app.runTransaction(getSecuritySettings)).biometricLock).toBe(expected);
  });
});
