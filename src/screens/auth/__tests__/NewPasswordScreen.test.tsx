import { screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import {
  createUniqueEmail,
  enterEmailedCode,
  enterNewPassword,
  enterWrongCode,
  renderSignInScreen,
  TEST_PASSWORD,
  signInThroughApi,
} from '@tests/support/authSteps';
import { createTestSession } from '@tests/support/devApi';
import { enterText, pressButton, pressControl } from '@tests/support/interactions';

const SIGN_UP_LINK = 'Create an account with a password';
const RESET_LINK = 'Forgot your password?';

async function renderNewPasswordScreen(linkName: string, email: string) {
  await renderSignInScreen();
  await enterText('Email', email);
  await pressControl('radio', 'With a password');
  await pressButton(linkName);
}

async function submitNewPassword(linkName: string, email: string) {
  await renderNewPasswordScreen(linkName, email);
  await enterNewPassword(TEST_PASSWORD);
  await pressButton('Email me a code');
}

it('creates an account with the password once the code is confirmed', async () => {
  const email = createUniqueEmail();
  await submitNewPassword(SIGN_UP_LINK, email);

  await enterEmailedCode(email);

  await screen.findAllByRole('tab');
  expect(await signInThroughApi(email, TEST_PASSWORD)).toMatchObject({ account: { email } });
});

it('replaces a forgotten password once the code is confirmed', async () => {
  const { id, email } = (await createTestSession({ password: 'a forgotten password' })).account;
  await submitNewPassword(RESET_LINK, email);

  await enterEmailedCode(email);

  await screen.findAllByRole('tab');
  expect(await signInThroughApi(email, TEST_PASSWORD)).toMatchObject({ account: { id } });
});

it('sets no password when the code is wrong', async () => {
  const { email } = (await createTestSession()).account;
  await submitNewPassword(RESET_LINK, email);

  await enterWrongCode(email);

  await screen.findByRole('alert');
  await expect(signInThroughApi(email, TEST_PASSWORD)).rejects.toThrow('invalid_credentials');
});

it('needs no second code when the connection fails before the password is set', async () => {
  const email = createUniqueEmail();
  jest
    .spyOn(ApiClient.prototype, 'setPassword')
    .mockRejectedValueOnce(new ApiError('network_error'));
  await submitNewPassword(SIGN_UP_LINK, email);
  await enterEmailedCode(email);
  await screen.findByText('Needs connection.');

  await pressButton('Confirm');

  await screen.findAllByRole('tab');
  expect(await signInThroughApi(email, TEST_PASSWORD)).toMatchObject({ account: { email } });
});

it.each([
  ['short', 'short', 'A password has 8 to 128 characters.'],
  [TEST_PASSWORD, 'another password', 'The two passwords differ.'],
])('rejects "%s" repeated as "%s"', async (password, repeatedPassword, expectedMessage) => {
  await renderNewPasswordScreen(SIGN_UP_LINK, createUniqueEmail());
  await enterText('New password', password);
  await enterText('Repeat the password', repeatedPassword);

  await pressButton('Email me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
