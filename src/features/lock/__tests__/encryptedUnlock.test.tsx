import { screen } from '@testing-library/react-native';

import { getJournalKeyName } from '@/storage/secureStoreKeys';
import { buildMemoryItem } from '@dev/factories';
import { renderApp } from '@tests/renderApp';
import { TEST_PASSWORD } from '@tests/support/authSteps';
import { TEST_PASSPHRASE } from '@tests/support/encryptedDatabase';
import { openTab } from '@tests/support/interactions';
import {
  answerBiometricPrompt,
  prepareProtectedDevice,
  renderLockedApp,
  setBiometricStatus,
  submitPassphrase,
  unlockWithBiometrics,
} from '@tests/support/lockSteps';

const memoryItem = buildMemoryItem();
const OPTIONS = { isEncrypted: true, hasLock: true, journal: { memoryItems: [memoryItem] } };

async function findJournalText() {
  await openTab('Reflection');
  return screen.findByText(memoryItem.text);
}

it('offers biometrics before the passphrase', async () => {
  await renderLockedApp(OPTIONS);

  expect(screen.queryByLabelText('Passphrase')).toBeNull();
});

it('decrypts the journal with biometrics alone', async () => {
  const app = await renderLockedApp(OPTIONS);

  await unlockWithBiometrics(app);

  expect(await findJournalText()).toBeOnTheScreen();
});

it('falls back to the passphrase, and not to the account password', async () => {
  const app = await renderLockedApp({ ...OPTIONS, account: { password: TEST_PASSWORD } });
  await answerBiometricPrompt(app, 'unavailable');

  await submitPassphrase(TEST_PASSWORD);

  expect(await screen.findByText(/That passphrase is not right/)).toBeOnTheScreen();
});

it('opens with the passphrase when the secure store is empty', async () => {
  const { dependencies } = await prepareProtectedDevice(OPTIONS);
  dependencies.secureStore.values.clear();
  renderApp(dependencies);

  await submitPassphrase(TEST_PASSPHRASE);

  expect(await findJournalText()).toBeOnTheScreen();
});

it('does not open with a stored key that fails the key check', async () => {
  const device = await prepareProtectedDevice(OPTIONS);
  const { secureStore, crypto } = device.dependencies;
  await secureStore.setItem(getJournalKeyName(device.journalId), crypto.createRandomBytes(32));
  setBiometricStatus(device, 'success');

  renderApp(device.dependencies);

  expect(await screen.findByLabelText('Passphrase')).toBeOnTheScreen();
});

it('stores an invalidated key again once the passphrase is entered', async () => {
  const device = await prepareProtectedDevice(OPTIONS);
  await device.dependencies.biometrics.removeSecret(getJournalKeyName(device.journalId));
  setBiometricStatus(device, 'success');
  const { relaunchApp } = renderApp(device.dependencies);
  await submitPassphrase(TEST_PASSPHRASE);
  await screen.findAllByRole('tab');

  relaunchApp();

  expect(await findJournalText()).toBeOnTheScreen();
});

it('lists a corrupt row as unreadable beside the intact ones', async () => {
  const memoryItems = [memoryItem, buildMemoryItem({ id: 'corrupt' })];
  const { runTransaction } = await renderLockedApp({ isEncrypted: true, journal: { memoryItems } });
  await runTransaction(({ connection }) =>
    connection.execAsync("UPDATE memoryItems SET text = substr(text, 1, 60) WHERE id = 'corrupt'"),
  );

  await submitPassphrase(TEST_PASSPHRASE);

  expect(await findJournalText()).toBeOnTheScreen();
  expect(screen.getByText('This entry is damaged and cannot be read.')).toBeOnTheScreen();
});
