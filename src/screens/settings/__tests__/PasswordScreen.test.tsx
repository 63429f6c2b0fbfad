import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '@tests/renderApp';
import {
  enterEmailedCode,
  enterNewPassword,
  enterWrongCode,
  TEST_PASSWORD,
  signInThroughApi,
} from '@tests/support/authSteps';
import { pressAndroidBack } from '@tests/support/deviceState';
import { enterText, openTab, pressButton } from '@tests/support/interactions';

const NEW_PASSWORD = 'a door in the garden';

describe('for an account without a password', () => {
  async function requestPasswordCode() {
    const { account } = await renderSignedInApp();
    await openTab('Settings');
    await pressButton('Set a password');
    await enterNewPassword(NEW_PASSWORD);
    await pressButton('Email me a code');
    await screen.findByLabelText('Six-digit code');
    return account.email;
  }

  it('sets one with an emailed code', async () => {
    const email = await requestPasswordCode();

    await enterEmailedCode(email);

    await screen.findByRole('button', { name: 'Change password' });
    expect(await signInThroughApi(email, NEW_PASSWORD)).toMatchObject({ account: { email } });
  });

  it('shows an inline error for a wrong code', async () => {
    const email = await requestPasswordCode();

    await enterWrongCode(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  it('returns from the code to the typed password on Android back', async () => {
    await requestPasswordCode();

    pressAndroidBack();

    expect(await screen.findByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });
});

describe('for an account with a password', () => {
  async function renderPasswordScreen() {
    const { account } = await renderSignedInApp({ account: { password: TEST_PASSWORD } });
    await openTab('Settings');
    await pressButton('Change password');
    await enterNewPassword(NEW_PASSWORD);
    return account.email;
  }

  it('changes it given the current one', async () => {
    const email = await renderPasswordScreen();

    await enterText('Current password', TEST_PASSWORD);
    await pressButton('Save');

    await screen.findByText('Password saved.');
    expect(await signInThroughApi(email, NEW_PASSWORD)).toMatchObject({ account: { email } });
  });

  it('shows an inline error for a wrong current one', async () => {
    await renderPasswordScreen();

    await enterText('Current password', 'another password');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/not your current password/);
  });

  it('changes it with an emailed code instead', async () => {
    const email = await renderPasswordScreen();

    await pressButton('Confirm with a code instead');
    await pressButton('Email me a code');
    await enterEmailedCode(email);

    await screen.findByText('Password saved.');
    expect(await signInThroughApi(email, NEW_PASSWORD)).toMatchObject({ account: { email } });
  });
});
