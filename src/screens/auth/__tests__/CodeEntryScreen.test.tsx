import { screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import {
  createUniqueEmail,
  enterEmailedCode,
  enterWrongCode,
  renderSignInScreen,
  requestCode,
} from '@tests/support/authSteps';
import { advanceClock, freezeClock } from '@tests/support/clock';
import { pressAndroidBack, setAppState } from '@tests/support/deviceState';
import { enterText, pressButton } from '@tests/support/interactions';

async function renderCodeEntry() {
  const email = createUniqueEmail();
  freezeClock();
  await renderSignInScreen();
  await requestCode(email);
  await screen.findByLabelText('Six-digit code');
  return email;
}

it('opens the journal when the last digit of the emailed code is entered', async () => {
  const email = await renderCodeEntry();

  await enterEmailedCode(email);

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

it('clears a wrong code and shows an inline error', async () => {
  const email = await renderCodeEntry();

  await enterWrongCode(email);

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('accepts the emailed code after a wrong one', async () => {
  const emailedCode = await enterWrongCode(await renderCodeEntry());
  await screen.findByRole('alert');

  await enterText('Six-digit code', emailedCode);

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

it('keeps the digits while the user is in another app', async () => {
  await renderCodeEntry();
  await enterText('Six-digit code', '123');

  setAppState('background');
  advanceClock(120_000);
  setAppState('active');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123');
});

it('returns to the typed email on Android back', async () => {
  const email = await renderCodeEntry();

  pressAndroidBack();

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
});

it('offers no resend for 60 seconds', async () => {
  await renderCodeEntry();

  advanceClock(59_000);

  expect(await screen.findByText('Send a new code in 1 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

it('resends after 60 seconds and restarts the countdown', async () => {
  const email = await renderCodeEntry();
  advanceClock(60_000);
  // The server's clock has not advanced, so it would answer 429.
  const requestCodeSpy = jest.spyOn(ApiClient.prototype, 'requestCode').mockResolvedValueOnce();

  await pressButton('Send a new code');

  expect(await screen.findByText('Send a new code in 60 s')).toBeOnTheScreen();
  expect(requestCodeSpy).toHaveBeenLastCalledWith({ email, locale: 'en' });
});

it('says how long to wait when the server refuses to resend', async () => {
  await renderCodeEntry();
  advanceClock(60_000);

  await pressButton('Send a new code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in/);
});
