// Steps for screen tests of a journal that is encrypted, locked or both.

import { screen } from '@testing-library/react-native';

import type { Transaction } from '@/storage/JournalDatabase';
import { storeKeyCopies } from '@/storage/keyCopies';
import { hashPassword } from '@/storage/passwordHash';
import { savePasswordRecord, setBiometricLock } from '@/storage/securityRepository';
import type { BiometricStatus } from '@/types/biometrics';

import { prepareSignedInDevice, renderApp, type SignedInOptions } from '../renderApp';
import { TEST_PASSWORD } from './authSteps';
import { advanceClock, freezeClock } from './clock';
import type { TestDependencies } from './createTestDependencies';
import { setAppState } from './deviceState';
import { setPassphrase, TEST_PASSPHRASE } from './encryptedDatabase';
import { enterText, openTab, pressButton, pressControl } from './interactions';

interface ProtectionOptions extends SignedInOptions {
  /** Encrypts the journal under `TEST_PASSPHRASE`. */
  isEncrypted?: boolean;
  /** Turns the biometric lock on. Without encryption its fallback is `TEST_PASSWORD`. */
  hasLock?: boolean;
}

interface Device {
  dependencies: TestDependencies;
}

/** Like `prepareSignedInDevice`. Biometric prompts fail until a test says otherwise. */
export async function prepareProtectedDevice({
  isEncrypted = false,
  hasLock = false,
  ...options
}: ProtectionOptions) {
  const password = hasLock && !isEncrypted ? TEST_PASSWORD : options.account?.password;
  const device = await prepareSignedInDevice({
    ...options,
    account: { ...options.account, password },
  });
  const { dependencies, journalId, accessDatabase } = device;

  await device.runTransaction(async (transaction) => {
    await setBiometricLock(transaction, hasLock);
    if (password) {
      await savePasswordRecord(transaction, await hashPassword(dependencies.crypto, password));
    }
  });
  const key =
    isEncrypted && (await accessDatabase((database) => setPassphrase(database, TEST_PASSPHRASE)));
  if (key) {
    const prompt = hasLock ? { message: '', cancelLabel: '' } : null;
    await storeKeyCopies(dependencies, journalId, key, prompt);
  }
  dependencies.biometrics.promptCount = 0;
  setBiometricStatus(device, 'failure');

  return {
    ...device,
    /** Runs `operation` through a second connection, under the key that the test started with. */
    runTransaction: <Result>(operation: (transaction: Transaction) => Promise<Result>) =>
      device.runTransaction((transaction) =>
        operation(key ? { ...transaction, codec: key.codec } : transaction),
      ),
  };
}

export async function renderLockedApp(options: ProtectionOptions) {
  const device = await prepareProtectedDevice(options);
  const app = renderApp(device.dependencies);
  await (options.hasLock ? findBiometricFailure() : findUnlockScreen());
  return { ...device, ...app };
}

/** Like `renderSignedInApp`: the app is on its first tab. */
export async function renderUnlockedApp(options: ProtectionOptions) {
  const app = await renderLockedApp(options);
  await (options.hasLock ? unlockWithBiometrics(app) : submitPassphrase(TEST_PASSPHRASE));
  await screen.findAllByRole('tab');
  return app;
}

export function findUnlockScreen() {
  return screen.findByRole('heading', { name: 'Your journal is locked' });
}

export function queryUnlockScreen() {
  return screen.queryByRole('heading', { name: 'Your journal is locked' });
}

/** Returns the view that holds every screen, sheet and dialog below Unlock. */
export function getLockableContent() {
  return screen.getByTestId('lockable-content', { includeHiddenElements: true });
}

export function findBiometricFailure() {
  return screen.findByText('Your phone could not confirm it is you.');
}

export function setBiometricStatus({ dependencies }: Device, status: BiometricStatus) {
  dependencies.biometrics.answerPrompt = () => status;
}

/** Presses "Use biometrics", answers that one prompt, and waits until the app has the answer. */
export async function answerBiometricPrompt(device: Device, status: BiometricStatus) {
  const answer = new Promise((resolve) => {
    device.dependencies.biometrics.answerPrompt = () => {
      setBiometricStatus(device, 'failure');
      setImmediate(resolve);
      return status;
    };
  });
  await pressButton('Use biometrics');
  await answer;
}

export function unlockWithBiometrics(device: Device) {
  return answerBiometricPrompt(device, 'success');
}

export async function submitPassphrase(passphrase: string, buttonName = 'Unlock') {
  await enterText('Passphrase', passphrase);
  await pressButton(buttonName);
}

export async function submitAccountPassword(password: string, buttonName = 'Unlock') {
  await enterText('Account password', password);
  await pressButton(buttonName);
}

/** Sends the app to the background for `durationMs` and back. The clock stays frozen. */
export function backgroundApp(durationMs = 120_000) {
  freezeClock();
  setAppState('inactive');
  setAppState('background');
  advanceClock(durationMs);
  setAppState('active');
}

export async function toggleLock() {
  await openTab('Settings');
  await pressControl('switch', 'Biometric lock');
}

export function findLockSwitch(checked: boolean) {
  return screen.findByRole('switch', { name: 'Biometric lock', checked, disabled: false });
}

/** Turns the lock on in Settings, for a plaintext journal whose account has `TEST_PASSWORD`. */
export async function enableLock() {
  await toggleLock();
  await submitAccountPassword(TEST_PASSWORD, 'Turn on');
  await findLockSwitch(true);
}

export async function openEncryptionScreen() {
  await openTab('Settings');
  await pressButton('Encryption');
}

export async function startEncryptionSetup() {
  await openEncryptionScreen();
  await pressButton('Turn on encryption');
  await pressButton('I understand');
}

export async function enterNewPassphrase(passphrase: string, confirmation = passphrase) {
  await enterText('New passphrase', passphrase);
  await enterText('Repeat the passphrase', confirmation);
}

/** Encrypts the journal under `TEST_PASSPHRASE`, and ends on the Encryption screen. */
export async function enableEncryption() {
  await startEncryptionSetup();
  await enterNewPassphrase(TEST_PASSPHRASE);
  await pressButton('Encrypt my journal');
  await screen.findByRole('heading', { name: 'Your journal is encrypted' });
}
