import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/renderApp';
import {
  createUniqueEmail,
  renderSignInScreen,
  signInWithCode,
  submitBirthYear,
} from '@tests/support/authSteps';
import { freezeClock } from '@tests/support/clock';
import { pressButton } from '@tests/support/interactions';

async function renderAgeGate() {
  freezeClock('2027-01-08T12:00:00Z');
  const app = renderApp();
  await pressButton('Begin');
  return app;
}

it('shows an inline error for an impossible year', async () => {
  await renderAgeGate();

  await submitBirthYear('2990');

  expect(await screen.findByRole('alert')).toHaveTextContent(/birth year as four digits/);
});

it('leads to sign-in once a mistyped year is corrected', async () => {
  await renderAgeGate();
  await submitBirthYear('2020');

  await pressButton('Correct the year');
  await submitBirthYear('2002');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('offers crisis help on the blocked screen', async () => {
  await renderAgeGate();
  await submitBirthYear('2012');

  await pressButton('Find help now');

  expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it('does not return after a relaunch once it has passed', async () => {
  const { relaunchApp } = await renderAgeGate();
  await submitBirthYear('1990');
  await screen.findByLabelText('Email');

  relaunchApp();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('withdraws sign-in when the server rejects the age', async () => {
  await renderSignInScreen({ birthYear: 9000 });

  await signInWithCode(createUniqueEmail());

  expect(await screen.findByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/must be 18 or older/);
});
