import { act, screen } from '@testing-library/react-native';

import { buildDream } from '@dev/factories';
import { prepareSignedInDevice, renderApp, renderSignedInApp } from '@tests/renderApp';
import { advanceClock, freezeClock } from '@tests/support/clock';
import { setAppState } from '@tests/support/deviceState';
import { NARRATIVE_LABEL } from '@tests/support/dreamSteps';
import { TEST_PASSPHRASE } from '@tests/support/encryptedDatabase';
import { enterText, openTab, pressButton } from '@tests/support/interactions';
import {
  findBiometricFailure,
  renderLockedApp,
  renderUnlockedApp,
  submitPassphrase,
  unlockWithBiometrics,
} from '@tests/support/lockSteps';

const journal = { settings: { reminderTime: '07:00' } };

function findNewDream() {
  return screen.findByRole('heading', { name: 'New dream' });
}

async function launchFromReminder() {
  const { dependencies } = await prepareSignedInDevice({ journal });
  dependencies.reminderScheduler.tapReminder();
  return renderApp(dependencies);
}

async function tapReminderAfterLockTimeout() {
  const app = await renderUnlockedApp({ hasLock: true, journal });
  freezeClock();
  setAppState('background');
  advanceClock(120_000);
  act(() => app.dependencies.reminderScheduler.tapReminder());
  setAppState('active');
  await findBiometricFailure();
  return app;
}

it('opens a new dream when the tap launches the app', async () => {
  await launchFromReminder();

  expect(await findNewDream()).toBeOnTheScreen();
});

it('does not repeat the tap at the next launch', async () => {
  const { relaunchApp } = await launchFromReminder();
  await findNewDream();

  relaunchApp();

  expect(await screen.findByText('Choose a voice to begin.')).toBeOnTheScreen();
});

it('opens a new dream after the passphrase', async () => {
  const { dependencies } = await renderLockedApp({ isEncrypted: true, journal });
  dependencies.reminderScheduler.tapReminder();

  await submitPassphrase(TEST_PASSPHRASE);

  expect(await findNewDream()).toBeOnTheScreen();
});

it('opens no editor behind the lock screen', async () => {
  await tapReminderAfterLockTimeout();

  expect(screen.queryByText('New dream', { includeHiddenElements: true })).toBeNull();
});

it('opens a new dream after biometrics', async () => {
  const app = await tapReminderAfterLockTimeout();

  await unlockWithBiometrics(app);

  expect(await findNewDream()).toBeOnTheScreen();
});

it('keeps a new dream that is already being written', async () => {
  const { dependencies } = await launchFromReminder();
  await enterText(NARRATIVE_LABEL, 'A door opened');

  act(() => dependencies.reminderScheduler.tapReminder());

  expect(screen.getByLabelText(NARRATIVE_LABEL)).toHaveDisplayValue('A door opened');
});

it('leaves the editor of a stored dream open below the new one', async () => {
  const dream = buildDream();
  const { dependencies } = await renderSignedInApp({ journal: { ...journal, dreams: [dream] } });
  await openTab('Dreams');
  await pressButton(new RegExp(dream.title));
  await pressButton(/^Edit( dream)?$/);

  act(() => dependencies.reminderScheduler.tapReminder());
  await findNewDream();
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Edit dream' })).toBeOnTheScreen();
});
