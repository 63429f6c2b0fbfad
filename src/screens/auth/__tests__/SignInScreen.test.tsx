import { fireEvent, screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import {
  createUniqueEmail,
  enterEmailedCode,
  renderSignInScreen,
  requestCode,
  submitPassword,
  TEST_PASSWORD,
} from '@tests/support/authSteps';
import { createTestSession } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import { enterText, pressButton } from '@tests/support/interactions';

beforeEach(() => renderSignInScreen());

describe('requesting a code', () => {
  it('ignores the case of the email and the spaces around it', async () => {
    const email = createUniqueEmail();

    await requestCode(` ${email.toUpperCase()} `);

    expect(await screen.findByText(new RegExp(`code to ${email}\\.`))).toBeOnTheScreen();
  });

  it.each([
    ['the app', 'ana@example'],
    ['the server', 'ana..maria@example.com'],
  ])('shows an inline error for an email that %s rejects', async (_validator, email) => {
    await requestCode(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(/complete email address/);
  });

  it('sends one request when the form is submitted twice', async () => {
    const requestCodeSpy = jest.spyOn(ApiClient.prototype, 'requestCode');
    await requestCode(createUniqueEmail());

    fireEvent(screen.getByLabelText('Email'), 'submitEditing');

    await screen.findByLabelText('Six-digit code');
    expect(requestCodeSpy).toHaveBeenCalledTimes(1);
  });

  it.each(['network_error', 'timeout'] as const)(
    'says that it needs a connection after a %s',
    async (errorCode) => {
      jest.spyOn(ApiClient.prototype, 'requestCode').mockRejectedValueOnce(new ApiError(errorCode));

      await requestCode(createUniqueEmail());

      expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection.');
    },
  );

  it('is disabled offline', async () => {
    const button = await screen.findByRole('button', { name: 'Email me a code' });

    setNetworkConnected(false);

    expect(button).toBeDisabled();
    expect(screen.getByText('Needs connection.')).toBeOnTheScreen();
  });
});

describe('requesting a second code within a minute', () => {
  async function requestTwoCodes() {
    const email = createUniqueEmail();
    await requestCode(email);
    await pressButton('Back');
    await requestCode(email);
    return email;
  }

  it('says how long to wait', async () => {
    await requestTwoCodes();

    expect(await screen.findByRole('alert')).toHaveTextContent(/in (1 minute|\d+ seconds)\./);
  });

  it('still accepts the first code', async () => {
    const email = await requestTwoCodes();

    await pressButton('I already have a code');
    await enterEmailedCode(email);

    expect(await screen.findAllByRole('tab')).toHaveLength(5);
  });
});

describe('with a password', () => {
  it('opens the journal', async () => {
    const { account } = await createTestSession({ password: TEST_PASSWORD });
    await enterText('Email', account.email);

    await submitPassword(TEST_PASSWORD);

    expect(await screen.findAllByRole('tab')).toHaveLength(5);
  });

  it.each([
    ['', /Enter your password/],
    ['another password', /email and password do not match/],
  ])('shows an inline error for the password "%s"', async (password, expectedMessage) => {
    const { account } = await createTestSession({ password: TEST_PASSWORD });
    await enterText('Email', account.email);

    await submitPassword(password);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('can switch to a code after an invalid password', async () => {
    await enterText('Email', createUniqueEmail());
    await submitPassword('');
    await screen.findByRole('alert');

    fireEvent.press(screen.getByRole('radio', { name: 'With a code' }));
    await pressButton('Email me a code');

    expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  });
});
