import { screen, waitFor } from '@testing-library/react-native';

import type { FakeReminderScheduler } from '@dev/fakes/FakeReminderScheduler';
import { renderSignedInApp } from '@tests/renderApp';
import { signOut } from '@tests/support/authSteps';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import { selectDateTime } from '@tests/support/dateTimePicker';
import { setAppState } from '@tests/support/deviceState';
import { openTab, pressButton, pressControl } from '@tests/support/interactions';

const SWITCH_LABEL = 'Morning reminder';
const PERMISSION_TITLE = 'Notifications are off for Umbral';

async function renderSettings(
  reminderTime: string | null,
  overrides: Partial<FakeReminderScheduler> = {},
) {
  const dependencies = createTestDependencies();
  Object.assign(dependencies.reminderScheduler, overrides);
  await renderSignedInApp({ dependencies, journal: { settings: { reminderTime } } });
  await openTab('Settings');
  await screen.findByRole('switch', { name: SWITCH_LABEL, checked: reminderTime !== null });
  return dependencies.reminderScheduler;
}

async function renderScheduledReminder() {
  const scheduler = await renderSettings('07:00');
  await waitFor(() => expect(scheduler.scheduledReminder).not.toBeNull());
  return scheduler;
}

it('is off by default, and requests no permission', async () => {
  const dependencies = createTestDependencies();
  dependencies.reminderScheduler.permission = 'undetermined';
  await renderSignedInApp({ dependencies });

  await openTab('Settings');

  expect(await screen.findByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
  expect(dependencies.reminderScheduler).toMatchObject({
    permission: 'undetermined',
    scheduledReminder: null,
  });
});

it('schedules neutral text at the chosen time', async () => {
  const scheduler = await renderSettings(null, { permission: 'undetermined' });

  await pressControl('switch', SWITCH_LABEL);
  await selectDateTime('06:45');

  await waitFor(() =>
    expect(scheduler.scheduledReminder).toEqual({
      hour: 6,
      minute: 45,
      body: 'A quiet moment, if you like.',
      channelName: 'Morning reminder',
    }),
  );
});

it('moves to a new time', async () => {
  const scheduler = await renderScheduledReminder();

  await pressButton('Reminder time');
  await selectDateTime('00:05');

  expect(await screen.findByText('12:05 AM')).toBeOnTheScreen();
  await waitFor(() => expect(scheduler.scheduledReminder).toMatchObject({ hour: 0, minute: 5 }));
});

it('follows a change of language', async () => {
  const scheduler = await renderScheduledReminder();

  await pressButton('Language');
  await pressControl('radio', 'Deutsch');

  await waitFor(() => expect(scheduler.scheduledReminder?.body).toMatch(/^Ein ruhiger Moment/));
});

it('stays scheduled when the app closes', async () => {
  const scheduler = await renderScheduledReminder();

  screen.unmount();

  expect(scheduler.scheduledReminder).toMatchObject({ hour: 7, minute: 0 });
});

it('explains a denied permission and stays off', async () => {
  await renderSettings(null, { permission: 'denied' });

  await pressControl('switch', SWITCH_LABEL);
  await screen.findByRole('heading', { name: PERMISSION_TITLE });
  await pressButton('Not now');

  expect(await screen.findByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
});

it('warns when the permission is withdrawn later', async () => {
  const scheduler = await renderScheduledReminder();

  setAppState('background');
  scheduler.permission = 'denied';
  setAppState('active');

  expect(await screen.findByRole('button', { name: PERMISSION_TITLE })).toBeOnTheScreen();
});

it('is scheduled on a restored phone once the permission is granted', async () => {
  const scheduler = await renderSettings('07:00', { permission: 'undetermined' });

  await pressButton(PERMISSION_TITLE);

  await waitFor(() => expect(scheduler.scheduledReminder).toMatchObject({ hour: 7 }));
});

it('says so when the system rejects the schedule', async () => {
  await renderSettings(null, { scheduleReminder: () => Promise.reject(new Error('Rejected.')) });

  await pressControl('switch', SWITCH_LABEL);
  await selectDateTime('06:45');

  expect(await screen.findByText(/did not update the reminder/)).toBeOnTheScreen();
});

it('is cancelled when switched off', async () => {
  const scheduler = await renderScheduledReminder();

  await pressControl('switch', SWITCH_LABEL);

  await waitFor(() => expect(scheduler.scheduledReminder).toBeNull());
});

it('is cancelled by signing out', async () => {
  const scheduler = await renderScheduledReminder();

  await signOut();

  await waitFor(() => expect(scheduler.scheduledReminder).toBeNull());
});

it.each([
  ['Delete all data', 'Your data is deleted'],
  ['Delete account', 'Your account is deleted'],
])('is cancelled by "%s"', async (action, outcome) => {
  const scheduler = await renderScheduledReminder();

  await pressButton(action);
  await screen.findByRole('button', { name: 'Export first' });
  await pressButton(action);

  await screen.findByText(outcome);
  await waitFor(() => expect(scheduler.scheduledReminder).toBeNull());
});
