import { screen } from '@testing-library/react-native';

import { loadFailedAttempts, saveFailedAttempts } from '@/storage/failedAttempts';
import { advanceClock, freezeClock } from '@tests/support/clock';
import { TEST_PASSPHRASE } from '@tests/support/encryptedDatabase';
import {
  answerBiometricPrompt,
  renderLockedApp,
  submitAccountPassword,
  submitPassphrase,
} from '@tests/support/lockSteps';

const DELAY_MESSAGE = 'Too many attempts. Try again in 1 minute.';

async function renderAfterFourFailures(options: Parameters<typeof renderLockedApp>[0]) {
  const app = await renderLockedApp(options);
  freezeClock();
  const attempts = { count: 4, lastFailedAtMs: Date.now() };
  await saveFailedAttempts(app.dependencies.secureStore, app.journalId, attempts);
  return app;
}

async function renderDelayedUnlock() {
  const app = await renderAfterFourFailures({ isEncrypted: true });
  await submitPassphrase('not the passphrase');
  await screen.findByText(DELAY_MESSAGE);
  return app;
}

it('starts a delay at the fifth wrong password', async () => {
  const app = await renderAfterFourFailures({ hasLock: true });
  await answerBiometricPrompt(app, 'unavailable');

  await submitAccountPassword('not the password');

  expect(await screen.findByText(DELAY_MESSAGE)).toBeOnTheScreen();
});

it('refuses the correct passphrase during the delay, even after a relaunch', async () => {
  const { relaunchApp } = await renderDelayedUnlock();
  relaunchApp();

  await submitPassphrase(TEST_PASSPHRASE);

  expect(await screen.findByText(DELAY_MESSAGE)).toBeOnTheScreen();
});

it('clears the count when the correct passphrase follows the delay', async () => {
  const { dependencies, journalId } = await renderDelayedUnlock();
  advanceClock(60_000);

  await submitPassphrase(TEST_PASSPHRASE);
  await screen.findAllByRole('tab');

  expect(await loadFailedAttempts(dependencies.secureStore, journalId)).toMatchObject({ count: 0 });
});

it('opens the journal when the secure store fails', async () => {
  const { secureStore } = (await renderLockedApp({ isEncrypted: true })).dependencies;
  jest.spyOn(secureStore, 'getItem').mockRejectedValue(new Error('keychain error'));
  jest.spyOn(secureStore, 'removeItem').mockRejectedValue(new Error('keychain error'));

  await submitPassphrase(TEST_PASSPHRASE);

  expect(await screen.findByRole('tab', { name: 'Dialogue' })).toBeOnTheScreen();
});
